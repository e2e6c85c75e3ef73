import { fromByteArray, toByteArray } from 'base64-js';
import * as Y from 'yjs';

import { headKey, piecesOf } from './keys.js';
import { parseJson } from '../json.js';

const FROM_SERVER = Symbol('server');
const FROM_STORAGE = Symbol('storage');
const MAX_PIECES = 100;
const MAX_MERGED_BYTES = 256 * 1024;

/**
 * A shared note's Yjs document, with what of it the server has and what of it is stored. Call `absorb` and `write` only
 * under the note's lock.
 * @param {{ id: string, generation: string }} head changed in place, and stored by `write`
 * @param {(isOwn: boolean) => void} onUpdate
 */
export const createJournal = ({ storage, newId }, head, onUpdate) => {
  const doc = new Y.Doc();
  /** By key, `{ update, isStored }` for each edit that the server has not acknowledged. */
  const unsent = new Map();
  const keptKeys = new Set();
  /** Updates that the server has and storage has not, and the keys of stored edits that are unsent no longer. */
  const arrived = [];
  const spentKeys = new Set();
  let position;
  let storedHead = JSON.stringify(head);

  const addUnsent = (update) =>
    unsent.set(`${piecesOf('unsent', head)}${new Date().toISOString()}/${newId()}`, { update, isStored: false });
  const spend = (key) => unsent.delete(key) && spentKeys.add(key);
  const advance = ({ seq, branch }) => {
    if (!(position?.seq >= seq)) position = { seq, branch };
  };

  doc.on('update', (update, origin) => {
    if (origin === FROM_STORAGE) return;
    if (origin === FROM_SERVER) arrived.push(update);
    else addUnsent(update);
    onUpdate(origin !== FROM_SERVER);
  });

  /** Every unsent edit as one update. Many or large ones are encoded afresh, which leaves out what they deleted. */
  const unsentUpdate = () => {
    const updates = [...unsent.values()].map(({ update }) => update);
    const bytes = updates.reduce((sum, { length }) => sum + length, 0);
    if (updates.length < MAX_PIECES && bytes < MAX_MERGED_BYTES) return Y.mergeUpdates(updates);
    const acknowledged = Y.decodeStateVector(Y.encodeStateVector(doc));
    for (const [client, clock] of updates.flatMap((update) => [...Y.parseUpdateMeta(update).from])) {
      acknowledged.set(client, Math.min(clock, acknowledged.get(client) ?? 0));
    }
    return Y.encodeStateAsUpdate(doc, Y.encodeStateVector(acknowledged));
  };

  /** Applies the pieces under these keys. One that cannot be read is left where it is, and the server is asked. */
  const readPieces = async (keys, onPiece) => {
    const values = await storage.read(keys);
    const apply = (key, at) => {
      try {
        const piece = parseJson(values[at]);
        const update = toByteArray(piece.update);
        Y.applyUpdate(doc, update);
        onPiece(key, { ...piece, update });
      } catch {
        head.etag = null;
      }
    };
    doc.transact(() => keys.forEach(apply), FROM_STORAGE, false);
  };

  /** Takes in what is stored, by other tabs too. */
  const absorb = async () => {
    const [kept, stored] = await Promise.all(['kept', 'unsent'].map((kind) => storage.keys(piecesOf(kind, head))));
    await readPieces(
      kept.filter((key) => !keptKeys.has(key)),
      (key, piece) => keptKeys.add(key) && advance(piece),
    );
    await readPieces(stored.filter((key) => !unsent.has(key) && !spentKeys.has(key)).sort(), (key, { update }) =>
      unsent.set(key, { update, isStored: true }),
    );
    const present = new Set([...kept, ...stored]);
    for (const key of keptKeys) if (!present.has(key)) keptKeys.delete(key);
    for (const [key, { isStored }] of unsent) if (isStored && !present.has(key)) unsent.delete(key);
  };

  const encode = (update, fields) => JSON.stringify({ ...fields, update: fromByteArray(update) });
  const keep = async (value) => {
    const key = piecesOf('kept', head) + newId();
    await storage.write([[key, value]]);
    keptKeys.add(key);
  };

  /** Stores what is new. Each step leaves storage whole: an edit is written after what it builds on. */
  const write = async () => {
    const isFolding = keptKeys.size >= MAX_PIECES;
    if (isFolding) await absorb();
    if (unsent.size >= MAX_PIECES) {
      const folded = unsentUpdate();
      [...unsent.keys()].forEach(spend);
      addUnsent(folded);
    }
    const count = arrived.length;
    const news = count > 0 && encode(Y.mergeUpdates(arrived), position);
    const edits = [...unsent].filter(([, { isStored }]) => !isStored);
    const whole = isFolding && encode(Y.encodeStateAsUpdate(doc), position);
    const stale = [...spentKeys, ...(isFolding ? keptKeys : [])];
    const newHead = JSON.stringify(head);

    if (news) await keep(news);
    arrived.splice(0, count);
    for (const [key, edit] of edits) {
      await storage.write([[key, encode(edit.update)]]);
      edit.isStored = true;
    }
    if (whole) await keep(whole);
    await storage.remove(stale);
    for (const key of stale) spentKeys.delete(key) || keptKeys.delete(key);
    if (newHead !== storedHead) await storage.write([[headKey(head.id), newHead]]);
    storedHead = newHead;
  };

  return {
    doc,
    unsent,
    absorb,
    write,

    /** What to tell the server, so that it sends what this device lacks. */
    position: () => ({ ...position, stateVector: fromByteArray(Y.encodeStateVector(doc)) }),

    /** The unsent edits as `{ update, acknowledge(position) }`, if there are any. */
    outgoing() {
      if (unsent.size === 0 || !position) return undefined;
      const [keys, update] = [[...unsent.keys()], unsentUpdate()];
      const acknowledge = (stored) => {
        advance(stored);
        arrived.push(update);
        keys.forEach(spend);
      };
      return { update: fromByteArray(update), acknowledge };
    },

    /** Applies an update from the server. With an `etag`, the device then holds exactly that text. */
    receive({ update, seq, branch, etag = null }) {
      head.etag = position?.seq > seq ? null : etag;
      advance({ seq, branch });
      Y.applyUpdate(doc, toByteArray(update), FROM_SERVER);
    },
  };
};
