import plugin from 'fastify-plugin';

import { pollConnector } from './job.js';

const SYNCS_AT_ONCE = 16;

export default plugin(
  async (app) => app.jobs.handle('connector', (job) => pollConnector(app, job), { concurrency: SYNCS_AT_ONCE }),
  { name: 'connectors', dependencies: ['documents', 'outbound'] },
);
