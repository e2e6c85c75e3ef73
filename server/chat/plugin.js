import plugin from 'fastify-plugin';

import { eraseAnswers } from './thread.js';

export default plugin(
  async (app) => {
    app.writer.follow(eraseAnswers);
  },
  { name: 'chat', dependencies: ['documents'] },
);
