/**
 * Some editors save by renaming a note to a backup name and then writing it anew. So a note that is renamed to
 * something that cannot be a note is only set aside at first: WebDAV no longer shows it, and a file that arrives at its
 * path becomes its next version. If none does it goes to the trash, unless someone has edited it meanwhile.
 *
 * A backup that is named like a note is an ordinary rename, which is undone if it is soon replaced and deleted.
 */

import { foldName, folderOf, nameOf, stemOf } from '../../core/paths.js';

const GRACE_MS = 30_000;

const backupsOf = (db, vaultId) =>
  db
    .selectFrom('davAsides')
    .innerJoin('entries as note', (join) =>
      join.onRef('note.id', '=', 'davAsides.entryId').onRef('note.etag', '=', 'davAsides.etag'),
    )
    .select('entryId')
    .where('davAsides.vaultId', '=', vaultId)
    .where('note.deletedAt', 'is', null);

/** A query of the notes that are set aside. */
export const asidesOf = (db, vaultId) => backupsOf(db, vaultId).whereRef('backupId', '!=', 'entryId');

/** Whether renaming a note from one path to the other could be the making of a backup, as Note.old.md is of Note.md. */
export const mayBeBackup = (from, to) =>
  folderOf(from) === folderOf(to) && foldName(from) !== foldName(to) && nameOf(to).includes(stemOf(from));

/** The path that a note had, if it was renamed like a backup a moment ago and has not been edited since. */
export const formerPathOf = async ({ trx, vault }, note) =>
  (await backupsOf(trx, vault.id).select('davAsides.path').where('backupId', '=', note.id).executeTakeFirst())?.path;

export const endAside = (trx, noteId) => trx.deleteFrom('davAsides').where('entryId', '=', noteId).execute();

export const setAside = async (app, { trx, vault }, note, backup) => {
  const row = { entryId: note.id, vaultId: vault.id, etag: note.etag, path: note.path, backupId: backup.id };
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
