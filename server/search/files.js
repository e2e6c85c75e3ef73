import { existsSync, readdirSync } from 'node:fs';
import { join } from 'node:path';

import { LRUCache } from 'lru-cache';

import { openIndexFile, removeIndexFile } from './file.js';

/** Where the indexes are, in the data folder. */
export const INDEX_FOLDER = 'search';
const MAX_OPEN_FILES = 32;
const MAX_HELD_NOTES = 200_000;
const IDLE_MS = 10 * 60_000;
const EXTENSION = '.sqlite';

/** The index files in a folder, of which only the recently used are open. Use an index before the next `await`. */
export const createIndexFiles = (folder) => {
  const open = new LRUCache({
    max: MAX_OPEN_FILES,
    maxSize: MAX_HELD_NOTES,
    sizeCalculation: ({ count }) => Math.min(count + 1, MAX_HELD_NOTES),
    ttl: IDLE_MS,
    ttlAutopurge: true,
    updateAgeOnGet: true,
    dispose: (index) => index.close(),
    memoMethod: (vaultId) => openIndexFile(pathOf(vaultId)),
  });
  const pathOf = (vaultId) => join(folder, vaultId + EXTENSION);

  return {
    pathOf,
    get: (vaultId) => open.memo(vaultId),
    close: (vaultId) => open.delete(vaultId),
    closeAll: () => open.clear(),
    remove(vaultId) {
      open.delete(vaultId);
      removeIndexFile(pathOf(vaultId));
    },
    vaultIds: () =>
      (existsSync(folder) ? readdirSync(folder) : [])
        .filter((name) => name.endsWith(EXTENSION))
        .map((name) => name.slice(0, -EXTENSION.length)),
  };
};
