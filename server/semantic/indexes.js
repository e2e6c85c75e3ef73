import { setImmediate } from 'node:timers/promises';

import { LRUCache } from 'lru-cache';

import { createVectorIndex } from './vectorIndex.js';

const CACHED_BYTES = 160 * 1024 * 1024;
const IDLE_MS = 30 * 60_000;
const PAGE_NOTES = 100;

/** The vectors of the vaults in use. The database holds the truth, and each copy catches up with it before a query. */
export const createIndexes = (app, embedder, cachedBytes = CACHED_BYTES) => {
  const cache = new LRUCache({ maxSize: cachedBytes, ttl: IDLE_MS, ttlAutopurge: true });
  const reading = new Map();

  const readPage = async (vaultId, held) => {
    const page = app.db
      .selectFrom('embeddedNotes')
      .select(['docId', 'model', 'revision'])
      .where('vaultId', '=', vaultId)
      .where('revision', '>', held.revision)
      .orderBy('revision')
      .limit(PAGE_NOTES);
    // One statement, so that a note's revision and vectors are of the same moment.
    const rows = await app.db
      .selectFrom(page.as('notes'))
      .leftJoin('embeddings', (join) =>
        join.onRef('embeddings.docId', '=', 'notes.docId').on('notes.model', '=', embedder.model.id),
      )
      .select(['notes.docId', 'revision', 'chunkIndex', 'vector'])
      .execute();

    const notes = new Map();
    for (const row of rows) {
      if (!notes.has(row.docId)) notes.set(row.docId, { revision: row.revision, chunks: [] });
      if (row.vector) notes.get(row.docId).chunks.push(row);
      held.revision = Math.max(held.revision, row.revision);
    }
    for (const [docId, { revision, chunks }] of notes) held.index.put(docId, revision, chunks);
    return notes.size === PAGE_NOTES;
  };

  /** Sized beforehand, since growing in steps would leave several times as much garbage. */
  const open = async (vaultId) => {
    const { width } = await embedder.load();
    const { bytes } = await app.db
      .selectFrom('embeddedNotes')
      .innerJoin('embeddings', 'embeddings.docId', 'embeddedNotes.docId')
      .select((eb) => eb.fn.sum(eb.fn('length', ['vector'])).as('bytes'))
      .where('vaultId', '=', vaultId)
      .where('model', '=', embedder.model.id)
      .executeTakeFirst();
    const index = createVectorIndex(width);
    index.makeRoom(Number(bytes) / width);
    return { index, revision: 0 };
  };

  const catchUp = async (vaultId) => {
    const held = cache.get(vaultId) ?? (await open(vaultId));
    while (await readPage(vaultId, held)) await setImmediate();
    // Deleted first, since the cache would keep the size that it knew. A vault past the whole budget is held alone.
    cache.delete(vaultId);
    cache.set(vaultId, held, { size: Math.min(Math.ceil(held.index.bytes()) + 1, cachedBytes) });
    return held.index;
  };

  app.notices.subscribe('vault', ({ vaultId, deleted }) => deleted && cache.delete(vaultId));

  return {
    /** The vault's index, with every vector of the current model that was stored before the call. */
    of(vaultId) {
      const read = () => catchUp(vaultId);
      const turn = (reading.get(vaultId)?.then(read, read) ?? read()).finally(() => {
        if (reading.get(vaultId) === turn) reading.delete(vaultId);
      });
      reading.set(vaultId, turn);
      return turn;
    },
  };
};
