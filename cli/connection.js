import { existsSync, mkdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { homedir } from 'node:os';
import { dirname, join } from 'node:path';

import { usageError } from './output.js';
import { request } from './request.js';
import { isSafeUrl } from '../core/addresses.js';
import { VaultError } from '../core/errors.js';
import { foldName } from '../core/paths.js';
import { createClient } from '../sdk/client.js';

const LOCAL_SERVER = 'http://127.0.0.1:4321';
const LOGIN_FILE = join(process.env.XDG_CONFIG_HOME || join(homedir(), '.config'), 'markdown-vault', 'login.json');

export const savedLogin = () => (existsSync(LOGIN_FILE) ? JSON.parse(readFileSync(LOGIN_FILE)) : undefined);

export const forgetLogin = () => rmSync(LOGIN_FILE, { force: true });

export const saveLogin = (login) => {
  mkdirSync(dirname(LOGIN_FILE), { recursive: true, mode: 0o700 });
  writeFileSync(LOGIN_FILE, JSON.stringify(login), { mode: 0o600 });
};

/** The server to talk to: the one given, else MDVAULT_URL, the saved one, or one on this machine. */
export const serverUrl = (given = process.env.MDVAULT_URL || savedLogin()?.url || LOCAL_SERVER) => {
  const url = given.includes('://') ? given : `https://${given}`;
  if (!isSafeUrl(url)) throw usageError(`${given} is not an https:// address. Plain HTTP works only on this machine.`);
  return new URL(url).href.replace(/(\/app)?\/*$/, '');
};

export const clientFor = (url, token) => createClient({ url, token, fetch: request });

/** A client for the server in use. The saved token goes only to the server that it was saved for. */
export const connect = () => {
  const url = serverUrl();
  const token = process.env.MDVAULT_TOKEN?.trim() || (savedLogin()?.url === url && savedLogin().token);
  if (token) return clientFor(url, token);
  throw new VaultError(401, 'signed_out', `Not signed in to ${url}. Run "mdvault login", or set MDVAULT_TOKEN.`);
};

/** The client, and the vault that has this id or name. */
export const openVault = async (wanted) => {
  const client = connect();
  const vaults = await client.listVaults();
  const exact = vaults.filter(({ id, name }) => id === wanted || name === wanted);
  const found = exact.length > 0 ? exact : vaults.filter(({ name }) => foldName(name) === foldName(wanted));
  if (found.length === 1) return { client, vault: found[0] };
  if (found.length > 1) throw usageError(`Several vaults are named "${wanted}". Give an id from "mdvault vaults".`);
  throw new VaultError(404, 'not_found', `There is no vault "${wanted}". "mdvault vaults" lists and makes them.`);
};
