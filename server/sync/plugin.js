import plugin from 'fastify-plugin';

import { cursorOf } from './cursors.js';
import { createNudges } from './nudges.js';
import { prepared } from '../database/prepared.js';

const DAY_MS = 24 * 60 * 60_000;
// A later retry is still harmless in most cases, since equal text is no conflict.
const RECEIPT_MS = 60 * DAY_MS;

const vaultsOf = prepared((db, userId) =>
  db.selectFrom('vaults').selectAll().where('ownerId', '=', userId).orderBy('createdAt'),
);

export default plugin(
  async (app) => {
    const sharedSources = [];

    app.decorate('sync', {
      listen: createNudges(app),

      /** Adds `source(userId)`, which gives the documents that others share with this user, to the heads. */
      addShared: (source) => sharedSources.push(source),

      /** Tells the user's open devices to fetch the heads again. */
      nudgeUser: (userId) => app.notices.publish('heads', { userId }),

      async headsOf({ id: userId, plan }) {
        const vaults = await vaultsOf(app.db, userId);
        return {
          vaults: vaults.filter(({ deletedAt }) => !deletedAt).map((vault) => ({ ...vault, cursor: cursorOf(vault) })),
          deleted: vaults.filter(({ deletedAt }) => deletedAt).map(({ id }) => id),
          shared: (await Promise.all(sharedSources.map((source) => source(userId)))).flat(),
          plan,
        };
      },
    });

    app.jobs.every('sweep-receipts', DAY_MS, () =>
      app.db.deleteFrom('receipts').where('createdAt', '<', app.timestamp(-RECEIPT_MS)).execute(),
    );
  },
  { name: 'sync', dependencies: ['documents'] },
);
