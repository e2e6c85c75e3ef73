import { partOf, primary, required, zero } from '../columns.js';

export const up = async (db) => {
  await db.schema
    .createTable('webhooks')
    .addColumn('id', 'text', primary)
    .addColumn('ownerId', 'text', partOf('users'))
    .addColumn('url', 'text', required)
    .addColumn('events', 'text', required)
    .addColumn('sealedSecret', 'text', required)
    .addColumn('active', 'integer', required)
    .addColumn('failures', 'integer', zero)
    .addColumn('createdAt', 'text', required)
    .execute();
  await db.schema.createIndex('webhooks_owner').on('webhooks').column('ownerId').execute();

  // Ids in these two tables sort by time.
  const ofEvents = (table) =>
    db.schema
      .createTable(table)
      .addColumn('id', 'text', primary)
      .addColumn('webhookId', 'text', partOf('webhooks'))
      .addColumn('vaultId', 'text', partOf('vaults'))
      .addColumn('event', 'text', required)
      .addColumn('documentId', 'text', required)
      .addColumn('path', 'text', required)
      .addColumn('attempt', 'integer', required);

  await ofEvents('webhookQueue')
    .addColumn('occurredAt', 'text', required)
    .addColumn('dueAt', 'text', required)
    .execute();
  await db.schema.createIndex('webhookQueue_due').on('webhookQueue').columns(['webhookId', 'dueAt', 'id']).execute();

  await ofEvents('webhookDeliveries')
    .addColumn('statusCode', 'integer')
    .addColumn('error', 'text')
    .addColumn('createdAt', 'text', required)
    .execute();
  await db.schema.createIndex('webhookDeliveries_log').on('webhookDeliveries').columns(['webhookId', 'id']).execute();
};
