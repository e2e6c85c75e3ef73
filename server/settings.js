import { isIP } from 'node:net';
import { availableParallelism, homedir } from 'node:os';
import { join, resolve } from 'node:path';

import { isRange, LOOPBACK } from './hosting/addresses.js';
import { isLoopback, isSafeUrl } from '../core/addresses.js';
import { VaultError } from '../core/errors.js';

const SECRET_KEY_LENGTH = 32;
const PLAIN_PATH = /^(\/[\w.~-]+)*\/?$/;

/** A setting that stops the server from starting. The value is never quoted, since it may hold a password. */
export const wrongSetting = (variable, fault) => new VaultError(0, 'wrong_setting', `${variable} ${fault}`);

const kind = (expects, accepts, read = (value) => value) => ({ expects, accepts, read });
const split = (value) => value.split(/[\s,]+/).filter(Boolean);

const text = kind('text', () => true);
const path = kind('a path', () => true, resolve);
const list = kind('a list', () => true, split);
const oneOf = (...values) => kind(`one of: ${values.join(', ')}`, (value) => values.includes(value));
const whole = (min, max) =>
  kind(`a whole number from ${min} to ${max}`, (value) => /^\d+$/.test(value) && value >= min && value <= max, Number);
const host = kind('an IP address or localhost', (value) => isIP(value) || value === 'localhost');
const ranges = kind('IP addresses or ranges, separated by commas', (value) => split(value).every(isRange), split);
const httpUrl = kind('an http:// or https:// address', (value) => /^https?:$/.test(URL.parse(value)?.protocol));
const safeUrl = kind('an https:// address', isSafeUrl);
const siteUrl = kind(
  'an https:// address with no user name or query, such as https://vault.example.com',
  (value) => {
    const url = URL.parse(value);
    return isSafeUrl(value) && url.href === url.origin + url.pathname && PLAIN_PATH.test(url.pathname);
  },
  (value) => new URL(value).href.replace(/\/$/, ''),
);
const databaseUrl = kind('a postgres:// address', (value) => /^(postgres(ql)?:\/\/|:memory:$)/.test(value));
const secretKey = kind(`at least ${SECRET_KEY_LENGTH} characters`, (value) => value.length >= SECRET_KEY_LENGTH);

const SETTINGS = {
  host: ['MDVAULT_HOST', host],
  port: ['MDVAULT_PORT', whole(0, 65_535), 4321],
  dataFolder: ['MDVAULT_DATA', path, resolve('data')],
  databaseUrl: ['MDVAULT_DATABASE_URL', databaseUrl],
  publicUrl: ['MDVAULT_PUBLIC_URL', siteUrl],
  certificateFile: ['MDVAULT_TLS_CERT', path],
  keyFile: ['MDVAULT_TLS_KEY', path],
  proxies: ['MDVAULT_PROXY', ranges],
  signUp: ['MDVAULT_SIGNUP', oneOf('invite', 'open')],
  plans: ['MDVAULT_PLANS', oneOf('self', 'operator')],
  providerIssuer: ['MDVAULT_OIDC_ISSUER', safeUrl],
  providerClientId: ['MDVAULT_OIDC_CLIENT_ID', text],
  providerName: ['MDVAULT_OIDC_NAME', text],
  secretKey: ['MDVAULT_SECRET_KEY', secretKey],
  allowHosts: ['MDVAULT_ALLOW_HOSTS', list, []],
  model: ['MDVAULT_MODEL', text],
  modelCache: ['MDVAULT_MODEL_CACHE', path, join(homedir(), '.cache/markdown-vault/models')],
  embedThreads: ['MDVAULT_EMBED_THREADS', whole(1, 256), Math.min(4, availableParallelism())],
  embedDelayMs: ['MDVAULT_EMBED_DELAY_MS', whole(0, 86_400_000), 30_000],
  chatUrl: ['MDVAULT_CHAT_URL', httpUrl],
  chatModel: ['MDVAULT_CHAT_MODEL', text],
  chatKey: ['MDVAULT_CHAT_KEY', text],
  webFolder: ['MDVAULT_WEB', path, resolve(import.meta.dirname, '../app/dist')],
  logLevel: ['MDVAULT_LOG', oneOf('silent', 'error', 'warn', 'info'), 'warn'],
};

const NEEDS = [
  ['certificateFile', 'keyFile'],
  ['keyFile', 'certificateFile'],
  ['proxies', 'publicUrl'],
  ['providerIssuer', 'providerClientId'],
  ['providerClientId', 'providerIssuer'],
];

export const VARIABLES = Object.values(SETTINGS).map(([variable]) => variable);

const readOne = (env, [variable, { expects, accepts, read }, fallback]) => {
  const value = env[variable]?.trim();
  if (!value) return fallback;
  if (!accepts(value)) throw wrongSetting(variable, `must be ${expects}.`);
  return read(value);
};

/** Works out who can reach the server, and the defaults that follow from it. */
const withReach = (given) => {
  const { certificateFile, publicUrl } = given;
  const site = publicUrl && new URL(publicUrl);
  const host = given.host ?? (certificateFile ? '0.0.0.0' : '127.0.0.1');
  if (!isLoopback(host) && !certificateFile && !given.proxies) {
    throw wrongSetting(
      'MDVAULT_HOST',
      'is beyond this machine, where plain HTTP would expose notes and passwords. ' +
        'Set MDVAULT_TLS_CERT and MDVAULT_TLS_KEY, or name your HTTPS proxy in MDVAULT_PROXY.',
    );
  }
  // An https address that this server has no certificate for can only be a proxy's.
  const proxies = given.proxies ?? (site?.protocol === 'https:' && !certificateFile ? LOOPBACK : []);
  const exposed = !isLoopback(host) || Boolean(given.proxies) || Boolean(site && !isLoopback(site.hostname));
  // `local` is open to this machine's own programs and pages only.
  const signUp = given.signUp ?? (exposed ? 'invite' : 'local');
  const plans = given.plans ?? (exposed && signUp === 'open' ? 'operator' : 'self');
  return { ...given, host, proxies, exposed, signUp, plans, basePath: site ? site.pathname.replace(/\/$/, '') : '' };
};

/**
 * Reads the server's settings from environment variables, where an empty one counts as unset.
 * @throws {VaultError} naming the variable that is wrong
 */
export const readSettings = (env = process.env) => {
  const given = Object.fromEntries(Object.entries(SETTINGS).map(([name, setting]) => [name, readOne(env, setting)]));
  for (const [name, other] of NEEDS) {
    if (given[name] && !given[other]) throw wrongSetting(SETTINGS[name][0], `needs ${SETTINGS[other][0]} too.`);
  }
  return withReach(given);
};
