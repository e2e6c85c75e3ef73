import { randomUUID } from 'node:crypto';

import { VaultError } from '../../core/errors.js';
import { ownedVault } from '../access.js';

const ERASED_PER_TURN = 200;

const announce = (app, { id, ownerId, seq, deletedAt }) =>
  app.notices.publish('vault', { vaultId: id, ownerId, seq, deleted: Boolean(deletedAt) });

const changeVault = (db, id, fields) =>
  db.updateTable('vaults').set(fields).where('id', '=', id).returningAll().executeTakeFirstOrThrow();

export const listVaults = (db, ownerId) =>
  db
    .selectFrom('vaults')
    .selectAll()
    .where('ownerId', '=', ownerId)
    .where('deletedAt', 'is', null)
    .orderBy('createdAt')
    .execute();

/** Creates a vault. A device may choose the id, which makes its retry harmless. */
export const createVault = async (app, ownerId, { id = randomUUID(), name }) => {
  const now = app.timestamp();
  const vault = await app.db.transaction().execute(async (trx) => {
    const created = await trx
      .insertInto('vaults')
      .values({ id, ownerId, name: name.trim(), commitId: app.writer.newCommitId(), createdAt: now, updatedAt: now })
      .onConflict((conflict) => conflict.doNothing())
      .returningAll()
      .executeTakeFirst();
    if (!created) {
      return ownedVault(trx, ownerId, id).catch(() => {
        throw new VaultError(409, 'id_taken', 'That id is in use.');
      });
    }
    await trx.insertInto('commits').values({ vaultId: id, seq: 0, id: created.commitId }).execute();
    return created;
  });
  announce(app, vault);
  return vault;
};

export const renameVault = async (app, id, name) => {
  const vault = await changeVault(app.db, id, { name: name.trim(), updatedAt: app.timestamp() });
  announce(app, vault);
  return vault;
};

/** Closes a vault at once; a job then erases what it held. */
export const deleteVault = async (app, id) => {
  const vault = await app.db.transaction().execute(async (trx) => {
    const closed = await changeVault(trx, id, { name: '', documentCount: 0, deletedAt: app.timestamp() });
    await app.jobs.enqueue(trx, [{ kind: 'erase-vault', key: id, ownerId: closed.ownerId }]);
    return closed;
  });
  announce(app, vault);
};

/**
 * Erases some of a deleted vault's entries, and says whether to go on. The last step replaces the vault's row, which
 * takes along every row of any table that belongs to it.
 */
export const eraseSome = async (db, vaultId) => {
  const some = db.selectFrom('entries').select('id').where('vaultId', '=', vaultId).limit(ERASED_PER_TURN);
  const { numDeletedRows } = await db.deleteFrom('entries').where('id', 'in', some).executeTakeFirst();
  if (numDeletedRows > 0) return true;
  await db.transaction().execute(async (trx) => {
    const tombstone = await trx.deleteFrom('vaults').where('id', '=', vaultId).returningAll().executeTakeFirst();
    if (tombstone) await trx.insertInto('vaults').values(tombstone).execute();
  });
  return false;
};
