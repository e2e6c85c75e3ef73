import { checkPassword, createUser } from './users.js';
import { VaultError } from '../../core/errors.js';
import { LIMITS, PLANS } from '../../core/limits.js';
import { boolean, noContent, nullable, object, string } from '../schemas.js';

const plan = { type: 'string', enum: Object.keys(PLANS) };
const email = { type: 'string', maxLength: 254, pattern: '^\\s*[^\\s@]+@[^\\s@]+\\s*$' };
const password = { type: 'string', maxLength: LIMITS.passwordMaxLength };
const timeZone = { type: 'string', maxLength: 64 };
const User = object({
  id: string,
  email: string,
  displayName: string,
  bio: nullable(string),
  handle: string,
  plan,
  timeZone: string,
  createdAt: string,
});
const Session = object({ accessToken: string, refreshToken: string, user: User });

export default async (app) => {
  const withAccess = async (user, sessionId, refreshToken) => {
    const { secret } = await app.credentials.issue(user.id, 'access', { sessionId });
    return { accessToken: secret, refreshToken, user };
  };
  const startSession = async (user) => {
    const { id, secret } = await app.credentials.issue(user.id, 'session');
    return withAccess(user, id, secret);
  };
  const change = ({ id }, fields) =>
    app.db.updateTable('users').set(fields).where('id', '=', id).returningAll().executeTakeFirstOrThrow();

  app.get('/health', {
    config: { access: 'public' },
    schema: {
      operationId: 'getHealth',
      response: { 200: object({ service: string, inviteRequired: boolean, selfServicePlans: boolean }) },
    },
    handler: () => ({
      service: 'markdown-vault',
      inviteRequired: false,
      selfServicePlans: app.settings.plans === 'self',
    }),
  });

  app.post('/auth/signup', {
    config: { access: 'public' },
    schema: {
      operationId: 'signUp',
      body: object({ email, password: { ...password, minLength: LIMITS.passwordMinLength } }, { timeZone }),
      response: { 200: Session },
    },
    handler: async ({ body }) => startSession(await createUser(app, body)),
  });

  app.post('/auth/login', {
    config: { access: 'public' },
    schema: { operationId: 'signIn', body: object({ email, password }, { timeZone }), response: { 200: Session } },
    handler: async ({ body, ip }) => startSession(await checkPassword(app, { ...body, ip })),
  });

  // The refresh token does not rotate, so a lost reply or two tabs refreshing together sign no one out.
  app.post('/auth/refresh', {
    config: { access: 'public' },
    schema: { operationId: 'refreshSession', body: object({ refreshToken: string }), response: { 200: Session } },
    async handler({ body: { refreshToken } }) {
      const { user, credential } = await app.credentials.verify(refreshToken, ['session']);
      return withAccess(user, credential.id, refreshToken);
    },
  });

  app.post('/auth/logout', {
    config: { access: 'session' },
    schema: { operationId: 'signOut', response: noContent },
    async handler({ user, credential }, reply) {
      await app.credentials.revoke(user.id, credential.sessionId);
      return reply.status(204).send();
    },
  });

  app.get('/account', {
    config: { access: 'account' },
    schema: { operationId: 'getAccount', response: { 200: User } },
    handler: ({ user }) => user,
  });

  app.put('/account/plan', {
    config: { access: 'account' },
    schema: { operationId: 'setPlan', body: object({ plan }), response: { 200: User } },
    async handler({ user, body }) {
      if (app.settings.plans !== 'self') {
        throw new VaultError(403, 'operator_sets_plans', 'On this server only its operator changes plans.');
      }
      const changed = await change(user, { plan: body.plan });
      app.notices.publish('account', { userId: user.id });
      return changed;
    },
  });
};
