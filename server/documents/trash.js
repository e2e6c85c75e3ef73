import { NO_OUTLINE } from './outlines.js';
import { entriesOf, lockVault } from './queries.js';
import { LIMITS } from '../../core/limits.js';
import { numberedPath } from '../../core/paths.js';
import { inChunks } from '../database/chunks.js';
import { notFound } from '../errors.js';

const DAY_MS = 24 * 60 * 60_000;
const SWEEP_ENTRIES = 2000;

const inTrash = (query) => query.where('deletedAt', 'is not', null).where('etag', 'is not', null);

/** The vault's deleted notes and files that can still be restored, newest first. */
export const listTrash = (db, vaultId) => inTrash(entriesOf(db, vaultId)).orderBy('deletedAt', 'desc').execute();

/** Restores an entry where it was, or beside whatever has taken its place. */
export const restoreFromTrash = async (draft, id) => {
  const entry = await draft.byId(id);
  if (!entry) throw notFound('item in the trash');
  return entry.deletedAt ? draft.revive(entry, await draft.freePath((n) => numberedPath(entry.path, n))) : entry;
};

/** Erases the text and history of deleted entries. Their rows stay as tombstones, for devices that were away. */
export const purge = async (db, vaultId, ids) => {
  for (const chunk of inChunks(ids)) {
    await db.transaction().execute(async (trx) => {
      await lockVault(trx, vaultId);
      const trashed = () =>
        inTrash(trx.selectFrom('entries').select('id')).where('vaultId', '=', vaultId).where('id', 'in', chunk);
      await trx.deleteFrom('contents').where('entryId', 'in', trashed()).execute();
      for (const table of ['versions', 'collaborators', 'liveDocuments', 'shareLinks']) {
        await trx.deleteFrom(table).where('docId', 'in', trashed()).execute();
      }
      const tombstone = { etag: null, size: 0, outline: NO_OUTLINE, crdtEpoch: null };
      await trx.updateTable('entries').set(tombstone).where('id', 'in', trashed()).execute();
    });
  }
};

export const emptyOldTrash = (app) =>
  app.jobs.every('empty-trash', DAY_MS / 24, async ({ signal }) => {
    const expired = inTrash(app.db.selectFrom('entries').select(['id', 'vaultId']))
      .where('deletedAt', '<', app.timestamp(-LIMITS.trashDays * DAY_MS))
      .limit(SWEEP_ENTRIES);
    for (let found; !signal.aborted && (found = await expired.execute()).length > 0;) {
      const { vaultId } = found[0];
      await purge(
        app.db,
        vaultId,
        found.filter((entry) => entry.vaultId === vaultId).map(({ id }) => id),
      );
    }
  });
