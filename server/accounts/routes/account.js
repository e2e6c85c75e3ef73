import { accountFaults } from '../../../core/account.js';
import { VaultError } from '../../../core/errors.js';
import { noContent, nullable, object, string } from '../../schemas.js';
import { closeAccount } from '../erasure.js';
import { confirmOwner, setPassword } from '../passwords.js';
import { Plan, User, userOf } from '../present.js';
import { changeProfile, changeUser } from '../users.js';

export const accountRoutes = (app) => {
  app.get('/account', {
    config: { access: 'account' },
    schema: { operationId: 'getAccount', response: { 200: User } },
    handler: ({ user }) => userOf(user),
  });

  app.patch('/account', {
    config: { access: 'account' },
    schema: {
      operationId: 'updateAccount',
      body: object({}, { handle: string, displayName: string, bio: nullable(string), timeZone: string }),
      response: { 200: User },
    },
    handler: async ({ user, body }) => userOf(await changeProfile(app.db, user, body)),
  });

  app.put('/account/plan', {
    config: { access: 'account' },
    schema: { operationId: 'setPlan', body: object({ plan: Plan }), response: { 200: User } },
    async handler({ user, body }) {
      if (app.settings.plans !== 'self') {
        throw new VaultError(403, 'operator_sets_plans', 'On this server only its operator changes plans.');
      }
      const changed = await changeUser(app.db, user.id, { plan: body.plan });
      app.notices.publish('account', { userId: user.id });
      return userOf(changed);
    },
  });

  app.put('/account/password', {
    config: { access: 'session' },
    schema: {
      operationId: 'changePassword',
      summary: 'Change the password, which signs the other devices out.',
      body: object({ newPassword: string }, { password: string }),
      response: { 200: User },
    },
    async handler(request) {
      const { user, credential, body } = request;
      const fault = accountFaults.password(body.newPassword);
      if (fault) throw new VaultError(400, 'invalid_field', fault, { field: 'newPassword' });
      await confirmOwner(app, request, body.password);
      const changed = await setPassword(app.db, user.id, body.newPassword, credential.sessionId);
      app.notices.publish('revoked', { userId: user.id });
      return userOf(changed);
    },
  });

  app.delete('/account', {
    config: { access: 'session' },
    schema: {
      operationId: 'deleteAccount',
      summary: 'Delete the account and all that it holds. This cannot be undone.',
      body: object({}, { password: string }),
      response: noContent,
    },
    async handler(request, reply) {
      await confirmOwner(app, request, request.body.password);
      await closeAccount(app, request.user.id);
      return reply.status(204).send();
    },
  });
};
