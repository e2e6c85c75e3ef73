import { sql, SqliteAdapter } from 'kysely';

import { changeUser } from './users.js';
import { eraseSome } from '../vaults/vaults.js';

/** Ends an account at once: nothing signs in to it or shows its notes any more. A job then erases what it held. */
export const closeAccount = async (app, userId) => {
  const deletedAt = app.timestamp();
  const vaults = await app.db.transaction().execute(async (trx) => {
    // The e-mail and the handle are free again from here on.
    const blank = { email: userId, handle: userId, displayName: '', bio: null, passwordHash: null };
    await changeUser(trx, userId, { ...blank, deletedAt });
    for (const table of ['credentials', 'identities', 'collaborators']) {
      await trx.deleteFrom(table).where('userId', '=', userId).execute();
    }
    await app.jobs.enqueue(trx, [{ kind: 'erase-account', key: userId, ownerId: userId }]);
    return trx
      .updateTable('vaults')
      .set({ name: '', deletedAt })
      .where('ownerId', '=', userId)
      .returningAll()
      .execute();
  });
  app.notices.publish('revoked', { userId });
  for (const { id, seq } of vaults) app.notices.publish('vault', { vaultId: id, ownerId: userId, seq, deleted: true });
};

/**
 * Erases some of a closed account, and says whether to go on. Every table that holds something of a user's refers to
 * the user or to one of their vaults, so deleting the user's row takes the rest along.
 */
export const eraseAccount = async ({ db }, userId) => {
  for (const { id } of await db.selectFrom('vaults').select('id').where('ownerId', '=', userId).execute()) {
    if (await eraseSome(db, id)) return true;
  }
  // What they wrote in other people's notes stays there, without their name.
  await db.updateTable('entries').set({ authorId: null, deviceId: null }).where('authorId', '=', userId).execute();
  await db.updateTable('versions').set({ authorId: null }).where('authorId', '=', userId).execute();
  await db.deleteFrom('users').where('id', '=', userId).execute();
  // SQLite's log still holds the old pages.
  if (db.getExecutor().adapter instanceof SqliteAdapter) await sql`pragma wal_checkpoint(truncate)`.execute(db);
  return false;
};
