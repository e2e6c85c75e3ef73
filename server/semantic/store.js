import { inChunks } from '../database/chunks.js';
import { lockVault } from '../documents/queries.js';

/**
 * Replaces the stored chunks of some of a vault's notes.
 * @param {{ entry: object, rows: object[], complete: boolean, failure?: string }[]} notes each with the entry that was
 *   read, and whether nothing of it is left to embed
 */
export const storeEmbeddings = (db, modelId, vaultId, notes) =>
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
    const states = current.map(({ entry, complete, failure = null }, at) => {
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
