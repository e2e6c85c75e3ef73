import { deliveriesOf } from './deliver.js';
import { createWebhook, deleteWebhook, listWebhooks, ownedWebhook, updateWebhook } from './webhooks.js';
import { WEBHOOK_EVENTS } from '../../core/integrations.js';
import { array, boolean, integer, noContent, nullable, object, params, string } from '../schemas.js';

const event = { type: 'string', enum: WEBHOOK_EVENTS };
const events = array(event);

const fields = {
  id: string,
  ownerId: string,
  url: string,
  events,
  active: boolean,
  failures: { ...integer, description: 'Failed attempts in a row. At 50 the webhook becomes inactive.' },
  pending: { ...integer, description: 'Events that wait to be sent.' },
  createdAt: string,
};
const Webhook = object(fields);

const WebhookDelivery = object({
  id: string,
  webhookId: string,
  event,
  documentId: string,
  path: string,
  statusCode: nullable(integer),
  error: nullable(string),
  attempt: integer,
  createdAt: string,
});

export default async (app) => {
  const config = { access: 'account' };

  app.get('/webhooks', {
    config,
    schema: { operationId: 'listWebhooks', response: { 200: array(Webhook) } },
    handler: ({ user }) => listWebhooks(app.db, user.id),
  });

  app.post('/webhooks', {
    config,
    schema: {
      operationId: 'createWebhook',
      summary: 'Add a webhook. Without a `secret` one is made; only this answer holds it.',
      body: object({ url: string, events }, { secret: string }),
      response: { 201: object({ ...fields, secret: string }) },
    },
    handler: async ({ user, body }, reply) => reply.status(201).send(await createWebhook(app, user.id, body)),
  });

  app.get('/webhooks/:id', {
    config,
    schema: { operationId: 'getWebhook', params: params('id'), response: { 200: Webhook } },
    handler: ({ user, params: { id } }) => ownedWebhook(app.db, user.id, id),
  });

  app.patch('/webhooks/:id', {
    config,
    schema: {
      operationId: 'updateWebhook',
      params: params('id'),
      body: object({}, { url: string, events, secret: string, active: boolean }),
      response: { 200: Webhook },
    },
    handler: ({ user, params: { id }, body }) => updateWebhook(app, user.id, id, body),
  });

  app.delete('/webhooks/:id', {
    config,
    schema: { operationId: 'deleteWebhook', params: params('id'), response: noContent },
    async handler({ user, params: { id } }, reply) {
      await deleteWebhook(app.db, user.id, id);
      return reply.status(204).send();
    },
  });

  app.get('/webhooks/:id/deliveries', {
    config,
    schema: {
      operationId: 'listWebhookDeliveries',
      summary: 'List the last 100 attempts, newest first.',
      params: params('id'),
      response: { 200: array(WebhookDelivery) },
    },
    async handler({ user, params: { id } }) {
      await ownedWebhook(app.db, user.id, id);
      return deliveriesOf(app.db, id).selectAll().execute();
    },
  });
};
