import { withinRanges } from './addresses.js';
import { readCertificate } from './certificate.js';
import { isLoopback } from '../../core/addresses.js';
import { VaultError } from '../../core/errors.js';
import { wrongSetting } from '../settings.js';

// Long enough for the largest import on a slow line.
const REQUEST_TIMEOUT_MS = 60 * 60_000;

const httpsRequired = () => new VaultError(403, 'https_required', 'This server answers only over HTTPS.');

/** A proxy may pass the public path prefix on or cut it off; both reach the same route. */
const withoutPrefix = (url, basePath) =>
  `${url}/`.startsWith(`${basePath}/`) ? url.slice(basePath.length) || '/' : url;

/** Fastify's options for how requests arrive. */
export const transportOptions = (settings) => ({
  requestTimeout: REQUEST_TIMEOUT_MS,
  ...(settings.certificateFile && { https: readCertificate(settings) }),
  ...(settings.proxies.length > 0 && { trustProxy: withinRanges(settings.proxies) }),
  ...(settings.basePath && { rewriteUrl: ({ url }) => withoutPrefix(url, settings.basePath) }),
});

/**
 * Gives the rule for which requests are served: it returns the refusal, if there is one.
 * @returns {(request: { peer: string, hostname: string, forwardedProto?: string }) => VaultError | undefined}
 */
export const transportRule = ({ certificateFile, proxies, exposed }) => {
  const isProxy = withinRanges(proxies);
  return ({ peer, hostname, forwardedProto }) => {
    if (forwardedProto && isProxy(peer) && !/^(https|wss)$/i.test(forwardedProto.split(',').at(-1).trim())) {
      return httpsRequired();
    }
    if (certificateFile) return undefined;
    if (!isLoopback(peer) && !isProxy(peer)) return httpsRequired();
    if (exposed || !hostname || isLoopback(hostname)) return undefined;
    // Another name leads here only through a proxy that was not declared, or a page that rebinds its own name.
    const message = 'This server is set up for its own machine only. Its operator can set MDVAULT_PUBLIC_URL.';
    return new VaultError(421, 'unknown_host', message);
  };
};

/** Refuses what did not travel encrypted, and offers `request.serverUrl`, the address that clients know. */
export const guardTransport = (app) => {
  const { publicUrl, basePath } = app.settings;
  const refusalOf = transportRule(app.settings);

  app.addHook('onRequest', ({ socket, hostname, headers }, _reply, done) =>
    done(refusalOf({ peer: socket.remoteAddress, hostname, forwardedProto: headers['x-forwarded-proto'] })),
  );
  app.decorateRequest('serverUrl', {
    getter() {
      return publicUrl ?? `${this.protocol}://${this.host}`;
    },
  });
  app.addHook('onRoute', ({ url }) => {
    if (basePath && url.split('/')[1] === basePath.split('/')[1]) {
      throw wrongSetting('MDVAULT_PUBLIC_URL', `has a path that the server's own ${url} begins with. Choose another.`);
    }
  });
};
