import { partOf, primary, required } from '../columns.js';

export const up = async (db) => {
  await db.schema
    .createTable('users')
    .addColumn('id', 'text', primary)
    .addColumn('email', 'text', (column) => column.notNull().unique())
    .addColumn('passwordHash', 'text')
    .addColumn('displayName', 'text', required)
    .addColumn('bio', 'text')
    .addColumn('handle', 'text', (column) => column.notNull().unique())
    .addColumn('plan', 'text', required)
    .addColumn('timeZone', 'text', required)
    .addColumn('createdAt', 'text', required)
    .addColumn('deletedAt', 'text')
    .execute();

  // Sessions, their access tokens, API tokens and app passwords.
  await db.schema
    .createTable('credentials')
    .addColumn('id', 'text', primary)
    .addColumn('userId', 'text', partOf('users'))
    .addColumn('kind', 'text', required)
    .addColumn('hash', 'text', (column) => column.notNull().unique())
    .addColumn('sessionId', 'text', (column) => column.references('credentials.id').onDelete('cascade'))
    .addColumn('label', 'text')
    .addColumn('createdAt', 'text', required)
    .addColumn('expiresAt', 'text')
    .addColumn('lastUsedAt', 'text')
    .execute();
  await db.schema.createIndex('credentials_user').on('credentials').column('userId').execute();
  await db.schema.createIndex('credentials_session').on('credentials').column('sessionId').execute();

  await db.schema
    .createTable('identities')
    .addColumn('issuer', 'text', required)
    .addColumn('subject', 'text', required)
    .addColumn('userId', 'text', partOf('users'))
    .addPrimaryKeyConstraint('identities_key', ['issuer', 'subject'])
    .execute();

  await db.schema
    .createTable('invites')
    .addColumn('hash', 'text', primary)
    .addColumn('expiresAt', 'text', required)
    .execute();

  await db.schema
    .createTable('attempts')
    .addColumn('key', 'text', primary)
    .addColumn('count', 'integer', required)
    .addColumn('resetAt', 'text', required)
    .execute();
};
