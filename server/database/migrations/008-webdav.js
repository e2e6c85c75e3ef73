import { ofDraftEntry, partOf, primary, required } from '../columns.js';

export const up = async (db) => {
  // A lock is on a path, whatever comes to be there. The top of the vault is the empty path.
  await db.schema
    .createTable('davLocks')
    .addColumn('token', 'text', primary)
    .addColumn('vaultId', 'text', partOf('vaults'))
    .addColumn('path', 'text', required)
    .addColumn('pathKey', 'text', required)
    .addColumn('scope', 'text', required)
    .addColumn('depth', 'text', required)
    .addColumn('owner', 'text', required)
    .addColumn('expiresAt', 'text', required)
    .execute();
  await db.schema.createIndex('davLocks_vault').on('davLocks').column('vaultId').execute();

  // The properties that clients set, as JSON. `id` is the entry's, or the vault's for its top, which has no entry.
  await db.schema
    .createTable('davProperties')
    .addColumn('id', 'text', primary)
    .addColumn('vaultId', 'text', partOf('vaults'))
    .addColumn('entryId', 'text')
    .addColumn('properties', 'text', required)
    .$call(ofDraftEntry('davProperties_of_entry'))
    .execute();
  await db.schema.createIndex('davProperties_entry').on('davProperties').column('entryId').execute();

  // Notes that an editor has renamed to a backup file, and is expected to write again.
  await db.schema
    .createTable('davAsides')
    .addColumn('entryId', 'text', (column) => partOf('entries')(column).primaryKey())
    .addColumn('vaultId', 'text', partOf('vaults'))
    .addColumn('etag', 'text', required)
    .addColumn('path', 'text', required)
    // The note's own id when its backup name is a note's name too.
    .addColumn('backupId', 'text', required)
    .execute();
  await db.schema.createIndex('davAsides_vault').on('davAsides').column('vaultId').execute();
};
