import { foldName } from '../../core/paths.js';
import { prepared } from '../database/prepared.js';

export const entriesOf = (db, vaultId) =>
  db.selectFrom('entries').selectAll('entries').where('entries.vaultId', '=', vaultId);

/** Whether an entry is a deleted note or file that can still be restored. */
export const isInTrash = (entry) => Boolean(entry?.deletedAt && entry.etag);

export const liveEntries = (db, vaultId) => entriesOf(db, vaultId).where('pathKey', 'is not', null);

/** Narrows a query of entries to what a folder holds, at any depth. `0` is the character after `/`. */
export const inside = (query, folder) =>
  folder ? query.where('pathKey', '>', `${foldName(folder)}/`).where('pathKey', '<', `${foldName(folder)}0`) : query;

/** Adds each entry's current `bytes`. */
export const withBytes = (query) =>
  query
    .leftJoin('contents', (join) =>
      join.onRef('contents.entryId', '=', 'entries.id').onRef('contents.etag', '=', 'entries.etag'),
    )
    .select('contents.bytes');

const entryWithBytes = prepared((db, id) =>
  withBytes(db.selectFrom('entries').selectAll('entries')).where('entries.id', '=', id),
);

/** An entry with its `bytes`, live or not. */
export const readEntry = async (db, id) => (await entryWithBytes(db, id))[0];

/** The bytes of an entry's current text, or of one of its versions. */
export const readBytes = async (db, entryId, etag) => {
  const query = db.selectFrom('contents').select('bytes').where('entryId', '=', entryId).where('etag', '=', etag);
  return (await query.executeTakeFirst())?.bytes;
};

/** Takes the vault's row lock, which orders all writes to it, and gives the row. */
export const lockVault = (trx, vaultId) => lockRow(trx, 'vaults', vaultId);

const locks = {};

export const lockRow = async (trx, table, id) => {
  locks[table] ??= prepared((db, key) =>
    db
      .updateTable(table)
      .set((eb) => ({ createdAt: eb.ref('createdAt') }))
      .where('id', '=', key)
      .returningAll(),
  );
  return (await locks[table](trx, id))[0];
};
