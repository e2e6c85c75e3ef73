import { LRUCache } from 'lru-cache';

import { createRoom } from './room.js';
import { LIVE } from '../../core/live.js';

const IDLE_ROOMS = 20;
const IDLE_MS = 30_000;

/** This process's rooms. Notices keep them current; the heartbeat does too, since a notice can be lost. */
export const createRooms = (app, onUnsettled) => {
  const busy = new Map();
  const idle = new LRUCache({ max: IDLE_ROOMS, ttl: IDLE_MS, ttlAutopurge: true });
  const running = new Set();

  const use = async (docId, work) => {
    const held = busy.get(docId) ?? { room: idle.get(docId) ?? createRoom(app, docId, onUnsettled), users: 0 };
    busy.set(docId, held);
    held.users += 1;
    const result = work(held.room);
    running.add(result);
    try {
      return await result;
    } finally {
      running.delete(result);
      held.users -= 1;
      if (held.users === 0) {
        busy.delete(docId);
        idle.set(docId, held.room);
      }
    }
  };

  const inJoined = (docIds, work) => {
    for (const docId of docIds) {
      if (busy.get(docId)?.room.members.size > 0) use(docId, work).catch((error) => app.log.error(error.stack));
    }
  };
  const roomsWhere = (test) => [...busy].filter(([, { room }]) => test(room)).map(([docId]) => docId);
  const checkAll = (room) => Promise.all([room.checkMembers(), room.refresh()]);

  const subscriptions = Object.entries({
    'live-update': ({ docId, seq }) => inJoined([docId], async (room) => room.head()?.seq < seq && room.refresh()),
    'live-presence': ({ docId, message }) => busy.get(docId)?.room.broadcast(message, message.clientId),
    collaborators: ({ docId }) => inJoined([docId], checkAll),
    vault: ({ vaultId }) =>
      inJoined(
        roomsWhere((room) => room.head()?.vaultId === vaultId),
        (room) => room.refresh(),
      ),
    revoked: ({ userId }) =>
      inJoined(
        roomsWhere((room) => room.head()?.ownerId === userId || [...room.members].some((m) => m.user.id === userId)),
        checkAll,
      ),
  }).map(([topic, listener]) => app.notices.subscribe(topic, listener));
  const heartbeat = setInterval(() => inJoined(busy.keys(), checkAll), LIVE.heartbeatMs).unref();

  app.addHook('onClose', async () => {
    clearInterval(heartbeat);
    subscriptions.forEach((end) => end());
    await Promise.allSettled(running);
    idle.clear();
  });

  return {
    /** Runs `work(room)`, and keeps the note's room in memory until it resolves. */
    use,
  };
};
