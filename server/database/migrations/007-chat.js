import { partOf, primary, required } from '../columns.js';

export const up = async (db) => {
  // `content` and `sources` are JSON, which can hold any character on either database.
  await db.schema
    .createTable('chatMessages')
    .addColumn('id', 'text', primary)
    .addColumn('vaultId', 'text', partOf('vaults'))
    .addColumn('number', 'integer', required)
    .addColumn('kind', 'text', required)
    .addColumn('content', 'text', required)
    .addColumn('sources', 'text', required)
    .addColumn('createdAt', 'text', required)
    .execute();
  await db.schema
    .createIndex('chatMessages_thread')
    .on('chatMessages')
    .columns(['vaultId', 'number'])
    .unique()
    .execute();

  // The day that is being counted, which ends at `resetsAt` whatever zone the user moves to.
  await db.schema
    .createTable('aiUsage')
    .addColumn('userId', 'text', (column) => partOf('users')(column).primaryKey())
    .addColumn('date', 'text', required)
    .addColumn('count', 'integer', required)
    .addColumn('resetsAt', 'text', required)
    .execute();
};
