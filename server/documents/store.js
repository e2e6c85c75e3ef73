import { LIMITS } from '../../core/limits.js';
import { inChunks } from '../database/chunks.js';

const insert = async (trx, table, rows, onConflict) => {
  for (const chunk of inChunks(rows)) {
    const query = trx.insertInto(table).values(chunk);
    await (onConflict ? query.onConflict(onConflict) : query).execute();
  }
};

const storeEntries = async (trx, changed) => {
  const entries = [...changed.keys()];
  // Paths are let go first, since one entry may take the place of another.
  const moved = entries.filter((entry) => changed.get(entry) && changed.get(entry).pathKey !== entry.pathKey);
  for (const chunk of inChunks(moved.map(({ id }) => id))) {
    await trx.updateTable('entries').set({ pathKey: null }).where('id', 'in', chunk).execute();
  }
  await insert(
    trx,
    'entries',
    entries.filter((entry) => !changed.get(entry)),
  );
  const columns = Object.keys(entries[0]).filter((name) => name !== 'id' && name !== 'vaultId');
  const replace = (eb) => Object.fromEntries(columns.map((name) => [name, eb.ref(`excluded.${name}`)]));
  await insert(
    trx,
    'entries',
    entries.filter((entry) => changed.get(entry)),
    (conflict) => conflict.column('id').doUpdateSet(replace),
  );
};

const dropUnheld = async (trx, entries) => {
  for (const { id, versionNumber } of entries) {
    const oldest = versionNumber - LIMITS.versionsPerNote;
    if (oldest > 0) await trx.deleteFrom('versions').where('docId', '=', id).where('number', '<=', oldest).execute();
  }
  const holds = (eb, table, column) =>
    eb.exists(
      eb
        .selectFrom(table)
        .select(column)
        .whereRef(column, '=', 'contents.entryId')
        .whereRef(`${table}.etag`, '=', 'contents.etag'),
    );
  for (const chunk of inChunks(entries.map(({ id }) => id))) {
    await trx
      .deleteFrom('contents')
      .where('entryId', 'in', chunk)
      .where((eb) => eb.not(eb.or([holds(eb, 'entries', 'entries.id'), holds(eb, 'versions', 'versions.docId')])))
      .execute();
  }
};

const dropErased = async (trx, entries) => {
  for (const ids of inChunks(entries.map(({ id }) => id))) {
    await trx.deleteFrom('contents').where('entryId', 'in', ids).execute();
    for (const table of ['versions', 'collaborators', 'liveDocuments', 'shareLinks']) {
      await trx.deleteFrom(table).where('docId', 'in', ids).execute();
    }
  }
};

/** Stores a draft's changes in few statements, and advances the vault's change feed by one for each entry. */
export const store = async ({ trx, vault, now }, { changed, versions, contents, notesAdded }, commitId) => {
  for (const [entry, before] of changed) {
    const seq = (vault.seq += 1);
    Object.assign(entry, { seq, commitId, textSeq: before?.etag === entry.etag ? before.textSeq : seq });
  }
  const head = { seq: vault.seq, commitId, documentCount: vault.documentCount + notesAdded, updatedAt: now };
  Object.assign(vault, head);

  await storeEntries(trx, changed);
  await insert(trx, 'contents', contents, (conflict) => conflict.doNothing());
  await insert(trx, 'versions', versions);
  const rewritten = new Set(contents.map(({ entryId }) => entryId));
  await dropUnheld(
    trx,
    [...changed.keys()].filter((entry) => changed.get(entry) && rewritten.has(entry.id)),
  );
  await dropErased(
    trx,
    [...changed.keys()].filter((entry) => entry.kind !== 'folder' && !entry.etag),
  );
  await trx.insertInto('commits').values({ vaultId: vault.id, seq: vault.seq, id: commitId }).execute();
  await trx.updateTable('vaults').set(head).where('id', '=', vault.id).execute();
};
