import { partOf, required } from '../columns.js';

export const up = async (db) => {
  // What came of each replayed change, so that a retry gets the first result.
  await db.schema
    .createTable('receipts')
    .addColumn('vaultId', 'text', partOf('vaults'))
    .addColumn('id', 'text', required)
    .addColumn('digest', 'text', required)
    .addColumn('result', 'text', required)
    .addColumn('createdAt', 'text', required)
    .addPrimaryKeyConstraint('receipts_key', ['vaultId', 'id'])
    .execute();
};
