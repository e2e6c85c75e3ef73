import { VERSION } from './description.js';
import { inviteRequired } from '../accounts/admission.js';
import { boolean, nullable, object, string } from '../schemas.js';

const Provider = object({ name: string, issuer: string, clientId: string });
const Health = object({
  service: string,
  version: string,
  inviteRequired: boolean,
  selfServicePlans: boolean,
  provider: nullable(Provider),
});

export default async (app) => {
  app.get('/health', {
    config: { access: 'public' },
    schema: {
      operationId: 'getHealth',
      summary: 'Whether this is a Markdown Vault server, and how to sign up on it.',
      response: { 200: Health },
    },
    handler: (request) => ({
      service: 'markdown-vault',
      version: VERSION,
      inviteRequired: inviteRequired(app.settings, request),
      selfServicePlans: app.settings.plans === 'self',
      provider: app.provider?.description ?? null,
    }),
  });

  app.get('/openapi.json', {
    config: { access: 'public' },
    schema: { hide: true },
    handler: (request) => ({ ...app.swagger(), servers: [{ url: request.serverUrl }] }),
  });
};
