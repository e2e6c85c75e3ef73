import { createRequire } from 'node:module';

import swagger from '@fastify/swagger';

import { binary, object, string } from '../schemas.js';

export const { version: VERSION } = createRequire(import.meta.url)('../../package.json');

const Refusal = {
  description: 'A refusal.',
  content: { 'application/json': { schema: object({ code: string, message: string }) } },
};

/** Adds what follows from a route's access rule and holds for every route. */
const describeRoute = ({ schema, url, route }) => ({
  url,
  schema: {
    ...schema,
    hide: schema?.hide || !schema?.operationId,
    ...(schema?.consumes && { body: binary }),
    ...(schema?.response?.[200] === binary && { produces: schema.produces ?? ['*/*'] }),
    tags: [url.split('/')[1]],
    security: route.config?.access === 'public' ? [] : [{ bearer: [] }],
    response: { ...schema?.response, default: Refusal },
  },
});

/** Collects the routes' schemas into the OpenAPI description that `app.swagger()` gives. */
export const describeApi = (app) =>
  app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Markdown Vault', version: VERSION },
      components: { securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } } },
    },
    transform: describeRoute,
  });
