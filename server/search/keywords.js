import { setImmediate as nextTurn } from 'node:timers/promises';

import { titleOf } from '../../core/markdown/outline.js';
import { hasFilters, parseQuery, passesFilters, rankNotes, searchNotes } from '../../core/search/index.js';
import { readBytes } from '../documents/queries.js';

// Behind a very large import, a query answers from what is indexed so far.
const LONGEST_WAIT_MS = 8000;
// Larger notes are read and quoted one at a time, with other requests served in between.
const SMALL_NOTE_BYTES = 64 * 1024;

/** Keyword search over one vault at a time. The caller has checked access. */
export const createKeywords = (app, files, indexer) => {
  const { db } = app;
  const report = (error) => app.log.error(error.stack);

  const withIndex = (vaultId, use) =>
    indexer.repairing(vaultId, async () => {
      let timer;
      const patience = new Promise((resolve) => (timer = setTimeout(resolve, LONGEST_WAIT_MS)));
      await Promise.race([indexer.catchUp(vaultId), patience]).finally(() => clearTimeout(timer));
      return use(files.get(vaultId));
    });

  const readNotes = async (vaultId, ids) => {
    const entries = await db
      .selectFrom('entries')
      .leftJoin('contents', (join) =>
        join.onRef('entryId', '=', 'id').onRef('contents.etag', '=', 'entries.etag').on('size', '<=', SMALL_NOTE_BYTES),
      )
      .select(['id', 'vaultId', 'path', 'deletedAt', 'outline', 'entries.etag', 'bytes'])
      .where('id', 'in', ids)
      .execute();
    // Narrowed here and not in SQL, where the planner could take the vault's index and read all of it.
    return entries
      .filter((entry) => entry.vaultId === vaultId && !entry.deletedAt)
      .map(({ id, path, outline, etag, bytes }) => ({
        id,
        path,
        title: titleOf(path, JSON.parse(outline) ?? {}),
        body: bytes?.toString(),
        readBody: () => nextTurn().then(async () => (await readBytes(db, id, etag))?.toString()),
      }));
  };

  return {
    /** Results with snippets for what a user typed, as `POST /search` answers. */
    search(vaultId, text, { limit } = {}) {
      const query = parseQuery(text);
      const read = async (ids) => {
        // A phrase may take many rounds of reading, and SQLite's reads never yield by themselves.
        if (query.phrases.length > 0) await nextTurn();
        return readNotes(vaultId, ids);
      };
      return withIndex(vaultId, (index) => searchNotes(query, { index, limit, readNotes: read }));
    },

    /**
     * BM25 scores without reading any note, to combine with another ranking. Phrases are not checked.
     * @param {import('../../core/search/query.js').Query} query
     * @returns {Promise<{ hits: { docId: string, score: number }[], weights: Map<string, number>,
     *   allows: (docId: string) => boolean }>} the rarity of each term, and whether a note passes `tag:` and `path:`
     */
    rank: (vaultId, query, limit) =>
      withIndex(vaultId, async (index) => {
        const { weights, take } = await rankNotes(query, index);
        const allowed =
          hasFilters(query) &&
          new Set(index.notes.filter((note) => note && passesFilters(query, note)).map(({ id }) => id));
        const hits = take(limit).map(({ id, score }) => ({ docId: id, score }));
        return { hits, weights, allows: (docId) => !allowed || allowed.has(docId) };
      }),

    /** How many documents wait to be indexed. Asking starts the work, if a restart had ended it. */
    async pending(vaultId) {
      const { cursor } = await indexer.repairing(vaultId, () => files.get(vaultId));
      const { count } = await db
        .selectFrom('entries')
        .select((eb) => eb.fn.countAll().as('count'))
        .where('vaultId', '=', vaultId)
        .where('seq', '>', (await indexer.isInHistory(vaultId, cursor)) ? cursor.seq : 0)
        .where('kind', '=', 'note')
        .where('deletedAt', 'is', null)
        .executeTakeFirstOrThrow();
      if (Number(count) > 0) indexer.catchUp(vaultId).catch(report);
      return Number(count);
    },

    /** Removes the index files of vaults that are gone, as after an account is erased. */
    async sweep() {
      for (const vaultId of files.vaultIds()) {
        const vault = db.selectFrom('vaults').select('id').where('id', '=', vaultId).where('deletedAt', 'is', null);
        if (!(await vault.executeTakeFirst())) await indexer.catchUp(vaultId);
      }
    },
  };
};
