import {
  browseDrive,
  createConnector,
  listConnectors,
  ownedConnector,
  requestSync,
  updateCredentials,
} from './connectors.js';
import { checkFields } from '../../core/fields.js';
import { driveFaults } from '../../core/integrations.js';
import { array, integer, noContent, nullable, object, params, string } from '../schemas.js';

const provider = {
  ...string,
  enum: Object.keys(driveFaults),
  description: 'driveA is WebDAV, driveB is S3, driveC is SFTP.',
};
const everyField = (value) =>
  Object.fromEntries(Object.values(driveFaults).flatMap((rules) => Object.keys(rules).map((name) => [name, value])));
const credentials = {
  ...object({}, { ...everyField(string), port: integer }),
  description: Object.entries(driveFaults)
    .map(([name, rules]) => `${name} takes ${Object.keys(rules).join(', ')}.`)
    .join(' '),
};
const folder = { type: 'string', maxLength: 2048, default: '' };

const Connector = object({
  id: string,
  vaultId: string,
  provider,
  address: string,
  remoteFolderId: string,
  hostKey: nullable(string),
  status: { ...string, enum: ['idle', 'syncing', 'error', 'disconnected'] },
  lastSyncAt: nullable(string),
  lastError: nullable(string),
  pendingDeletions: { ...integer, description: 'Notes whose files went missing, and that wait for an answer.' },
  createdAt: string,
});

/** The body's credentials, if they are complete for this kind of drive. */
const credentialsOf = ({ body }, name) => {
  checkFields(driveFaults[name], { ...everyField(''), ...body.credentials });
  return Object.fromEntries(
    Object.entries(body.credentials).filter(([field]) => Object.hasOwn(driveFaults[name], field)),
  );
};

export default async (app) => {
  const config = { access: 'account' };
  const connectorOf = ({ user, params: { id } }) => ownedConnector(app.db, user.id, id);
  const choicesOf = (request) => ({ ...request.body, credentials: credentialsOf(request, request.body.provider) });

  app.get('/connectors', {
    config,
    schema: { operationId: 'listConnectors', response: { 200: array(Connector) } },
    handler: ({ user }) => listConnectors(app.db, user.id),
  });

  app.post('/connectors/browse', {
    config,
    schema: {
      operationId: 'browseDrive',
      summary: 'Sign in to a drive and list the folders in one of its folders. Nothing is stored.',
      body: object({ provider, credentials }, { folder, hostKey: nullable(string) }),
      response: {
        200: object({
          folder: string,
          folders: array(object({ id: string, name: string })),
          hostKey: nullable(string),
        }),
      },
    },
    handler: async (request) => browseDrive(app, request.user.id, choicesOf(request)),
  });

  app.post('/connectors', {
    config: { access: 'vault' },
    schema: {
      operationId: 'createConnector',
      summary: 'Connect a vault to a folder of a drive, and start the first sync.',
      body: object({ vaultId: string, provider, credentials }, { remoteFolderId: folder, hostKey: nullable(string) }),
      response: { 201: Connector },
    },
    handler: async (request, reply) =>
      reply.status(201).send(await createConnector(app, request.vault, choicesOf(request))),
  });

  app.get('/connectors/:id', {
    config,
    schema: { operationId: 'getConnector', params: params('id'), response: { 200: Connector } },
    handler: connectorOf,
  });

  app.patch('/connectors/:id', {
    config,
    schema: {
      operationId: 'updateConnector',
      summary: 'Replace the credentials, and sync.',
      params: params('id'),
      body: object({ credentials }),
      response: { 200: Connector },
    },
    async handler(request) {
      const connector = await connectorOf(request);
      return updateCredentials(app, connector, credentialsOf(request, connector.provider));
    },
  });

  app.post('/connectors/:id/sync', {
    config,
    schema: {
      operationId: 'syncConnector',
      summary:
        'Start a sync now. `deletions` answers for the pending ones: confirm them, or keep the notes and copy them back.',
      params: params('id'),
      body: object({}, { deletions: { ...string, enum: ['confirm', 'keep'] } }),
      response: { 200: Connector },
    },
    preValidation: async (request) => void (request.body ??= {}),
    handler: async (request) => requestSync(app, await connectorOf(request), { deletions: request.body.deletions }),
  });

  app.delete('/connectors/:id', {
    config,
    schema: {
      operationId: 'deleteConnector',
      summary: 'Disconnect a drive and erase its credentials. The notes and the files stay.',
      params: params('id'),
      response: noContent,
    },
    async handler(request, reply) {
      await app.db
        .deleteFrom('connectors')
        .where('id', '=', (await connectorOf(request)).id)
        .execute();
      return reply.status(204).send();
    },
  });
};
