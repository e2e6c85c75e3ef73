import { hash } from 'node:crypto';

import { storeEmbeddings } from './store.js';
import { inBatches } from '../database/chunks.js';
import { summaryOf } from '../documents/present.js';
import { readEntry } from '../documents/queries.js';

/** A turn embeds about this much on each thread, which takes a second or two. Then the next account has its turn. */
const TURN_BYTES_PER_THREAD = 64 * 1024;
const TURN_NOTES = 300;
/** Each turn reads and stores a long note whole, so it gets only so many. */
const MOST_TURNS_PER_NOTE = 16;
const MODEL_RETRY_MS = 30_000;
const HASH_LENGTH = 22;

const isModelMissing = (error) => error.code === 'model_unavailable';

const unlessAborted = (signal, work) =>
  new Promise((resolve, reject) => {
    signal.throwIfAborted();
    const abort = () => reject(signal.reason);
    signal.addEventListener('abort', abort);
    work.then(resolve, reject).finally(() => signal.removeEventListener('abort', abort));
  });

/** The job that embeds an account's waiting notes, one turn at a time. */
export const createIndexer = (app, embedder, backlog) => {
  const { db } = app;
  const modelId = embedder.model.id;
  const turnBytes = TURN_BYTES_PER_THREAD * app.settings.embedThreads;

  const hashOf = ({ title, text, windows }) =>
    hash('sha256', JSON.stringify([modelId, title, text, windows]), 'base64url').slice(0, HASH_LENGTH);

  const embed = async (chunk) => {
    const { windows, vector } = await embedder.embedChunk(chunk);
    return { windows: JSON.stringify(windows), vector: Buffer.from(vector) };
  };

  /** The note's rows: `stored` ones that still apply, and as many new ones as a turn has room for. */
  const embedNote = async (entry, stored) => {
    if (entry.deletedAt || entry.kind !== 'note') return { rows: [], complete: true };
    const chunks = await embedder.chunksOf({ title: summaryOf(entry).title, body: entry.bytes.toString() });
    const known = new Map(stored.map((row) => [row.hash, row]));
    let room = Math.max(turnBytes, entry.size / MOST_TURNS_PER_NOTE);

    const rowOf = async (chunk, chunkIndex) => {
      const key = hashOf(chunk);
      if (!known.has(key)) {
        if (room <= 0) return [];
        room -= chunk.text.length;
        known.set(key, embed(chunk));
      }
      const place = { docId: entry.id, chunkIndex, start: chunk.start };
      return { ...(await known.get(key)), ...place, hash: key, text: Buffer.from(chunk.text) };
    };
    const rows = (await Promise.all(chunks.map(rowOf))).flat();
    return { rows, complete: rows.length === chunks.length };
  };

  /** A failure of the note's own is stored with it. While the model is missing it gives nothing, and so waits. */
  const attempt = (entry, stored) =>
    embedNote(entry, stored).then(
      (embedded) => ({ entry, ...embedded }),
      (error) => (isModelMissing(error) ? [] : { entry, rows: [], complete: true, failure: error.message }),
    );

  /** @returns {Promise<boolean>} whether the model was there when it was needed */
  const takeTurn = async (due, signal) => {
    const attempts = [];
    for (const { id } of due) {
      const entry = await readEntry(db, id);
      if (!entry) continue;
      await app.outlines.fill([entry]);
      const stored = db.selectFrom('embeddings').select(['hash', 'windows', 'vector']).where('docId', '=', id);
      attempts.push(attempt(entry, await stored.execute()));
    }
    // A server that is stopping does not wait for the model, which may be downloading.
    const notes = (await unlessAborted(signal, Promise.all(attempts))).flat();
    for (const vaultId of new Set(notes.map(({ entry }) => entry.vaultId))) {
      await storeEmbeddings(
        db,
        modelId,
        vaultId,
        notes.filter(({ entry }) => entry.vaultId === vaultId),
      );
    }
    return notes.length === attempts.length;
  };

  return async ({ ownerId, signal }) => {
    const [due] = inBatches(await backlog.due(ownerId, TURN_NOTES), turnBytes);
    if (!due) return { againInMs: await backlog.nextDueInMs(ownerId) };
    if (!(await takeTurn(due, signal))) return { againInMs: MODEL_RETRY_MS };
    // Returning a time would not do: a save during the turn keeps the job's old place, at the front.
    return backlog.requeue(ownerId);
  };
};
