import plugin from 'fastify-plugin';

import { deliverSome } from './deliver.js';
import { queueEvents } from './events.js';

// Each webhook is a job of its own, which mostly waits. Many run at once, so that slow receivers hold up no others.
const RECEIVERS_AT_ONCE = 200;

export default plugin(
  async (app) => {
    app.writer.follow((draft, changes) => queueEvents(app, draft, changes));
    app.jobs.handle('webhook', (job) => deliverSome(app, job), { concurrency: RECEIVERS_AT_ONCE });
  },
  { name: 'webhooks', dependencies: ['documents', 'outbound'] },
);
