import plugin from 'fastify-plugin';

import { createCatalogs } from './catalogs.js';
import { noteContent } from './content.js';
import { createOutlines } from './outlines.js';
import { emptyOldTrash } from './trash.js';
import { createWriter } from './writer.js';

export default plugin(
  async (app) => {
    app.decorate('writer', createWriter(app));
    app.decorate('outlines', createOutlines(app));
    app.decorate('catalogOf', createCatalogs(app));
    /** One note's text or bytes as content with its outline, ready for the writer. */
    app.decorate('prepareNote', async (body) => (await app.outlines.attach([noteContent(body)]))[0]);
    emptyOldTrash(app);
  },
  { name: 'documents' },
);
