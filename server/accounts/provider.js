import { hash } from 'node:crypto';

import { createRemoteJWKSet, errors, jwtVerify } from 'jose';

import { admit, limitSignUps } from './admission.js';
import { liveUsers } from './users.js';
import { accountFaults } from '../../core/account.js';
import { isSafeUrl } from '../../core/addresses.js';
import { VaultError } from '../../core/errors.js';

const TIMEOUT_MS = 10_000;
const TOKEN_AGE_SECONDS = 10 * 60;
const CLOCK_TOLERANCE_SECONDS = 60;
const REPLAY_WINDOW_MS = (TOKEN_AGE_SECONDS + 2 * CLOCK_TOLERANCE_SECONDS) * 1000;

const refused = (cause) => new VaultError(401, 'provider_refused', `The provider's token was refused: ${cause}.`);
const unreachable = (cause) => new VaultError(502, 'provider_unreachable', `The sign-in provider failed: ${cause}.`);

// The other errors of the library are about fetching the provider's keys.
const blamesToken = (error) =>
  error instanceof errors.JOSEError &&
  !['ERR_JOSE_GENERIC', 'ERR_JWKS_TIMEOUT', 'ERR_JWKS_INVALID'].includes(error.code);

const fetchJson = async (url, headers) => {
  try {
    const response = await fetch(url, { headers, redirect: 'error', signal: AbortSignal.timeout(TIMEOUT_MS) });
    if (!response.ok) throw new Error(`it answered ${response.status}`);
    return await response.json();
  } catch (error) {
    throw unreachable(error.message);
  }
};

const discover = async (issuer) => {
  const found = await fetchJson(`${issuer.replace(/\/$/, '')}/.well-known/openid-configuration`);
  if (found.issuer !== issuer) throw unreachable(`it calls itself ${found.issuer}, unlike MDVAULT_OIDC_ISSUER`);
  if (![found.jwks_uri, found.userinfo_endpoint ?? issuer].every(isSafeUrl)) throw unreachable('it is not on HTTPS');
  return { keys: createRemoteJWKSet(new URL(found.jwks_uri)), userInfoUrl: found.userinfo_endpoint };
};

/**
 * Sign-in with an ID token of the operator's OpenID Connect issuer. The app sends the provider the SHA-256 of a random
 * `nonce`, and us the nonce itself, so a token that leaks on its way is of no use. Each nonce signs in once.
 */
export const createProvider = (app) => {
  const { providerIssuer: issuer, providerClientId: clientId, providerName } = app.settings;
  let discovered;

  const verify = async ({ idToken, nonce }) => {
    discovered ??= await discover(issuer);
    const { payload } = await jwtVerify(idToken, discovered.keys, {
      issuer,
      audience: clientId,
      requiredClaims: ['sub', 'exp'],
      maxTokenAge: TOKEN_AGE_SECONDS,
      clockTolerance: CLOCK_TOLERANCE_SECONDS,
      currentDate: new Date(app.now()),
    }).catch((error) => {
      throw blamesToken(error) ? refused(error.message) : unreachable(error.message);
    });
    if ((payload.azp ?? clientId) !== clientId) throw refused('it was issued to another app');
    if (payload.nonce !== hash('sha256', nonce)) throw refused('its nonce is not the one of this sign-in');
    return payload;
  };

  // Providers may keep the e-mail out of the ID token, and tell it only when asked.
  const emailOf = async (claims, accessToken) => {
    const ask = !claims.email && accessToken && discovered.userInfoUrl;
    const told = ask ? await fetchJson(discovered.userInfoUrl, { authorization: `Bearer ${accessToken}` }) : claims;
    if (told.sub !== claims.sub) throw refused('the two tokens are of different people');
    if (typeof told.email !== 'string' || accountFaults.email(told.email)) throw refused('it names no e-mail address');
    if (String(told.email_verified) === 'false') throw refused('the provider has not verified its e-mail address');
    return told.email;
  };

  /** The account is found by issuer and subject. An e-mail never leads to an existing account. */
  const findOrAdmit = async (request, claims) => {
    const known = await liveUsers(app.db)
      .innerJoin('identities', 'identities.userId', 'users.id')
      .where('issuer', '=', issuer)
      .where('subject', '=', claims.sub)
      .executeTakeFirst();
    if (known) return known;
    await limitSignUps(app, request);
    const email = await emailOf(claims, request.body.accessToken);
    return admit(app, request, { email, identity: { issuer, subject: claims.sub } });
  };

  return {
    description: { name: providerName ?? new URL(issuer).hostname, issuer, clientId },

    /** The user whose token is in the request's body. After a refusal for want of an invite, the token still works. */
    async userOf(request) {
      const claims = await verify(request.body);
      const user = await findOrAdmit(request, claims);
      await app.throttle
        .spend([{ key: `nonce ${claims.nonce}`, max: 1, windowMs: REPLAY_WINDOW_MS }])
        .catch((error) => {
          throw error.status === 429 ? refused('it has been used already') : error;
        });
      return user;
    },
  };
};
