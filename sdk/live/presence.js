import { applyAwarenessUpdate, Awareness, encodeAwarenessUpdate } from 'y-protocols/awareness';

import { LIVE } from '../../core/live.js';

const CURSOR_EVERY_MS = 50;
const FROM_SERVER = 'server';

/** Who else has the note open, and where their cursors are. The server names each person, so no one can pose. */
export const createPresence = (doc, send) => {
  const awareness = new Awareness(doc);
  let clock = 0;
  let timer;

  const setPeer = (id, state) => {
    const known = { meta: new Map([[id, { clock: (clock += 1) }]]) };
    applyAwarenessUpdate(awareness, encodeAwarenessUpdate(known, [id], new Map([[id, state]])), FROM_SERVER);
  };

  const announce = () => {
    timer ??= setTimeout(() => {
      timer = undefined;
      const message = { type: 'awareness', cursor: awareness.getLocalState()?.cursor };
      if (JSON.stringify(message).length <= LIVE.cursorLength) send(message);
    }, CURSOR_EVERY_MS);
  };
  // Awareness renews its own state now and then, and forgets a peer who stops doing so.
  awareness.on('update', (_changes, origin) => origin === 'local' && announce());

  return {
    awareness,
    announce,

    /** Takes a `join`, `awareness` or `leave` message. A newcomer is told of this device. */
    hear({ type, clientId, user, cursor }) {
      setPeer(Number(clientId), type === 'leave' ? null : { user, cursor });
      if (type === 'join') announce();
    },

    forgetPeers() {
      for (const id of awareness.getStates().keys()) if (id !== awareness.clientID) setPeer(id, null);
    },

    close() {
      awareness.destroy();
      clearTimeout(timer);
    },
  };
};
