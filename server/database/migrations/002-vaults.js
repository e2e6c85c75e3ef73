import { partOf, primary, required, zero } from '../columns.js';

export const up = async (db, { bytes, key }) => {
  // A deleted vault's row stays, emptied, so that devices are told of the deletion.
  await db.schema
    .createTable('vaults')
    .addColumn('id', 'text', primary)
    .addColumn('ownerId', 'text', partOf('users'))
    .addColumn('name', 'text', required)
    .addColumn('seq', 'bigint', zero)
    .addColumn('commitId', 'text', required)
    .addColumn('documentCount', 'integer', zero)
    .addColumn('createdAt', 'text', required)
    .addColumn('updatedAt', 'text', required)
    .addColumn('deletedAt', 'text')
    .execute();
  await db.schema.createIndex('vaults_owner').on('vaults').column('ownerId').execute();

  // One row per write, holding the last counter value that it used. A vault starts with one at 0.
  await db.schema
    .createTable('commits')
    .addColumn('vaultId', 'text', partOf('vaults'))
    .addColumn('seq', 'bigint', required)
    .addColumn('id', 'text', required)
    .addPrimaryKeyConstraint('commits_key', ['vaultId', 'seq'])
    .execute();

  // Notes, folders and other files. A deleted one has no pathKey, and once it leaves the trash no etag either.
  await db.schema
    .createTable('entries')
    .addColumn('id', 'text', primary)
    .addColumn('vaultId', 'text', partOf('vaults'))
    .addColumn('kind', 'text', required)
    .addColumn('path', 'text', required)
    .addColumn('pathKey', key)
    .addColumn('etag', 'text')
    .addColumn('size', 'integer', required)
    .addColumn('seq', 'bigint', required)
    .addColumn('commitId', 'text', required)
    // The counter at which its bytes last changed.
    .addColumn('textSeq', 'bigint', required)
    .addColumn('published', 'integer', zero)
    .addColumn('crdtEpoch', 'text')
    .addColumn('createdAt', 'text', required)
    // Shown to users, and may come from an import or a client. `writtenAt` is always the server's own clock.
    .addColumn('updatedAt', 'text', required)
    .addColumn('deletedAt', 'text')
    .addColumn('writtenAt', 'text', required)
    .addColumn('authorId', 'text')
    .addColumn('deviceId', 'text')
    .addColumn('source', 'text', required)
    .addColumn('versionNumber', 'integer', zero)
    .addColumn('versionedAt', 'text')
    .addColumn('versionedEtag', 'text')
    // JSON from `outlineNote`, or null until a bulk write has been parsed.
    .addColumn('outline', 'text')
    .execute();
  const index = (name, ...columns) => db.schema.createIndex(name).on('entries').columns(columns);
  await index('entries_path', 'vaultId', 'pathKey').unique().execute();
  await index('entries_feed', 'vaultId', 'seq').execute();
  await index('entries_unparsed', 'vaultId', 'seq').where('outline', 'is', null).execute();
  await index('entries_trash', 'deletedAt').where('deletedAt', 'is not', null).execute();

  // A text is stored once, for the note and its versions alike.
  await db.schema
    .createTable('contents')
    .addColumn('entryId', 'text', partOf('entries'))
    .addColumn('etag', 'text', required)
    .addColumn('bytes', bytes, required)
    .addPrimaryKeyConstraint('contents_key', ['entryId', 'etag'])
    .execute();

  await db.schema
    .createTable('versions')
    .addColumn('docId', 'text', partOf('entries'))
    .addColumn('number', 'integer', required)
    .addColumn('id', 'text', required)
    .addColumn('etag', 'text', required)
    .addColumn('size', 'integer', required)
    .addColumn('authorId', 'text')
    .addColumn('source', 'text', required)
    .addColumn('createdAt', 'text', required)
    .addPrimaryKeyConstraint('versions_key', ['docId', 'number'])
    .execute();

  await db.schema
    .createTable('collaborators')
    .addColumn('docId', 'text', partOf('entries'))
    .addColumn('userId', 'text', partOf('users'))
    .addColumn('role', 'text', required)
    .addPrimaryKeyConstraint('collaborators_key', ['docId', 'userId'])
    .execute();
  await db.schema.createIndex('collaborators_user').on('collaborators').column('userId').execute();
};
