import { array, noContent, params } from '../../schemas.js';
import { Entry, summaryOf } from '../present.js';
import { listTrash, purge, restoreFromTrash } from '../trash.js';

export const trashRoutes = (app) => {
  const config = { access: 'vault' };

  app.get('/vaults/:id/trash', {
    config,
    schema: { operationId: 'listTrash', params: params('id'), response: { 200: array(Entry) } },
    async handler({ vault }) {
      await app.outlines.catchUp(vault.id);
      return (await listTrash(app.db, vault.id)).filter(({ outline }) => outline).map(summaryOf);
    },
  });

  app.post('/vaults/:id/trash/:entryId/restore', {
    config,
    schema: { operationId: 'restoreFromTrash', params: params('id', 'entryId'), response: { 200: Entry } },
    async handler({ actor, vault, params: { entryId } }) {
      await app.outlines.catchUp(vault.id);
      return summaryOf(await app.writer.write(actor, vault.id, (draft) => restoreFromTrash(draft, entryId)));
    },
  });

  app.delete('/vaults/:id/trash/:entryId', {
    config,
    schema: {
      operationId: 'eraseFromTrash',
      summary: 'Erase a deleted note or file, with its history, for good.',
      params: params('id', 'entryId'),
      response: noContent,
    },
    async handler({ vault, params: { entryId } }, reply) {
      await purge(app, vault, [entryId]);
      return reply.status(204).send();
    },
  });
};
