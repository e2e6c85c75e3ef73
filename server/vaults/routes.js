import { createVault, deleteVault, listVaults, renameVault } from './vaults.js';
import { LIMITS } from '../../core/limits.js';
import { array, integer, noContent, object, params, string, uuid } from '../schemas.js';

const name = { type: 'string', minLength: 1, maxLength: LIMITS.vaultNameLength, pattern: '\\S' };

export const Vault = object({
  id: string,
  ownerId: string,
  name: string,
  documentCount: integer,
  createdAt: string,
  updatedAt: string,
});

export default async (app) => {
  app.get('/vaults', {
    config: { access: 'account' },
    schema: { operationId: 'listVaults', response: { 200: array(Vault) } },
    handler: ({ user }) => listVaults(app.db, user.id),
  });

  app.post('/vaults', {
    config: { access: 'account' },
    schema: { operationId: 'createVault', body: object({ name }, { id: uuid }), response: { 201: Vault } },
    handler: async ({ user, body }, reply) => reply.status(201).send(await createVault(app, user.id, body)),
  });

  app.get('/vaults/:id', {
    config: { access: 'vault' },
    schema: { operationId: 'getVault', params: params('id'), response: { 200: Vault } },
    handler: ({ vault }) => vault,
  });

  app.patch('/vaults/:id', {
    config: { access: 'vault' },
    schema: { operationId: 'renameVault', params: params('id'), body: object({ name }), response: { 200: Vault } },
    handler: ({ vault, body }) => renameVault(app, vault.id, body.name),
  });

  app.delete('/vaults/:id', {
    config: { access: 'vault' },
    schema: { operationId: 'deleteVault', params: params('id'), response: noContent },
    async handler({ vault }, reply) {
      await deleteVault(app, vault.id);
      return reply.status(204).send();
    },
  });
};
