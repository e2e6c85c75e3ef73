/**
 * Some editors save by renaming a note to a backup name and then writing it anew. So a note that is renamed to
 * something that cannot be a note is only set aside at first: WebDAV no longer shows it, and a file that arrives at its
 * path becomes its next version. If none does it goes to the trash, unless someone has edited it meanwhile.
 */

const GRACE_MS = 30_000;

/** A query of the notes that are set aside. */
export const asidesOf = (db, vaultId) =>
  db
    .selectFrom('davAsides')
    .innerJoin('entries as note', (join) =>
      join.onRef('note.id', '=', 'davAsides.entryId').onRef('note.etag', '=', 'davAsides.etag'),
    )
    .select('entryId')
    .where('davAsides.vaultId', '=', vaultId)
    .where('note.deletedAt', 'is', null);

export const endAside = (trx, noteId) => trx.deleteFrom('davAsides').where('entryId', '=', noteId).execute();

export const setAside = async (app, { trx, vault }, note, backup) => {
  const row = { entryId: note.id, vaultId: vault.id, etag: note.etag, backupId: backup.id };
  await endAside(trx, note.id);
  await trx.insertInto('davAsides').values(row).execute();
  const job = { kind: 'dav-aside', key: note.id, ownerId: vault.ownerId, payload: { vaultId: vault.id } };
  await app.jobs.enqueue(trx, [{ ...job, delayMs: GRACE_MS }]);
};

/** The job that ends the wait. */
export const trashAside = async (app, { key: noteId, ownerId, payload: { vaultId } }) => {
  const isAside = (db) => asidesOf(db, vaultId).where('entryId', '=', noteId).executeTakeFirst();
  if (!(await isAside(app.db))) return void (await endAside(app.db, noteId));
  await app.writer.write({ userId: ownerId, source: 'webdav' }, vaultId, async (draft) => {
    if (await isAside(draft.trx)) await draft.remove(await draft.byId(noteId));
    await endAside(draft.trx, noteId);
  });
};
