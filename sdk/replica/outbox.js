import { FEED_BATCH } from '../../core/feed.js';

const BATCH_BYTES = 2 * 1024 * 1024;
const ALIASES_KEPT = 50;

/**
 * @typedef {object} PendingChange
 * @property {string} id makes a retry harmless
 * @property {number} order rises with each change. One at or below the root's `sent` may have reached the server.
 * @property {string} vaultId
 * @property {string} docId
 * @property {'create' | 'update' | 'delete' | 'move'} op
 * @property {object} payload `kind` and `path`; for a text its token in `text`, with `size` and `outline`. `etag` and
 *   `base` name the text that it replaces, and `etag` is null until the change that brings that text is acknowledged.
 * @property {string} createdAt
 * @property {number} attempts
 * @property {{ code: string, message: string }} [refusal]
 */

const hasText = ({ payload }) => Boolean(payload.text);
const contentOf = ({ payload: { text, size, outline } }) => ({ text, size, outline, updatedAt: undefined });
const holdsUp = (change) => Boolean(change.refusal) && hasText(change);

/** The tokens of every text that the outbox needs. */
export const textsOf = ({ changes, conflicts }) => {
  const tokens = new Set(conflicts.map(({ base }) => base));
  for (const { payload } of changes) tokens.add(payload.text).add(payload.base);
  for (const none of [undefined, '']) tokens.delete(none);
  return tokens;
};

/**
 * Adds changes. An edit folds into the note's last text change if that has never been sent, or was refused; it then has a
 * new id, so the server never sees one id with two payloads.
 */
export const enqueue = (outbox, additions, sent) => {
  const changes = [...outbox.changes];
  let { order } = outbox;
  const foldTarget = ({ docId }) => {
    const at = changes.findLastIndex((change) => change.docId === docId && change.op !== 'move');
    return at >= 0 && hasText(changes[at]) && (changes[at].refusal || changes[at].order > sent) ? at : -1;
  };
  for (const addition of additions) {
    order += 1;
    const at = addition.op === 'update' && hasText(addition) ? foldTarget(addition) : -1;
    if (at < 0) changes.push({ order, ...addition });
    else {
      const { refusal, payload, ...earlier } = changes[at];
      const { id, createdAt } = addition;
      changes[at] = { ...earlier, id, order, createdAt, payload: { ...payload, ...contentOf(addition) } };
    }
  }
  return { ...outbox, changes, order };
};

/** Asked of each change in order: whether it is neither refused nor waiting behind a refused text of its note. */
export const sendability = () => {
  const held = new Set();
  return (change) => {
    if (holdsUp(change)) held.add(change.docId);
    return !change.refusal && !held.has(change.docId);
  };
};

/**
 * A vault's next changes to send, after those that are `underWay`. It ends before a note's second change, which depends
 * on what comes of the first.
 */
export const nextBatch = ({ changes }, vaultId, { limit = FEED_BATCH, underWay = [] }) => {
  const batch = [];
  const sent = new Set(underWay.map(({ id }) => id));
  const notes = new Set(underWay.map(({ docId }) => docId));
  const isSendable = sendability();
  let bytes = 0;
  for (const change of changes) {
    if (change.vaultId !== vaultId || !isSendable(change) || sent.has(change.id)) continue;
    bytes += change.payload.size ?? 0;
    if (notes.has(change.docId) || batch.length >= limit || (batch.length > 0 && bytes > BATCH_BYTES)) break;
    notes.add(change.docId);
    batch.push(change);
  }
  return batch;
};

/** A batch and the texts of its changes, as a request in the feed's format. */
export const packBatch = (batch, texts, separator) => {
  const changes = batch.map(({ id, docId, op, payload }) => {
    const { kind, path, from, within, since, isCopy, forGood, updatedAt, etag, text } = payload;
    const hasBody = Boolean(text);
    return {
      id,
      docId,
      op,
      kind,
      path,
      from,
      within,
      since,
      isCopy,
      forGood,
      updatedAt,
      etag: etag ?? undefined,
      hasBody,
    };
  });
  return new TextEncoder().encode([JSON.stringify({ separator, changes }), ...texts, ''].join(separator));
};

/**
 * Takes in the server's results. An acknowledged change leaves; the note's later changes get its etag, and follow its
 * text if that went to another note. A refused one is set aside, with the edits that waited behind it folded in.
 */
export const settle = (outbox, results) => {
  const resultOf = new Map(results.map((result) => [result.id, result]));
  const changes = [];
  const conflicts = [...outbox.conflicts];
  const aliases = [...outbox.aliases];
  const landed = new Map();
  const setAside = new Map();

  const rebase = (change) => {
    const earlier = landed.get(change.docId);
    // After a conflict, a rename is still meant for the original.
    if (!earlier || (change.op === 'move' && earlier.isCopy)) return change;
    // Its text joined an equal note, whose history this device did not mean to erase.
    if (change.payload.forGood && earlier.docId !== change.docId && !earlier.isCopy) return change;
    const payload =
      change.payload.etag === null && earlier.etag ? { ...change.payload, etag: earlier.etag } : change.payload;
    if (hasText(change)) earlier.etag = undefined;
    return { ...change, docId: earlier.docId, payload };
  };

  for (const change of outbox.changes) {
    const { vaultId, docId, op, payload } = change;
    const result = resultOf.get(change.id);
    if (result?.outcome === 'refused') {
      if (hasText(change)) setAside.set(docId, changes.length);
      changes.push({ ...change, refusal: { code: result.code, message: result.message } });
    } else if (result) {
      const isConflict = result.outcome === 'conflict';
      const isCopy = isConflict && result.docId !== docId;
      if (hasText(change)) landed.set(docId, { docId: result.docId, etag: result.etag, isCopy });
      if (isConflict)
        conflicts.push({ vaultId, noteId: result.docId, originalId: result.originalId, base: payload.base });
      else if (hasText(change) && result.docId !== docId) aliases.push([docId, result.docId]);
    } else if (setAside.has(docId) && op === 'update' && hasText(change)) {
      const refused = changes[setAside.get(docId)];
      refused.payload = { ...refused.payload, ...contentOf(change) };
    } else {
      if (op === 'delete') setAside.delete(docId);
      changes.push(rebase(change));
    }
  }
  return { ...outbox, changes, conflicts, aliases: aliases.slice(-ALIASES_KEPT) };
};

/** Removes a refused change, and the note's later changes if they were waiting for it. */
export const discard = (outbox, id) => {
  const at = outbox.changes.findIndex((change) => change.id === id && change.refusal);
  const waited = (change) => holdsUp(outbox.changes[at]) && change.docId === outbox.changes[at].docId;
  return at < 0
    ? outbox
    : { ...outbox, changes: outbox.changes.filter((change, nth) => nth < at || (nth > at && !waited(change))) };
};

/** Queues refused changes again. New ids are safe, since a refused change was not applied. */
export const retry = (outbox, isChosen, newId) => {
  const chosen = (change) => change.refusal && isChosen(change);
  if (!outbox.changes.some(chosen)) return outbox;
  const again = ({ refusal, ...change }) => ({ ...change, id: newId() });
  return { ...outbox, changes: outbox.changes.map((change) => (chosen(change) ? again(change) : change)) };
};
