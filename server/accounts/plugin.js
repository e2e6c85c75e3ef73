import plugin from 'fastify-plugin';

import { createCredentials } from './credentials.js';
import { eraseAccount } from './erasure.js';

export default plugin(
  async (app) => {
    app.decorate('credentials', createCredentials(app));
    // Loaded only when configured, since most servers have no provider.
    app.decorate('provider', app.settings.providerIssuer ? (await import('./provider.js')).createProvider(app) : null);
    app.jobs.handle('erase-account', async ({ key }) => (await eraseAccount(app, key)) && { againInMs: 0 });
    // An operator's command runs in a process of its own, and on SQLite only a job reaches the server from there.
    app.jobs.handle('announce', ({ ownerId, payload }) => app.notices.publish(payload.topic, { userId: ownerId }));
  },
  { name: 'accounts' },
);
