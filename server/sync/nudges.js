import { FEED_BEAT_MS } from '../../core/feed.js';

const POLICY_VIOLATION = 1008;

/** The sockets on which open devices hear that there is something to fetch. A nudge carries no content. */
export const createNudges = (app) => {
  const listeners = new Map();
  const of = (userId) => listeners.get(userId) ?? [];
  const tell = (userId, message) => {
    for (const { socket } of of(userId)) socket.send(JSON.stringify(message));
  };

  const closeRevoked = async ({ userId }) => {
    for (const { socket, credentialId } of of(userId)) {
      const held = app.db.selectFrom('credentials').select('id').where('id', '=', credentialId);
      if (!(await held.executeTakeFirst())) socket.close(POLICY_VIOLATION);
    }
  };

  app.notices.subscribe('vault', ({ ownerId, vaultId, seq, written }) =>
    tell(ownerId, written ? { vaultId, seq } : {}),
  );
  app.notices.subscribe('account', ({ userId }) => tell(userId, {}));
  app.notices.subscribe('heads', ({ userId }) => tell(userId, {}));
  app.notices.subscribe('revoked', (notice) => closeRevoked(notice).catch((error) => app.log.error(error.stack)));

  // The ping finds devices that have gone. The message is for the device, whose sockets do not show pings.
  const heartbeat = setInterval(() => {
    for (const listener of [...listeners.values()].flatMap((set) => [...set])) {
      if (listener.silent) listener.socket.terminate();
      listener.silent = true;
      listener.socket.ping();
      listener.socket.send('{"beat":true}');
    }
  }, FEED_BEAT_MS).unref();
  app.addHook('onClose', async () => clearInterval(heartbeat));

  return (socket, { user, credential }) => {
    const listener = { socket, credentialId: credential.sessionId ?? credential.id, silent: false };
    listeners.set(user.id, (listeners.get(user.id) ?? new Set()).add(listener));
    socket.on('pong', () => (listener.silent = false));
    socket.on('message', () => socket.close(POLICY_VIOLATION));
    socket.on('close', () => {
      listeners.get(user.id).delete(listener);
      if (listeners.get(user.id).size === 0) listeners.delete(user.id);
    });
    // Whatever happened before this moment is the device's to fetch.
    socket.send('{}');
  };
};
