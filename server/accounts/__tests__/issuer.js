import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';

import { exportJWK, generateKeyPair } from 'jose';
import Provider from 'oidc-provider';

export const CLIENT_ID = 'markdown-vault';

const HOUR = 3600;
const FORM = `<!doctype html><html lang="en"><title>Provider</title><link rel="icon" href="data:,">
<form method="post"><label>User name <input name="login"></label><button>Continue</button></form></html>`;

/**
 * A real OpenID Connect provider on loopback. Its page asks for a "User name", and signs that person in as
 * <name>@example.com. It redirects to whatever is in `redirectUris`, which may be added to later.
 */
export const startIssuer = async () => {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const url = `http://127.0.0.1:${server.address().port}`;
  const { privateKey } = await generateKeyPair('RS256', { extractable: true });
  const redirectUris = ['http://127.0.0.1/back'];

  const provider = new Provider(url, {
    clients: [{ client_id: CLIENT_ID, token_endpoint_auth_method: 'none', redirect_uris: [...redirectUris] }],
    clientBasedCORS: () => true,
    claims: { email: ['email', 'email_verified'] },
    cookies: { keys: ['only for tests'] },
    features: { devInteractions: { enabled: false } },
    findAccount: (_context, sub) => ({
      accountId: sub,
      claims: () => ({ sub, email: `${sub}@example.com`, email_verified: true }),
    }),
    jwks: { keys: [await exportJWK(privateKey)] },
    ttl: { AccessToken: HOUR, Grant: HOUR, IdToken: HOUR, Interaction: HOUR, Session: HOUR },
  });
  provider.Client.prototype.redirectUriAllowed = (uri) => redirectUris.includes(uri);

  const interact = async (request, response) => {
    if (request.method === 'GET') return response.writeHead(200, { 'content-type': 'text/html' }).end(FORM);
    const accountId = new URLSearchParams(await text(request)).get('login');
    const grant = new provider.Grant({ accountId, clientId: CLIENT_ID });
    grant.addOIDCScope('openid email');
    const consent = { grantId: await grant.save() };
    return provider.interactionFinished(request, response, { login: { accountId }, consent });
  };
  const serve = provider.callback();
  server.on('request', (request, response) =>
    (request.url.startsWith('/interaction/') ? interact : serve)(request, response),
  );

  return {
    url,
    privateKey,
    redirectUris,
    /** The settings of a server that uses this provider. */
    env: { MDVAULT_OIDC_ISSUER: url, MDVAULT_OIDC_CLIENT_ID: CLIENT_ID, MDVAULT_OIDC_NAME: 'Company login' },
    close: () => new Promise((resolve) => server.close(resolve).closeAllConnections()),
  };
};
