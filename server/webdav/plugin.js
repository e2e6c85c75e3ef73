import plugin from 'fastify-plugin';

import { trashAside } from './asides.js';
import { createBatches } from './batches.js';

export default plugin(
  async (app) => {
    app.decorate('davBatch', createBatches(app));
    app.jobs.handle('dav-aside', (job) => trashAside(app, job));
  },
  { name: 'webdav' },
);
