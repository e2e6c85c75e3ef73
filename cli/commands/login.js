import { hostname } from 'node:os';

import { ACCOUNT_LIMITS } from '../../core/account.js';
import { clientFor, forgetLogin, savedLogin, saveLogin, serverUrl } from '../connection.js';
import { prompt, readSecret } from '../input.js';
import { remark, usageError } from '../output.js';

/** Trades the password for an API token, so that no password or session is kept. */
const makeToken = async (client, givenEmail) => {
  if (!givenEmail && !process.stdin.isTTY) throw usageError('Give --email, and the password on standard input.');
  const email = givenEmail ?? (await prompt('E-mail'));
  await client.signIn({ email, password: await readSecret('Password') });
  try {
    const { id, secret } = await client.createToken({
      label: `mdvault on ${hostname()}`.slice(0, ACCOUNT_LIMITS.label),
    });
    return { token: secret, tokenId: id };
  } finally {
    await client.signOut();
  }
};

/** A token that the user brought may be in use elsewhere, so only one that `login` made is revoked. */
const retire = async ({ url, token, tokenId }) => {
  if (!tokenId) return;
  await clientFor(url, token)
    .revokeToken({ id: tokenId })
    .catch((error) => error.status === 401 || remark(`Revoke the token of ${url} in the app. ${error.message}`));
};

export const commands = {
  async login(address, { email, withToken }) {
    const url = serverUrl(address);
    const client = clientFor(url);
    await client.getHealth();
    const login = withToken ? { token: (await readSecret('Token')).trim() } : await makeToken(client, email);
    const user = await clientFor(url, login.token).getAccount();
    const earlier = savedLogin();
    saveLogin({ url, ...login });
    if (earlier && earlier.token !== login.token) await retire(earlier);
    return { result: { url, user }, lines: [`Signed in to ${url} as ${user.email}.`] };
  },

  async logout() {
    const login = savedLogin();
    if (login) await retire(login);
    forgetLogin();
    return {
      result: { url: login?.url ?? null },
      lines: [login ? `Signed out of ${login.url}.` : 'No login is saved.'],
    };
  },
};
