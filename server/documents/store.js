import { LIMITS } from '../../core/limits.js';
import { inChunks } from '../database/chunks.js';
import { inserter, prepared, preparedForMany } from '../database/prepared.js';

const [addEntries, addVersions, addCommits] = ['entries', 'versions', 'commits'].map(inserter);

const addContents = preparedForMany((db, rows) =>
  db
    .insertInto('contents')
    .values(rows)
    .onConflict((conflict) => conflict.doNothing()),
);

const freePaths = preparedForMany((db, ids) => db.updateTable('entries').set({ pathKey: null }).where('id', 'in', ids));

/** Setting a column rewrites its index, changed or not, so the columns that are `kept` are left out. */
const replacer = (...kept) =>
  preparedForMany((db, rows) => {
    const columns = Object.keys(rows[0]).filter((name) => !kept.includes(name));
    const replace = (eb) => Object.fromEntries(columns.map((name) => [name, eb.ref(`excluded.${name}`)]));
    return db
      .insertInto('entries')
      .values(rows)
      .onConflict((conflict) => conflict.column('id').doUpdateSet(replace));
  });
const replaceMoved = replacer('id', 'vaultId');
const replaceInPlace = replacer('id', 'vaultId', 'pathKey');

const dropVersions = prepared((db, docId, last) =>
  db.deleteFrom('versions').where('docId', '=', docId).where('number', '<=', last),
);

const dropUnheld = preparedForMany((db, ids) => {
  const holds = (eb, table, column) =>
    eb.exists(
      eb
        .selectFrom(table)
        .select(column)
        .whereRef(column, '=', 'contents.entryId')
        .whereRef(`${table}.etag`, '=', 'contents.etag'),
    );
  return db
    .deleteFrom('contents')
    .where('entryId', 'in', ids)
    .where((eb) => eb.not(eb.or([holds(eb, 'entries', 'entries.id'), holds(eb, 'versions', 'versions.docId')])));
});

const setHead = prepared((db, id, seq, commitId, documentCount, updatedAt) =>
  db.updateTable('vaults').set({ seq, commitId, documentCount, updatedAt }).where('id', '=', id),
);

const idsOf = (entries) => entries.map(({ id }) => id);

const dropErased = async (trx, entries) => {
  for (const ids of inChunks(idsOf(entries))) {
    await trx.deleteFrom('contents').where('entryId', 'in', ids).execute();
    for (const table of ['versions', 'collaborators', 'liveDocuments', 'shareLinks']) {
      await trx.deleteFrom(table).where('docId', 'in', ids).execute();
    }
  }
};

/** Stores a draft's changes in few statements, and advances the vault's change feed by one for each entry. */
export const store = async ({ trx, vault, now }, { changed, versions, contents, notesAdded }, commitId) => {
  const [added, moved, inPlace] = [[], [], []];
  for (const [entry, before] of changed) {
    entry.seq = vault.seq += 1;
    entry.commitId = commitId;
    entry.textSeq = before?.etag === entry.etag ? before.textSeq : entry.seq;
    (before ? (before.pathKey === entry.pathKey ? inPlace : moved) : added).push(entry);
  }
  Object.assign(vault, { commitId, documentCount: vault.documentCount + notesAdded, updatedAt: now });

  // Paths are let go first, since one entry may take the place of another.
  await freePaths(trx, idsOf(moved));
  await addEntries(trx, added);
  await replaceMoved(trx, moved);
  await replaceInPlace(trx, inPlace);
  await addContents(trx, contents);
  await addVersions(trx, versions);

  const withNewText = new Set(contents.map(({ entryId }) => entryId));
  const rewritten = [...moved, ...inPlace].filter(({ id }) => withNewText.has(id));
  for (const { id, versionNumber } of rewritten) {
    if (versionNumber > LIMITS.versionsPerNote) await dropVersions(trx, id, versionNumber - LIMITS.versionsPerNote);
  }
  await dropUnheld(trx, idsOf(rewritten));
  await dropErased(
    trx,
    [...changed.keys()].filter(({ kind, etag }) => kind !== 'folder' && !etag),
  );
  await addCommits(trx, [{ vaultId: vault.id, seq: vault.seq, id: commitId }]);
  await setHead(trx, vault.id, vault.seq, commitId, vault.documentCount, now);
};
