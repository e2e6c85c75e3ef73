import plugin from 'fastify-plugin';

import { followBodies, queueBody } from './body.js';
import { barMovedFiles } from './embeds.js';
import { createRooms } from './rooms.js';

export default plugin(
  async (app) => {
    app.decorate(
      'rooms',
      createRooms(app, (trx, head) => queueBody(app, trx, head)),
    );
    followBodies(app, app.rooms);
    app.writer.follow(barMovedFiles);
  },
  { name: 'realtime', dependencies: ['documents'] },
);
