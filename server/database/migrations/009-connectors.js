import { ofDraftEntry, partOf, primary, required, zero } from '../columns.js';

export const up = async (db) => {
  await db.schema
    .createTable('connectors')
    .addColumn('id', 'text', primary)
    .addColumn('vaultId', 'text', partOf('vaults'))
    .addColumn('provider', 'text', required)
    .addColumn('address', 'text', required)
    .addColumn('sealedCredentials', 'text', required)
    .addColumn('hostKey', 'text')
    .addColumn('remoteFolderId', 'text', required)
    .addColumn('status', 'text', required)
    .addColumn('lastSyncAt', 'text')
    .addColumn('lastError', 'text')
    .addColumn('pendingDeletions', 'integer', zero)
    // The user's answer about the pending deletions, until a sync has acted on it.
    .addColumn('deletions', 'text')
    // Grows each time a sync is asked for, so that a run which began earlier does not report for it.
    .addColumn('requests', 'integer', zero)
    .addColumn('createdAt', 'text', required)
    .execute();
  await db.schema.createIndex('connectors_vault').on('connectors').column('vaultId').execute();

  // Which note each file of the drive is, and how both stood when they last agreed.
  await db.schema
    .createTable('connectorPairs')
    .addColumn('connectorId', 'text', partOf('connectors'))
    .addColumn('entryId', 'text', required)
    .addColumn('remotePath', 'text', required)
    .addColumn('path', 'text', required)
    .addColumn('etag', 'text', required)
    // What the drive's listing said of that text, or null when the file has to be read to know.
    .addColumn('revision', 'text')
    .addPrimaryKeyConstraint('connectorPairs_key', ['connectorId', 'entryId'])
    .$call(ofDraftEntry('connectorPairs_of_entry'))
    .execute();
  await db.schema.createIndex('connectorPairs_entry').on('connectorPairs').column('entryId').execute();
};
