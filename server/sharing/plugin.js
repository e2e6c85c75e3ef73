import plugin from 'fastify-plugin';

import { nudgeCollaborators, sharedWith } from './collaborators.js';
import { createLinks } from './links.js';
import { createReader } from './reader.js';

export default plugin(
  async (app) => {
    app.decorate('reader', createReader(app));
    app.decorate('links', createLinks(app));
    app.sync.addShared((userId) => sharedWith(app, userId));
    nudgeCollaborators(app);
  },
  { name: 'sharing', dependencies: ['documents', 'sync'] },
);
