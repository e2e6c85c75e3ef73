import { setImmediate as breathe } from 'node:timers/promises';

import { entriesOf, isInTrash } from './queries.js';
import { LIMITS } from '../../core/limits.js';
import { notFound } from '../errors.js';

const DAY_MS = 24 * 60 * 60_000;
const SWEEP_ENTRIES = 200;

const inTrash = (query) => query.where('entries.deletedAt', 'is not', null).where('etag', 'is not', null);

/** The vault's deleted notes and files that can still be restored, newest first. */
export const listTrash = (db, vaultId) => inTrash(entriesOf(db, vaultId)).orderBy('deletedAt', 'desc').execute();

/** Restores an entry where it was, or beside whatever has taken its place. */
export const restoreFromTrash = async (draft, id) => {
  const entry = await draft.byId(id);
  if (!entry) throw notFound('item in the trash');
  return entry.deletedAt ? draft.revive(entry, await draft.freePath(entry.path)) : entry;
};

/** Erases those of these entries that are in the trash, and were put there before `until` if that is given. */
export const purge = (app, { id: vaultId, ownerId }, ids, until) =>
  app.writer.write({ userId: ownerId, source: 'api' }, vaultId, async (draft) => {
    await draft.load({ ids });
    for (const id of ids) {
      const entry = await draft.byId(id);
      if (isInTrash(entry) && (!until || entry.deletedAt < until)) await draft.erase(entry);
    }
  });

export const emptyOldTrash = (app) =>
  app.jobs.every('empty-trash', DAY_MS / 24, async ({ signal }) => {
    const until = app.timestamp(-LIMITS.trashDays * DAY_MS);
    const expired = inTrash(app.db.selectFrom('entries').innerJoin('vaults', 'vaults.id', 'vaultId'))
      .select(['entries.id', 'vaultId', 'ownerId'])
      .where('entries.deletedAt', '<', until)
      .where('vaults.deletedAt', 'is', null)
      .limit(SWEEP_ENTRIES);
    for (let found; !signal.aborted && (found = await expired.execute()).length > 0; await breathe()) {
      const [{ vaultId, ownerId }] = found;
      const ids = found.filter((entry) => entry.vaultId === vaultId).map(({ id }) => id);
      await purge(app, { id: vaultId, ownerId }, ids, until);
    }
  });
