import { operations } from './operations.js';
import { VaultError } from '../core/errors.js';

const TIMEOUT_MS = 30_000;
const SOCKET_PROTOCOL = 'mdvault';
const STARTS_SESSION = /^\/auth\/(signup|login|provider)$/;

/** The error for a server that did not answer, or for something else answering in its place. */
export const unreachable = (message = 'The server cannot be reached.') => new VaultError(0, 'offline', message);

/** Whether an error means that no server answered, so that the request may or may not have arrived. */
export const isOffline = (error) => error instanceof VaultError && error.status === 0;

const intercepted = () => unreachable('Something other than your server answered. This network may want a sign-in.');

const queryOf = (fields) => {
  const pairs = Object.entries(fields).filter(([, value]) => value != null);
  return pairs.map(([name, value], at) => `${at ? '&' : '?'}${name}=${encodeURIComponent(value)}`).join('');
};

const buildRequest = ({ method, path }, { etag, data, ...fields }, type = 'application/octet-stream') => {
  const address = path.replace(/:(\w+)/g, (_, name) => {
    const value = fields[name];
    if (value == null) throw new VaultError(400, 'invalid_request', `"${name}" is missing.`);
    delete fields[name];
    return encodeURIComponent(value);
  });
  const headers = etag ? { 'if-match': etag } : {};
  if (data !== undefined) headers['content-type'] = type;
  if (data !== undefined || method === 'GET')
    return { address: address + queryOf(fields), method, headers, body: data };
  headers['content-type'] = 'application/json';
  return { address, method, headers, body: JSON.stringify(fields) };
};

const readAnswer = async (response, { as, accept, onHeaders }) => {
  if (response.ok) onHeaders?.(response.headers);
  const type = response.headers.get('content-type') ?? '';
  if (response.status === 204) return undefined;
  if (response.ok && as) {
    // An HTML attachment has an etag; a network's sign-in page is not expected to.
    if (type.includes('text/html') && !response.headers.get('etag')) throw intercepted();
    return as === 'stream' ? response.body : new Uint8Array(await response.arrayBuffer());
  }
  const text = await response.text();
  if (response.ok && accept) {
    if (!type.startsWith(accept)) throw intercepted();
    return text;
  }
  const answer = type.includes('application/json') ? JSON.parse(text) : undefined;
  if (response.ok && answer !== undefined) return answer;
  if (typeof answer?.code === 'string') {
    const { code, message, ...details } = answer;
    throw new VaultError(response.status, code, message, details);
  }
  if (response.status === 413) throw new VaultError(413, 'too_large', 'A proxy before the server refused this size.');
  throw response.status >= 500 ? unreachable() : intercepted();
};

/**
 * An API client with one method for each operation: `client.updateDocument({ id, etag, body }, options)`. Path
 * parameters come from the one object, `etag` becomes If-Match, `data` is a raw body, and the rest is the query or the
 * JSON body. Options are `timeout` (0 for none), `signal`, `onHeaders`, the `type` of `data`, and for an answer that is
 * not JSON `accept` (its type), or `as`: 'bytes' or 'stream'.
 * Every failure is a VaultError, with status 0 when no server answered.
 *
 * @param {object} settings
 * @param {string} settings.url the server's address
 * @param {string} [settings.token] an API token
 * @param {{ accessToken: string, refreshToken: string, user: object }} [settings.session]
 * @param {(session: object | null) => unknown} [settings.onSession] gets each new session, and null when it has ended
 * @param {'protocol' | 'header'} [settings.socketAuth] how a socket carries the token; browsers can set no header
 */
export const createClient = ({
  url,
  token,
  session: firstSession = null,
  onSession,
  fetch = (...request) => globalThis.fetch(...request),
  WebSocket = globalThis.WebSocket,
  socketAuth = 'protocol',
}) => {
  const base = url.replace(/\/+$/, '');
  let session = firstSession;
  let refreshing;

  const bearer = () => token ?? session?.accessToken;
  const setSession = async (next) => {
    session = next;
    await onSession?.(next);
  };

  const send = async ({ address, headers, ...request }, credential, { timeout = TIMEOUT_MS, signal, ...format }) => {
    const controller = new AbortController();
    const abort = () => controller.abort();
    const timer = timeout ? setTimeout(abort, timeout) : undefined;
    signal?.addEventListener('abort', abort);
    if (signal?.aborted) abort();
    try {
      const response = await fetch(base + address, {
        ...request,
        headers: {
          ...headers,
          ...(credential && { authorization: `Bearer ${credential}` }),
          ...(format.accept && { accept: format.accept }),
        },
        // No answer may be cached, so a browser need not look on its disk first.
        cache: 'no-store',
        signal: controller.signal,
      });
      return await readAnswer(response, format);
    } catch (error) {
      if (error instanceof VaultError) throw error;
      if (signal?.aborted) throw new VaultError(0, 'cancelled', 'The request was cancelled.');
      if (controller.signal.aborted) throw new VaultError(0, 'timeout', 'The server took too long to answer.');
      throw unreachable();
    } finally {
      clearTimeout(timer);
      signal?.removeEventListener('abort', abort);
    }
  };

  const refresh = async () => {
    const { refreshToken } = session;
    const isCurrent = () => session?.refreshToken === refreshToken;
    try {
      const next = await send(buildRequest(operations.refreshSession, { refreshToken }), undefined, {});
      if (!next?.accessToken) throw intercepted();
      if (isCurrent()) await setSession(next);
    } catch (error) {
      if (error.status === 401 && isCurrent()) await setSession(null);
      throw error;
    }
  };

  const authorized = async (request, options) => {
    const credential = bearer();
    const refreshToken = session?.refreshToken;
    try {
      return await send(request, credential, options);
    } catch (error) {
      // A wrong password is a 401 too, with another code. And no request is repeated for the next account.
      if (error.code !== 'unauthorized' || !refreshToken || session?.refreshToken !== refreshToken) throw error;
      if (credential === bearer()) await (refreshing ??= refresh().finally(() => (refreshing = undefined)));
      if (session?.refreshToken !== refreshToken) throw error;
      return send(request, bearer(), options);
    }
  };

  const call = async (operation, input = {}, options = {}) => {
    const request = buildRequest(operation, input, options.type);
    if (operation === operations.signOut) return authorized(request, options).finally(() => setSession(null));
    if (!STARTS_SESSION.test(operation.path)) return authorized(request, options);
    const started = await send(request, undefined, options);
    await setSession(started);
    return started;
  };

  const client = {
    url: base,
    get session() {
      return session;
    },

    /** A socket that is connecting. Its token is tried first, since a refused handshake does not say why. */
    async openSocket(path, query = {}) {
      await call(operations.getAccount);
      const address = base.replace(/^http/, 'ws') + path + queryOf(query);
      return socketAuth === 'header'
        ? new WebSocket(address, [SOCKET_PROTOCOL], { headers: { authorization: `Bearer ${bearer()}` } })
        : new WebSocket(address, [SOCKET_PROTOCOL, `bearer.${bearer()}`]);
    },
  };
  for (const [name, operation] of Object.entries(operations)) {
    client[name] = (input, options) => call(operation, input, options);
  }
  return client;
};
