import plugin from 'fastify-plugin';

import { eraseSome } from './vaults.js';

export default plugin(
  async (app) => app.jobs.handle('erase-vault', async ({ key }) => (await eraseSome(app.db, key)) && { againInMs: 0 }),
  { name: 'vaults' },
);
