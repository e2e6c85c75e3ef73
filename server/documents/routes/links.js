import { array, integer, nullable, object, params, string } from '../../schemas.js';
import { DocumentSummary } from '../present.js';

export const linkRoutes = (app) => {
  app.get('/documents/:id/links', {
    config: { access: 'document:own' },
    schema: {
      operationId: 'listLinks',
      params: params('id'),
      response: { 200: array(object({ fromDocId: string, toTitle: string, toDocId: nullable(string) })) },
    },
    async handler({ access, params: { id } }) {
      const catalog = await app.catalogOf(access.vaultId);
      const { links = [], path } = catalog.get(id) ?? {};
      return links
        .map((toTitle) => ({ toTitle, target: catalog.resolve(toTitle, path) }))
        .filter(({ target }) => target?.kind !== 'file')
        .map(({ toTitle, target }) => ({ fromDocId: id, toTitle, toDocId: target?.id ?? null }));
    },
  });

  app.get('/documents/:id/backlinks', {
    config: { access: 'document:own' },
    schema: { operationId: 'listBacklinks', params: params('id'), response: { 200: array(DocumentSummary) } },
    handler: async ({ access, params: { id } }) => (await app.catalogOf(access.vaultId)).backlinks(id),
  });

  app.get('/vaults/:id/tags', {
    config: { access: 'vault' },
    schema: {
      operationId: 'listTags',
      params: params('id'),
      response: { 200: array(object({ tag: string, count: integer })) },
    },
    handler: async ({ vault }) => (await app.catalogOf(vault.id)).tags(),
  });
};
