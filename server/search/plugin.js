import { join } from 'node:path';

import plugin from 'fastify-plugin';

import { createIndexFiles, INDEX_FOLDER } from './files.js';
import { createIndexer } from './indexer.js';
import { createKeywords } from './keywords.js';

// Indexing waits for a pause in the writes, so that it never slows an import. A query does not wait for that.
const QUIET_MS = 500;
// Someone who is typing saves again within a second or two.
const TYPING_QUIET_MS = 3000;
const SWEEP_MS = 60 * 60_000;

/** Each server process indexes for itself, so this follows notices and not the job table, which only one would run. */
export default plugin(
  async (app) => {
    const files = createIndexFiles(join(app.settings.dataFolder, INDEX_FOLDER));
    const indexer = createIndexer(app, files);
    const keywords = createKeywords(app, files, indexer);
    app.decorate('keywords', keywords);

    const report = (error) => app.log.error(error.stack);
    const timers = new Map();
    const follow = (vaultId) => {
      timers.delete(vaultId);
      indexer.catchUp(vaultId).catch(report);
    };
    const unsubscribe = app.notices.subscribe('vault', ({ vaultId, deleted, written }) => {
      clearTimeout(timers.get(vaultId));
      if (deleted) follow(vaultId);
      else timers.set(vaultId, setTimeout(follow, written === 1 ? TYPING_QUIET_MS : QUIET_MS, vaultId).unref());
    });
    const sweeper = setInterval(() => keywords.sweep().catch(report), SWEEP_MS).unref();

    app.addHook('onReady', keywords.sweep);
    app.addHook('onClose', async () => {
      unsubscribe();
      clearInterval(sweeper);
      timers.forEach(clearTimeout);
      await indexer.close();
      files.closeAll();
    });
  },
  { name: 'search', dependencies: ['documents'] },
);
