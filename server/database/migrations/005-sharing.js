import { partOf, primary, required, zero } from '../columns.js';

const ofLiveDocument = (column) => column.notNull().references('liveDocuments.docId').onDelete('cascade');

export const up = async (db, { bytes }) => {
  // The head of a shared note's update log. The note's stored body holds the updates up to `bodySeq`.
  await db.schema
    .createTable('liveDocuments')
    .addColumn('docId', 'text', (column) => primary(partOf('entries')(column)))
    .addColumn('vaultId', 'text', partOf('vaults'))
    .addColumn('epoch', 'text', required)
    .addColumn('seq', 'bigint', required)
    .addColumn('branch', 'text', required)
    .addColumn('bodySeq', 'bigint', required)
    .execute();
  await db.schema.createIndex('liveDocuments_vault').on('liveDocuments').column('vaultId').execute();

  await db.schema
    .createTable('crdtUpdates')
    .addColumn('docId', 'text', ofLiveDocument)
    .addColumn('seq', 'bigint', required)
    .addColumn('kind', 'text', required)
    .addColumn('clientId', 'text', required)
    // What a collaborator typed stays in the owner's note when their account goes.
    .addColumn('authorId', 'text', (column) => column.references('users.id').onDelete('set null'))
    .addColumn('createdAt', 'text', required)
    .addColumn('update', bytes, required)
    .addPrimaryKeyConstraint('crdtUpdates_key', ['docId', 'seq'])
    .execute();

  // A random name for the log from `seq` on. After a restore from backup the same numbers get other names.
  await db.schema
    .createTable('crdtBranches')
    .addColumn('docId', 'text', ofLiveDocument)
    .addColumn('seq', 'bigint', required)
    .addColumn('id', 'text', required)
    .addPrimaryKeyConstraint('crdtBranches_key', ['docId', 'seq'])
    .execute();

  await db.schema
    .createTable('ownerEmbeds')
    .addColumn('docId', 'text', ofLiveDocument)
    .addColumn('targetHash', 'text', required)
    .addPrimaryKeyConstraint('ownerEmbeds_key', ['docId', 'targetHash'])
    .execute();

  await db.schema
    .createTable('shareLinks')
    .addColumn('id', 'text', primary)
    .addColumn('docId', 'text', partOf('entries'))
    .addColumn('token', 'text', (column) => column.notNull().unique())
    .addColumn('passwordHash', 'text')
    .addColumn('expiresAt', 'text')
    .addColumn('maxViews', 'integer')
    .addColumn('views', 'integer', zero)
    .addColumn('revoked', 'integer', zero)
    // JSON: the times of the latest wrong passwords.
    .addColumn('failures', 'text', required)
    .addColumn('lockedUntil', 'text')
    // Signs the addresses of the images in an opened page.
    .addColumn('signingKey', 'text', required)
    .addColumn('createdAt', 'text', required)
    .execute();
  await db.schema.createIndex('shareLinks_document').on('shareLinks').column('docId').execute();

  await db.schema.createIndex('entries_published').on('entries').column('vaultId').where('published', '=', 1).execute();
};
