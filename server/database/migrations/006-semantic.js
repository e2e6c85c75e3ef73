import { partOf, required, zero } from '../columns.js';

export const up = async (db, { bytes }) => {
  // The vaults that are embedded. `revision` grows with each note stored, so that a process can read only what is new.
  await db.schema
    .createTable('embeddedVaults')
    .addColumn('vaultId', 'text', (column) => partOf('vaults')(column).primaryKey())
    .addColumn('model', 'text', required)
    .addColumn('revision', 'bigint', zero)
    .execute();

  // The text (`etag`) that a note's embeddings are of. `seq` is the entry's once all of them are stored.
  await db.schema
    .createTable('embeddedNotes')
    .addColumn('docId', 'text', (column) => partOf('entries')(column).primaryKey())
    .addColumn('vaultId', 'text', partOf('vaults'))
    .addColumn('model', 'text', required)
    .addColumn('revision', 'bigint', required)
    .addColumn('etag', 'text')
    .addColumn('seq', 'bigint', required)
    .addColumn('failure', 'text')
    .execute();
  await db.schema.createIndex('embeddedNotes_feed').on('embeddedNotes').columns(['vaultId', 'revision']).execute();

  // One row per chunk. `windows` is a JSON list of ranges in `text`, and `vector` holds one vector for each.
  await db.schema
    .createTable('embeddings')
    .addColumn('docId', 'text', partOf('entries'))
    .addColumn('chunkIndex', 'integer', required)
    .addColumn('hash', 'text', required)
    .addColumn('start', 'integer', required)
    .addColumn('windows', 'text', required)
    .addColumn('vector', bytes, required)
    .addColumn('text', bytes, required)
    .addPrimaryKeyConstraint('embeddings_key', ['docId', 'chunkIndex'])
    .execute();
};
