import { relatedNotes, searchByMeaning } from './search.js';
import { VaultError } from '../../core/errors.js';
import { PLANS } from '../../core/limits.js';
import { array, boolean, integer, nullable, number, object, params, string } from '../schemas.js';
import { SearchRequest, SearchResults } from '../search/schemas.js';

const IndexStatus = object({
  documents: integer,
  keywordPending: integer,
  semanticPending: integer,
  semanticEnabled: boolean,
  semanticFailed: array(object({ docId: string, path: string, reason: string })),
  modelError: nullable(string),
});

const requirePro = async ({ user }) => {
  if (!PLANS[user.plan].semanticSearch) throw new VaultError(403, 'pro_required', 'Search by meaning is part of Pro.');
};

export default async (app) => {
  const { backlog, embedder } = app.semantic;

  app.post('/search/semantic', {
    config: { access: 'vault' },
    schema: { operationId: 'semanticSearch', body: SearchRequest, response: { 200: SearchResults } },
    preHandler: requirePro,
    handler: ({ vault, body }) => searchByMeaning(app, vault, body),
  });

  app.get('/documents/:id/related', {
    config: { access: 'document:own' },
    schema: {
      operationId: 'getRelatedDocuments',
      params: params('id'),
      response: { 200: array(object({ docId: string, title: string, path: string, score: number })) },
    },
    preHandler: requirePro,
    handler: ({ access, params: { id } }) => relatedNotes(app, access.vaultId, id),
  });

  app.get('/vaults/:id/index', {
    config: { access: 'vault' },
    schema: { operationId: 'getIndexStatus', params: params('id'), response: { 200: IndexStatus } },
    async handler({ vault }) {
      const semanticEnabled = await backlog.isWanted(vault.id);
      if (semanticEnabled) await backlog.start(vault.id);
      return {
        documents: vault.documentCount,
        keywordPending: await app.keywords.pending(vault.id),
        semanticPending: semanticEnabled ? await backlog.pending(vault.id) : 0,
        semanticEnabled,
        semanticFailed: await backlog.failed(vault.id),
        modelError: embedder.problem(),
      };
    },
  });
};
