import { hash } from 'node:crypto';

import { chunkNote } from '../../core/chunks.js';
import { VaultError } from '../../core/errors.js';
import { inBatches, inChunks } from '../database/chunks.js';
import { summaryOf } from '../documents/present.js';
import { lockVault, readEntry } from '../documents/queries.js';

/** A turn embeds this much text on each thread, which takes a second or two. Then the next account has its turn. */
const TURN_CHARACTERS_PER_THREAD = 60_000;
const TURN_BYTES = 2 * 1024 * 1024;
const TURN_NOTES = 300;
const MODEL_RETRY_MS = 15_000;
const HASH_LENGTH = 22;

/** A note's chunks as the embedder takes them. An empty note is still found by its title. */
export const chunksOf = (title, body) => {
  const chunks = chunkNote(body);
  if (chunks.length === 0) chunks.push({ start: 0, text: '', windows: [{ start: 0, end: 0, headings: [] }] });
  return chunks.map((chunk) => ({ ...chunk, title }));
};

/** The job that embeds an account's waiting notes, one turn at a time. */
export const createIndexer = (app, embedder, backlog) => {
  const { db } = app;
  const modelId = embedder.model.id;

  const hashOf = ({ title, text, windows }) =>
    hash('sha256', JSON.stringify([modelId, title, text, windows]), 'base64url').slice(0, HASH_LENGTH);

  /** Hands the note's new chunks to the threads, as far as the turn has room. `rows` are promises. */
  const begin = async (entry, turn) => {
    if (entry.deletedAt || entry.kind !== 'note') return { entry, rows: [], complete: true };
    await app.outlines.fill([entry]);
    const stored = db.selectFrom('embeddings').select(['hash', 'windows', 'vector']).where('docId', '=', entry.id);
    const known = new Map((await stored.execute()).map((row) => [row.hash, row]));
    const chunks = chunksOf(summaryOf(entry).title, entry.bytes.toString());

    const rows = chunks.flatMap((chunk, chunkIndex) => {
      const key = hashOf(chunk);
      if (!known.has(key)) {
        if (turn.room <= 0) return [];
        turn.room -= chunk.title.length + chunk.text.length;
        known.set(
          key,
          embedder.embedChunk(chunk).then(({ windows, vector }) => ({ windows: JSON.stringify(windows), vector })),
        );
      }
      return Promise.resolve(known.get(key)).then(({ windows, vector }) => {
        const text = Buffer.from(chunk.text);
        return {
          docId: entry.id,
          chunkIndex,
          hash: key,
          start: chunk.start,
          windows,
          vector: Buffer.from(vector),
          text,
        };
      });
    });
    return { entry, rows: Promise.allSettled(rows), complete: rows.length === chunks.length };
  };

  /** A failure of the note's own is recorded with it. One of the model leaves the note waiting. */
  const finish = async ({ entry, rows, complete }) => {
    const outcomes = await rows;
    const errors = outcomes.filter(({ status }) => status === 'rejected').map(({ reason }) => reason);
    const general = errors.find((error) => error instanceof VaultError);
    if (general) throw general;
    const failure = errors[0]?.message ?? null;
    return {
      entry,
      rows: outcomes.flatMap(({ value }) => value ?? []),
      complete: complete || failure !== null,
      failure,
    };
  };

  const store = (vaultId, notes) =>
    db.transaction().execute(async (trx) => {
      const vault = await lockVault(trx, vaultId);
      if (!vault || vault.deletedAt) return;
      // What was read before a newer save is dropped here, so the newest text wins whichever run ends last.
      const ids = notes.map(({ entry }) => entry.id);
      const now = await trx.selectFrom('entries').select(['id', 'seq']).where('id', 'in', ids).execute();
      const seqs = new Map(now.map(({ id, seq }) => [id, seq]));
      const current = notes.filter(({ entry }) => seqs.get(entry.id) === entry.seq);
      if (current.length === 0) return;

      const { revision } = await trx
        .updateTable('embeddedVaults')
        .set((eb) => ({ revision: eb('revision', '+', current.length) }))
        .where('vaultId', '=', vaultId)
        .returning('revision')
        .executeTakeFirstOrThrow();
      const states = current.map(({ entry, complete, failure }, at) => {
        const seq = complete ? entry.seq : 0;
        return { docId: entry.id, vaultId, model: modelId, revision: revision - at, etag: entry.etag, seq, failure };
      });
      const docIds = states.map(({ docId }) => docId);
      for (const [table, rows] of [
        ['embeddedNotes', states],
        ['embeddings', current.flatMap((note) => note.rows)],
      ]) {
        await trx.deleteFrom(table).where('docId', 'in', docIds).execute();
        for (const some of inChunks(rows)) await trx.insertInto(table).values(some).execute();
      }
    });

  const takeTurn = async (due) => {
    const turn = { room: TURN_CHARACTERS_PER_THREAD * app.settings.embedThreads };
    const begun = [];
    for (const { id } of due) {
      const entry = turn.room > 0 && (await readEntry(db, id));
      if (entry) begun.push(await begin(entry, turn));
    }
    const notes = await Promise.all(begun.map(finish));
    for (const vaultId of new Set(notes.map(({ entry }) => entry.vaultId))) {
      await store(
        vaultId,
        notes.filter(({ entry }) => entry.vaultId === vaultId),
      );
    }
  };

  return async ({ ownerId }) => {
    const [due] = inBatches(await backlog.due(ownerId, TURN_NOTES), TURN_BYTES);
    if (!due) return { againInMs: await backlog.nextDueInMs(ownerId) };
    try {
      await takeTurn(due);
    } catch (error) {
      if (error.code === 'model_unavailable') return { againInMs: MODEL_RETRY_MS };
      throw error;
    }
    // Returning a time would not do: a save during the turn keeps the job's old place, at the front.
    return backlog.requeue(ownerId);
  };
};
