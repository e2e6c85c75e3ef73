import { randomUUID } from 'node:crypto';

import { inChunks } from '../database/chunks.js';
import { lockVault } from '../documents/queries.js';
import { notFound } from '../errors.js';

const PAGE = 50;
const ERASED = {
  kind: 'erased',
  content: JSON.stringify('This answer came from a note that was deleted for good.'),
  sources: '[]',
};

const messageOf = (row) => {
  const sources = JSON.parse(row.sources);
  return {
    ...row,
    role: row.kind === 'question' ? 'user' : 'assistant',
    content: JSON.parse(row.content),
    sources,
    sourceDocIds: [...new Set(sources.map(({ docId }) => docId))],
  };
};

const threadOf = (db, vaultId) => db.selectFrom('chatMessages').where('vaultId', '=', vaultId);

/** The vault's last messages, or those before the one with the id `before`, oldest first. */
export const readThread = async (db, vaultId, before) => {
  const rows = await threadOf(db, vaultId)
    .selectAll()
    .$if(Boolean(before), (query) =>
      query.where('number', '<', threadOf(db, vaultId).select('number').where('id', '=', before)),
    )
    .orderBy('number', 'desc')
    .limit(PAGE + 1)
    .execute();
  return { messages: rows.slice(0, PAGE).reverse().map(messageOf), more: rows.length > PAGE };
};

/** Adds messages of `{ kind, content, sources }` next to each other, whatever else is being asked. */
export const appendToThread = (app, vaultId, messages) =>
  app.db.transaction().execute(async (trx) => {
    const vault = await lockVault(trx, vaultId);
    if (!vault || vault.deletedAt) throw notFound('vault');
    const { last } = await threadOf(trx, vaultId)
      .select((eb) => eb.fn.max('number').as('last'))
      .executeTakeFirst();
    const rows = messages.map(({ kind, content, sources = [] }, at) => ({
      id: randomUUID(),
      vaultId,
      number: (last ?? 0) + at + 1,
      kind,
      content: JSON.stringify(content),
      sources: JSON.stringify(sources),
      createdAt: app.timestamp(),
    }));
    await trx.insertInto('chatMessages').values(rows).execute();
    return rows.map(messageOf);
  });

export const clearThread = (db, vaultId) => db.deleteFrom('chatMessages').where('vaultId', '=', vaultId).execute();

/** Follows a write. An answer repeats its notes' words, so it is erased when one of them is. */
export const eraseAnswers = async ({ trx, vault }, changes) => {
  const gone = new Set(
    changes.filter(({ entry }) => entry.kind === 'note' && !entry.etag).map(({ entry }) => entry.id),
  );
  if (gone.size === 0) return;
  const answers = await threadOf(trx, vault.id).select(['id', 'sources']).where('sources', '!=', '[]').execute();
  const citing = answers.filter(({ sources }) => JSON.parse(sources).some(({ docId }) => gone.has(docId)));
  for (const ids of inChunks(citing.map(({ id }) => id))) {
    await trx.updateTable('chatMessages').set(ERASED).where('id', 'in', ids).execute();
  }
};
