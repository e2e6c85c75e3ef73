import { LRUCache } from 'lru-cache';

import { summaryOf } from './present.js';
import { entriesOf } from './queries.js';
import { createCatalog } from '../../core/catalog.js';

const CACHED_ENTRIES = 200_000;
const IDLE_MS = 10 * 60_000;
const PAGE = 2000;

/** Links and tags are answered from the same catalog that devices use, kept in memory for the vaults in use. */
export const createCatalogs = (app) => {
  const cache = new LRUCache({ maxSize: CACHED_ENTRIES, ttl: IDLE_MS, ttlAutopurge: true });

  /** The vault's catalog, holding every acknowledged write. */
  return async (vaultId) => {
    await app.outlines.catchUp(vaultId);
    const held = cache.get(vaultId) ?? { catalog: createCatalog(), seq: 0, ids: new Set() };
    for (let more = true; more;) {
      const page = await entriesOf(app.db, vaultId).where('seq', '>', held.seq).orderBy('seq').limit(PAGE).execute();
      more = page.length === PAGE;
      for (const entry of page.filter(({ seq }) => seq > held.seq)) {
        // Written in bulk since the catch-up above; the next call takes it.
        if (entry.outline === null) return held.catalog;
        if (entry.deletedAt) held.catalog.remove(entry.id);
        else held.catalog.put(summaryOf(entry));
        held.ids.add(entry.id);
        held.seq = entry.seq;
      }
    }
    cache.delete(vaultId);
    cache.set(vaultId, held, { size: Math.min(held.ids.size + 1, CACHED_ENTRIES) });
    return held.catalog;
  };
};
