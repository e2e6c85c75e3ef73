import plugin from 'fastify-plugin';

import { createCredentials } from './credentials.js';

export default plugin(async (app) => app.decorate('credentials', createCredentials(app)), { name: 'accounts' });
