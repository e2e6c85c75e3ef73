import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from 'expo-crypto';
import { isSafeUrl } from 'markdown-vault/core/addresses.js';

import { WORDS } from '../modules';

const RETURN_TO = { native: 'mdvault://provider', path: `${process.env.EXPO_BASE_URL ?? ''}/provider` };
const SCOPES = ['openid', 'email'];

const failing = (message) => (cause) => {
  throw new Error(message, { cause });
};

/** Sign-in at a server's OpenID Connect provider: the code flow with PKCE, in the system's browser or a pop-up. */
export const ProviderService = {
  /**
   * Does the slow part ahead, because a browser allows a pop-up only just after a tap.
   * @returns {Promise<() => Promise<object | undefined>>} the function that signs in. It gives what `/auth/provider`
   *   takes, or undefined if the user gave up.
   */
  async prepare({ clientId, issuer, name }) {
    const silent = failing(WORDS.signIn.providerSilent(name));
    const { AuthRequest, exchangeCodeAsync, fetchDiscoveryAsync, makeRedirectUri } = await import('expo-auth-session');
    const discovery = await fetchDiscoveryAsync(issuer.replace(/\/$/, '')).catch(silent);
    // Any server can name a provider, and this app is about to open the address that the provider gives.
    if (![discovery.authorizationEndpoint, discovery.tokenEndpoint].every(isSafeUrl)) silent();
    const client = { clientId, redirectUri: makeRedirectUri(RETURN_TO) };

    return async () => {
      const nonce = randomUUID();
      const extraParams = { nonce: await digestStringAsync(CryptoDigestAlgorithm.SHA256, nonce) };
      const request = new AuthRequest({ ...client, extraParams, scopes: SCOPES });
      const { error, params, type } = await request.promptAsync(discovery).catch(failing(WORDS.signIn.providerBlocked));
      if (error) throw new Error(WORDS.signIn.providerRefused(name, params.error_description ?? error.code));
      if (type !== 'success') return undefined;

      const exchange = { ...client, code: params.code, extraParams: { code_verifier: request.codeVerifier } };
      const { accessToken, idToken } = await exchangeCodeAsync(exchange, discovery).catch((cause) =>
        (cause.code ? failing(WORDS.signIn.providerRefused(name, cause.code)) : silent)(cause),
      );

      return { accessToken, idToken, nonce };
    };
  },
};
