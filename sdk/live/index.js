import { fromByteArray } from 'base64-js';

import { HEADS, madeAt, piecesOf, UNSENT } from './keys.js';
import { isOffline } from '../client.js';
import { parseJson } from '../json.js';
import { typeOf } from '../replica/files.js';
import { createLocks } from '../storage/tabs.js';

const engine = () => import('./engine.js');

/** By id, each stored note's `{ head, unsentSince }`, read without loading any text. */
const readSummaries = async (storage, id = '') => {
  const heads = (await storage.read(await storage.keys(HEADS + id))).map((json) => parseJson(json)).filter(Boolean);
  const unsent = heads.length > 0 ? (await storage.keys(UNSENT + id)).sort() : [];
  return heads.map((head) => {
    const oldest = unsent.find((key) => key.startsWith(piecesOf('unsent', head)));
    return [head.id, { head, unsentSince: () => oldest && madeAt(oldest) }];
  });
};

/**
 * Shared notes on a device: the replica's `live` extension. Their text is a Yjs document that is kept in the device's
 * storage, so it can be edited offline and merges afterwards. docs/sharing.md has the protocol.
 */
export const createLive = async (host) => {
  /** By id, a note's loaded copy, or until then its summary. */
  const notes = new Map(await readSummaries(host.storage));
  const sessions = new Map();
  const inTurn = createLocks();

  const held = () => [...notes.values()].filter(({ ended }) => !ended);
  const sessionsOf = (id) => [...sessions].filter(([, noteId]) => noteId === id).map(([session]) => session);

  const load = async (note, first) => {
    const known = notes.get(note.id);
    const copy = known?.text && !known.ended ? known : await (await engine()).openCopy(host, note, first);
    if (copy) notes.set(note.id, copy);
    else notes.delete(note.id);
    if (copy) copy.head.path = note.path;
    return copy;
  };
  // A copy that was made while a plain edit is queued would lack it, and the next save would then bring it in twice.
  const copyOf = (note, first) => inTurn(note.id, () => load(note, host.isLive(note) ? first : undefined));
  const exchange = async (note) => (await engine()).exchange(host, copyOf, note);

  const syncNote = async (note, isListed) => {
    const open = sessionsOf(note.id);
    if (isListed && open.some((session) => session.getState().status === 'live')) return;
    const known = notes.get(note.id);
    const isSame = known && !known.ended && known.head.etag === note.etag && known.head.epoch === note.crdtEpoch;
    if (!isListed || !isSame || known.head.role !== note.role || known.unsentSince()) await exchange(note);
    for (const session of open) session.wake();
  };

  return {
    /**
     * Joins a note's live session. There is none while plain edits of the note are still queued, or when the device has
     * never held its shared text and cannot fetch it.
     * @param {{ vaultId: string, id: string, path: string }} note
     */
    async open(note) {
      if (!host.isLive(note)) return undefined;
      const copy = (await copyOf(note)) ?? (await exchange(note).catch(() => {}));
      const { createSession } = await engine();
      if (!copy || host.signal.aborted) return undefined;
      const onClose = () => sessions.delete(session);
      const session = createSession(host, copy, { exchange: () => exchange(note), onClose });
      sessions.set(session, note.id);
      return session;
    },

    /** An image that the owner embedded in a note that is shared with this account. */
    async readEmbed({ id }, target) {
      const bytes = await host.client.getEmbeddedImage({ id, target }, { as: 'bytes' });
      return { type: typeOf(target), base64: fromByteArray(bytes) };
    },

    read: async (note) => (await copyOf(note))?.text.toString(),

    /** Saves in the shared text, or through `savePlainly` if that is not here. It cannot arrive between the two. */
    async save(note, change, savePlainly) {
      let copy;
      const saved = await inTurn(note.id, async () => !(copy = await load(note)) && savePlainly());
      if (!copy) return saved;
      const body = await copy.save(change);
      host.requestSync();
      return { id: note.id, body, conflict: false };
    },

    /** Sends a note's unsent edits, and gives its etag if the server then has the very text that was `seen`. */
    async etagIfAllSeen(note, seen) {
      const copy = await copyOf(note);
      return copy && (await exchange(note)) === copy && copy.text.toString() === seen ? copy.head.etag : undefined;
    },

    /** Sends unsent edits and fetches others'. A note that is no longer listed is let go once the server confirms it. */
    async sync(listed) {
      const ids = new Set(listed.map(({ id }) => id));
      const unlisted = held().filter(({ head }) => !ids.has(head.id));
      const failures = [];
      for (const note of [...listed, ...unlisted.map(({ head }) => head)]) {
        await syncNote(note, ids.has(note.id)).catch((error) => {
          if (isOffline(error) || error.status === 401) throw error;
          failures.push(error);
        });
      }
      if (failures.length > 0) throw failures[0];
    },

    pending: () =>
      held()
        .map(({ head: { vaultId, id, path }, unsentSince }) => ({ vaultId, id, path, createdAt: unsentSince() }))
        .filter(({ createdAt }) => createdAt),

    /** Another tab has changed this note. */
    reload: ({ id }) =>
      inTurn(id, async () => {
        const known = notes.get(id);
        await known?.reload?.();
        if (known?.text && !known.ended) return;
        const [[, summary] = []] = await readSummaries(host.storage, id);
        if (summary) notes.set(id, summary);
        else notes.delete(id);
      }),

    async close() {
      await Promise.all([...sessions.keys()].map((session) => session.close()));
      await Promise.allSettled([...notes.values()].map((copy) => copy.flush?.()));
    },
  };
};
