import plugin from 'fastify-plugin';

import { createBacklog, EMBED_JOB } from './backlog.js';
import { createEmbedder } from './embedder.js';
import { createIndexer } from './indexer.js';
import { createIndexes } from './indexes.js';
import { createRetriever } from './retriever.js';

export default plugin(
  async (app) => {
    const embedder = await createEmbedder(app);
    const backlog = createBacklog(app, embedder.model.id);
    const indexes = createIndexes(app, embedder);

    app.decorate('semantic', { embedder, backlog, indexes, retrieve: createRetriever(app, embedder, indexes) });
    app.jobs.handle(EMBED_JOB, createIndexer(app, embedder, backlog));
    app.addHook('onClose', embedder.close);
  },
  { name: 'semantic', dependencies: ['documents', 'search'] },
);
