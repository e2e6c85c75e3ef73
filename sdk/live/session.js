import { createPresence } from './presence.js';
import { LIVE } from '../../core/live.js';
import { parseJson } from '../json.js';

const FIRST_RETRY_MS = 500;
const LAST_RETRY_MS = 15_000;

/**
 * An open editor's link to a shared note. Edits made to `text` are stored on the device and sent. With no connection
 * they wait, and the session connects again by itself.
 * @param {{ exchange: () => Promise<unknown>, onClose: () => void }} owner
 */
export const createSession = (host, copy, { exchange, onClose }) => {
  const listeners = new Set();
  let status = 'connecting';
  let state;
  let socket;
  let sending;
  let failures = 0;
  let isHeard = false;
  let isClosed = false;
  let retry;
  let heartbeat;

  const send = (message) => status === 'live' && socket.send(JSON.stringify(message));
  const presence = createPresence(copy.text.doc, send);

  const disconnect = () => {
    clearTimeout(retry);
    clearInterval(heartbeat);
    if (socket) Object.assign(socket, { onopen: null, onmessage: null, onclose: null }).close();
    socket = sending = retry = undefined;
    status = 'offline';
    presence.forgetPeers();
  };

  /** One update travels at a time, so whatever is typed meanwhile goes as the next. */
  const refresh = () => {
    if (copy.ended) disconnect();
    if (status === 'live' && !sending && (sending = copy.outgoing())) send({ type: 'update', update: sending.update });
    const failure = copy.storageError ?? copy.refusal();
    const next = {
      status: copy.ended ?? status,
      role: copy.head.role,
      unsent: Boolean(copy.unsentSince()),
      error: failure && { code: failure.code, message: failure.message },
    };
    if (JSON.stringify(next) === JSON.stringify(state)) return;
    state = next;
    for (const listener of listeners) listener(state);
  };

  // A refused handshake does not say why, and a request does. It also carries the edits where sockets are blocked.
  const reconnect = () => {
    clearTimeout(retry);
    retry = undefined;
    exchange().then(connect, lose);
  };

  const lose = () => {
    disconnect();
    if (isClosed || copy.ended) return;
    const delay = Math.min(FIRST_RETRY_MS * 2 ** failures, LAST_RETRY_MS) * (0.5 + Math.random() / 2);
    failures += 1;
    retry = setTimeout(reconnect, delay);
    refresh();
  };

  const startOver = () => {
    disconnect();
    reconnect();
    host.requestSync();
  };

  const answer = (how) => (message) => {
    const sent = sending;
    sending = undefined;
    sent?.[how](message);
  };

  const handlers = {
    joined(message) {
      if (message.reset || message.epoch !== copy.head.epoch) return startOver();
      status = 'live';
      failures = 0;
      copy.receive(message);
      presence.announce();
    },
    update: copy.receive,
    role: copy.receive,
    ack: answer('acknowledge'),
    refused: (message) => (message.code === 'note_too_large' ? answer('refuse')(message) : startOver()),
    removed() {
      disconnect();
      copy.remove().then(host.requestSync, lose);
    },
    join: presence.hear,
    awareness: presence.hear,
    leave: presence.hear,
  };

  const connect = async () => {
    if (isClosed || copy.ended) return;
    try {
      socket = await host.client.openSocket('/realtime', { docId: copy.head.id });
    } catch {
      return lose();
    }
    Object.assign(socket, {
      onopen: () => socket.send(JSON.stringify({ type: 'join', ...copy.position() })),
      onmessage({ data }) {
        const message = parseJson(data);
        isHeard = true;
        handlers[message?.type]?.(message);
      },
      onclose: lose,
      onerror: () => {},
    });
    if (isClosed || copy.ended) return disconnect();
    isHeard = true;
    // A socket whose far end has gone can look open for hours.
    heartbeat = setInterval(() => {
      if (!isHeard) return lose();
      isHeard = false;
      send({ type: 'ping' });
    }, LIVE.heartbeatMs);
  };

  const unsubscribe = copy.subscribe(refresh);
  refresh();
  connect();

  return {
    text: copy.text,
    awareness: presence.awareness,

    /** @returns {{ status: 'connecting' | 'live' | 'offline' | 'removed' | 'reset', role: 'owner' | 'edit' | 'view', unsent: boolean, error: { code: string, message: string } | null }} */
    getState: () => state,

    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },

    /** Resolves once every edit is stored on the device. */
    flush: copy.flush,

    /** Connects now, if it was waiting to. */
    wake: () => retry && reconnect(),

    /** Leaves the session. Unsent edits go with the next sync. */
    async close() {
      if (isClosed) return;
      isClosed = true;
      send({ type: 'leave' });
      disconnect();
      presence.close();
      unsubscribe();
      listeners.clear();
      onClose();
      await copy.flush().catch(() => {});
      if (copy.unsentSince()) host.requestSync();
    },
  };
};
