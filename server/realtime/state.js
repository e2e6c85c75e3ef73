import * as Y from 'yjs';

import { applyRows } from './log.js';
import { VaultError } from '../../core/errors.js';
import { LIMITS, MIB } from '../../core/limits.js';
import { captureUpdate, LIVE, liveText } from '../../core/live.js';

// Yjs takes more than linear time over the edits of one update, and everyone on the server waits for it.
export const MAX_EDITS = 20_000;

export const malformed = (what) => new VaultError(400, 'invalid_message', `The ${what} cannot be read.`);

const isPlainText = (struct) =>
  struct instanceof Y.GC ||
  struct instanceof Y.Skip ||
  ((struct.content instanceof Y.ContentString || struct.content instanceof Y.ContentDeleted) &&
    (struct.parent === null || struct.parent === LIVE.textName) &&
    struct.parentSub === null);

/** A device's base64 update as `{ bytes, structs, ds }`, if it only adds and deletes plain text in the note's body. */
export const readUpdate = (base64) => {
  const bytes = Buffer.from(base64, 'base64');
  let decoded;
  try {
    decoded = Y.decodeUpdate(bytes);
  } catch {
    throw malformed('update');
  }
  if (!decoded.structs.every(isPlainText))
    throw new VaultError(400, 'invalid_message', 'An update may hold only text.');
  return { bytes, ...decoded };
};

/** The insertions and deletions of an update. It may repeat every earlier deletion, which costs little. */
const countEdits = ({ store }, { structs, ds }) => {
  const isDeleted = (client, clock) =>
    clock < Y.getState(store, client) && Y.getItem(store, Y.createID(client, clock)).deleted;
  const isNew = (client, { clock, len }) =>
    !isDeleted(client, clock) || !isDeleted(client, clock + Math.max(len - 1, 0));
  return [...ds.clients].reduce(
    (sum, [client, ranges]) => sum + ranges.filter((range) => isNew(client, range)).length,
    structs.length,
  );
};

/** A shared note's Yjs document in memory. */
export const createState = () => {
  const doc = new Y.Doc();
  const text = () => liveText(doc).toString();
  const measure = () => Buffer.byteLength(text());
  // An update is longer than the text it adds, so the note itself is measured only when this passes the limit.
  let bytesAtMost = 0;

  const applyWhole = (update) => {
    const news = captureUpdate(doc, () => {
      try {
        Y.applyUpdate(doc, update);
      } catch {
        throw malformed('update');
      }
    });
    if (doc.store.pendingStructs || doc.store.pendingDs) {
      throw new VaultError(409, 'unknown_history', 'The update builds on edits that the server does not have.');
    }
    return news;
  };

  return {
    text,

    /** Applies stored rows, and gives what was new in them. */
    follow(rows) {
      bytesAtMost += rows.reduce((sum, { update }) => sum + update.length, 0);
      return rows.length > 0 ? captureUpdate(doc, () => applyRows(doc, rows)) : undefined;
    },

    /** Applies a device's update and gives what was new in it. After it throws, this state is of no further use. */
    accept({ bytes: update, ...decoded }) {
      if (countEdits(doc, decoded) > MAX_EDITS) {
        throw new VaultError(413, 'too_many_edits', `An update may hold at most ${MAX_EDITS} separate edits.`);
      }
      if (bytesAtMost + update.length <= LIMITS.noteBytes) {
        bytesAtMost += update.length;
        return applyWhole(update);
      }
      const before = measure();
      const news = applyWhole(update);
      bytesAtMost = measure();
      if (bytesAtMost <= (before > LIMITS.noteBytes ? before : LIVE.mergedBytes)) return news;
      const message = `A note can hold at most ${LIMITS.noteBytes / MIB} MiB. Remove some text before adding more.`;
      throw new VaultError(413, 'note_too_large', message);
    },

    /** What a device with this base64 state vector lacks. It is freshly encoded, so it holds no deleted text. */
    missingFrom(stateVector) {
      try {
        return Y.encodeStateAsUpdate(doc, stateVector && Buffer.from(stateVector, 'base64'));
      } catch {
        throw malformed('state vector');
      }
    },
  };
};
