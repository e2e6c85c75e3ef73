import { lookup } from 'node:dns';
import { once, setMaxListeners } from 'node:events';
import { connect, isIP } from 'node:net';

import { bareHost, checkUrl, mayReach, notAllowed } from './address.js';

const CONNECT_MS = 10_000;
const SILENCE_MS = 60_000;

/** The only way out for webhooks and drives. The address that is checked is the one that is connected to. */
export const createOutbound = (allowHosts) => {
  // Node resolves names through this, but not addresses: those are checked before connecting.
  const lookupFor = (port) => (host, options, done) =>
    lookup(host, { ...options, all: true }, (error, found) => {
      if (error) return done(error);
      const allowed = found.filter(({ address }) => mayReach({ host, address, port }, allowHosts));
      if (allowed.length === 0) return done(notAllowed(host));
      return options.all ? done(null, allowed) : done(null, allowed[0].address, allowed[0].family);
    });

  const createAgent = async () => {
    const { Agent, Pool } = await import('undici');
    const factory = (origin) =>
      new Pool(origin, {
        connect: { lookup: lookupFor(checkUrl(String(origin), allowHosts).port), timeout: CONNECT_MS },
        headersTimeout: SILENCE_MS,
        bodyTimeout: SILENCE_MS,
      });
    return new Agent({ factory });
  };
  let agent;

  return {
    /** The parsed URL, or a 400 that says why requests to it would be refused. */
    checkUrl: (text) => checkUrl(text, allowHosts).url,

    /**
     * Sends one HTTP request, and follows no redirect. The caller reads or dumps the answer's `body`.
     * @param {{ method: string, headers?: object, body?: Buffer | string, signal: AbortSignal }} options
     */
    async request(address, options) {
      const { origin, pathname, search } = checkUrl(String(address), allowHosts).url;
      const headers = { 'user-agent': 'markdown-vault', ...options.headers };
      return (await (agent ??= createAgent())).request({ ...options, origin, path: pathname + search, headers });
    },

    /** Opens a TCP connection, which `signal` or a long silence closes. */
    async connect(name, port, signal) {
      const host = bareHost(name);
      if (isIP(host) && !mayReach({ host, address: host, port }, allowHosts)) throw notAllowed(host);
      const socket = connect({ host, port, lookup: lookupFor(port), timeout: CONNECT_MS, noDelay: true, signal });
      socket.on('timeout', () => socket.destroy(new Error('The connection timed out.')));
      await once(socket, 'connect');
      return socket.setTimeout(SILENCE_MS);
    },

    close: async () => (await agent)?.destroy(),
  };
};

/** Why a connection failed, for the user. Trying several addresses fails with a code and no message. */
export const reasonOf = (error) => error.message || error.code;

/** Runs `work(signal)`. The signal aborts after `ms`, when the optional `stopping` does, and once the work has ended. */
export const withDeadline = async (ms, stopping, work) => {
  stopping?.throwIfAborted();
  const cancel = new AbortController();
  const abort = () => cancel.abort(new Error(`No answer within ${ms / 1000} s.`));
  const deadline = setTimeout(abort, ms);
  setMaxListeners(0, cancel.signal, stopping ?? cancel.signal);
  // `AbortSignal.any` would leave a trace of every call on the long-lived signal.
  stopping?.addEventListener('abort', abort);
  try {
    return await work(cancel.signal);
  } finally {
    clearTimeout(deadline);
    stopping?.removeEventListener('abort', abort);
    abort();
  }
};
