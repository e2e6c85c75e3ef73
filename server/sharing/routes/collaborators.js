import { ACCOUNT_LIMITS } from '../../../core/account.js';
import { documentAccess } from '../../access.js';
import { array, binary, noContent, object, params, string } from '../../schemas.js';
import { invite, listCollaborators, removeCollaborator } from '../collaborators.js';

const role = { type: 'string', enum: ['edit', 'view'] };
const Collaborator = object({ docId: string, userId: string, role, email: string, displayName: string });

export const collaboratorRoutes = (app) => {
  app.get('/documents/:id/collaborators', {
    config: { access: 'document:own' },
    schema: { operationId: 'listCollaborators', params: params('id'), response: { 200: array(Collaborator) } },
    handler: (request) => listCollaborators(app.db, request.params.id),
  });

  app.post('/documents/:id/collaborators', {
    config: { access: 'document:own' },
    schema: {
      operationId: 'inviteCollaborator',
      summary: 'Share a document with an account, or change the role that it has.',
      params: params('id'),
      body: object({ email: { type: 'string', maxLength: ACCOUNT_LIMITS.email }, role }),
      response: { 201: Collaborator },
    },
    async handler({ actor, access: { vaultId }, params: { id: docId }, body }, reply) {
      return reply.status(201).send(await invite(app, actor, { docId, vaultId }, body));
    },
  });

  app.delete('/documents/:id/collaborators/:userId', {
    config: { access: 'document:view' },
    schema: {
      operationId: 'removeCollaborator',
      summary: 'Remove a collaborator and disconnect them. A collaborator may remove only themself.',
      params: params('id', 'userId'),
      response: noContent,
    },
    async handler({ user, params: { id, userId } }, reply) {
      if (userId !== user.id) await documentAccess(app.db, user.id, id, 'own');
      await removeCollaborator(app, id, userId);
      return reply.status(204).send();
    },
  });

  app.get('/documents/:id/image', {
    config: { access: 'document:view' },
    schema: {
      operationId: 'getEmbeddedImage',
      summary: 'An image that the owner embedded in the document, by the `target` that the text names.',
      params: params('id'),
      querystring: params('target'),
      response: { 200: binary },
    },
    handler: ({ access: { vaultId }, params: { id }, query: { target } }, reply) =>
      app.reader.sendEmbedded(reply, { id, vaultId }, { target }),
  });
};
