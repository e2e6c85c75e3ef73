import { SearchRequest, SearchResults } from './schemas.js';

export default async (app) => {
  app.post('/search', {
    config: { access: 'vault' },
    schema: { operationId: 'search', body: SearchRequest, response: { 200: SearchResults } },
    handler: ({ vault, body: { query, limit } }) => app.keywords.search(vault.id, query, { limit }),
  });
};
