import { FEED_BEAT_MS } from '../../core/feed.js';

const FIRST_RETRY_MS = 1000;
const LAST_RETRY_MS = 30_000;
const POLL_MS = 60_000;
const TIDY_AFTER_MS = 60_000;
const SILENCE_MS = 2.5 * FEED_BEAT_MS;

const backoff = (failures) => Math.min(FIRST_RETRY_MS * 2 ** failures, LAST_RETRY_MS) * (0.75 + Math.random() / 2);

/** When sync runs by itself: after each change, on a nudge, with backoff after a failure, and slowly without a socket. */
export const createSchedule = ({ client, board, timers }, { request, tidy }) => {
  const waiting = new Map();
  let started = false;
  let failures = 0;
  let socketFailures = 0;
  let socket;
  let connecting = false;

  const cancel = (name) => timers.clearTimeout(waiting.get(name));
  const after = (name, ms, work) => {
    cancel(name);
    if (started) waiting.set(name, timers.setTimeout(work, ms));
  };

  const disconnect = () => {
    if (!socket) return;
    Object.assign(socket, { onmessage: null, onclose: null }).close();
    socket = undefined;
    cancel('silence');
  };

  const onLost = () => {
    disconnect();
    // A round tells a lost server from a lost socket, and connects again if it goes well.
    after('round', backoff(socketFailures++), () => sync({ everything: true }));
  };

  const onMessage = ({ data }) => {
    socketFailures = 0;
    after('silence', SILENCE_MS, onLost);
    const { beat, vaultId, seq } = JSON.parse(data);
    if (!beat) sync(vaultId ? { vaultId, seq } : { everything: true });
  };

  const connect = async () => {
    connecting = true;
    try {
      socket = Object.assign(await client.openSocket('/sync/nudges'), {
        onmessage: onMessage,
        onclose: onLost,
        onerror: () => {},
      });
      after('silence', SILENCE_MS, onLost);
      if (!started) disconnect();
    } catch {
      onLost();
    }
    connecting = false;
  };

  const sync = async (wanted) => {
    await request(wanted);
    if (!started || board.status.signedOut) return;
    if (board.isHealthy()) {
      failures = 0;
      after('round', POLL_MS, () => sync({ everything: true }));
      if (!socket && !connecting) connect();
      return;
    }
    const ms = Math.max(backoff(failures++), (board.status.error?.retryAfter ?? 0) * 1000);
    if (!board.status.online) disconnect();
    after('round', ms, () => sync({ everything: true }));
  };

  return {
    sync,

    /** After a change here. A server that asked for a pause, or failed, is left alone until the next retry. */
    onChange: () => started && !(failures > 0 && board.status.error) && sync(),

    start() {
      started = true;
      after('tidy', TIDY_AFTER_MS, () => tidy().catch(() => {}));
      sync({ everything: true });
    },

    stop() {
      started = false;
      [...waiting.keys()].forEach(cancel);
      disconnect();
    },
  };
};
