import assert from 'node:assert/strict';

import WebSocket from 'ws';

import { eventually } from '../../../server/__tests__/eventually.js';
import { createClient, createMemoryStorage, openReplica, SHARED } from '../../index.js';
import { createLive } from '../index.js';

/**
 * A device that has one shared note. `network.isMuted` makes its sockets half-open: they look connected and carry
 * nothing. `disk.isFull` fails its writes.
 */
export const openDevice = async (t, server, account, note, { values = new Map(), tabs, isOffline = false } = {}) => {
  const network = { isOffline, isMuted: false };
  const disk = { isFull: false, isGone: false };
  const sockets = new Set();

  class Socket extends WebSocket {
    constructor(...address) {
      super(...address);
      sockets.add(this);
    }
    send(data) {
      if (!network.isMuted) super.send(data);
    }
    emit(event, ...rest) {
      return event === 'message' && network.isMuted ? false : super.emit(event, ...rest);
    }
  }
  const client = createClient({
    url: server.url,
    session: account,
    WebSocket: Socket,
    fetch: (...request) => (network.isOffline ? Promise.reject(new TypeError('Network failed')) : fetch(...request)),
  });
  const memory = createMemoryStorage(values);
  const storage = {
    ...memory,
    write: async (pairs) =>
      disk.isFull ? Promise.reject(new Error('Quota exceeded')) : disk.isGone || memory.write(pairs),
    remove: async (keys) => disk.isGone || memory.remove(keys),
  };
  const replica = await openReplica({ client, storage, account: account.email, tabs, live: createLive });
  t.after(() => replica.close());
  await replica.sync();

  const vaultId = replica.shared.some(({ id }) => id === note.id) ? SHARED : note.vaultId;
  const vault = replica.vault(vaultId);
  await vault.load();

  const device = {
    replica,
    vault,
    values,
    network,
    disk,
    read: async () => (await vault.readNote(note.id)).body,
    edit: async (change) => {
      const base = await device.read();
      return vault.saveNote(note.id, { base, body: change(base) });
    },
    open: () => replica.live.open({ ...vault.get(note.id), vaultId }),
    async join() {
      const session = await device.open();
      await reaches(session, { status: 'live' });
      return session;
    },
    setOffline(isOff) {
      network.isOffline = isOff;
      if (isOff) sockets.forEach((socket) => socket.terminate());
    },
    /** Ends the app with no chance to store or send anything more, and starts it again. */
    restart(options) {
      disk.isGone = true;
      device.setOffline(true);
      return openDevice(t, server, account, note, { values, ...options });
    },
  };
  return device;
};

/** Waits until the session's state has these fields. */
export const reaches = (session, fields) =>
  eventually(() => assert.deepEqual(session.getState(), { ...session.getState(), ...fields }));

export const shows = (session, text) => eventually(() => assert.equal(session.text.toString(), text));
