import { required, zero } from '../columns.js';

export const up = async (db) => {
  await db.schema
    .createTable('jobs')
    .addColumn('kind', 'text', required)
    .addColumn('key', 'text', required)
    .addColumn('ownerId', 'text', (column) => column.references('users.id').onDelete('cascade'))
    .addColumn('payload', 'text', required)
    .addColumn('runAt', 'text', required)
    .addColumn('attempts', 'integer', zero)
    // Grows each time the job is queued again, so that a run which began earlier does not finish it.
    .addColumn('generation', 'integer', zero)
    .addColumn('leasedUntil', 'text', (column) => column.notNull().defaultTo(''))
    .addPrimaryKeyConstraint('jobs_key', ['kind', 'key'])
    .execute();
  await db.schema.createIndex('jobs_due').on('jobs').columns(['kind', 'runAt']).execute();
};
