import { checkAccountFields } from '../../../core/account.js';
import { VaultError } from '../../../core/errors.js';
import { noContent, object, string } from '../../schemas.js';
import { admit, limitSignUps } from '../admission.js';
import { checkPassword, hashPassword } from '../passwords.js';
import { User, userOf } from '../present.js';
import { changeUser, isTimeZone } from '../users.js';

const REQUEST_BYTES = 64 * 1024;
const NONCE_LENGTH = 16;
const Session = object({ accessToken: string, refreshToken: string, user: User });

export const sessionRoutes = (app) => {
  const withAccess = async (user, sessionId, refreshToken) => {
    const { secret } = await app.credentials.issue(user.id, 'access', { sessionId });
    return { accessToken: secret, refreshToken, user: userOf(user) };
  };
  const startSession = async (user, { timeZone }) => {
    const moved = timeZone !== user.timeZone && isTimeZone(timeZone);
    const { id, secret } = await app.credentials.issue(user.id, 'session');
    return withAccess(moved ? await changeUser(app.db, user.id, { timeZone }) : user, id, secret);
  };
  const givesSession = (url, schema, handler) =>
    app.post(url, {
      bodyLimit: REQUEST_BYTES,
      config: { access: 'public' },
      schema: { ...schema, response: { 200: Session } },
      handler,
    });

  givesSession(
    '/auth/signup',
    {
      operationId: 'signUp',
      body: object({ email: string, password: string }, { timeZone: string, inviteCode: string }),
    },
    async (request) => {
      const { email, password } = request.body;
      checkAccountFields({ email, password });
      await limitSignUps(app, request);
      return startSession(await admit(app, request, { email, passwordHash: await hashPassword(password) }), {});
    },
  );

  givesSession(
    '/auth/login',
    { operationId: 'signIn', body: object({ email: string, password: string }, { timeZone: string }) },
    async ({ body, ip }) => {
      checkAccountFields({ email: body.email });
      return startSession(await checkPassword(app, { ...body, ip }), body);
    },
  );

  givesSession(
    '/auth/provider',
    {
      operationId: 'signInWithProvider',
      summary: 'Sign in or up with an OpenID Connect ID token whose nonce is the SHA-256, in hex, of `nonce`.',
      body: object(
        { idToken: string, nonce: { ...string, minLength: NONCE_LENGTH } },
        { accessToken: string, timeZone: string, inviteCode: string },
      ),
    },
    async (request) => {
      if (!app.provider) throw new VaultError(404, 'no_provider', 'This server has no sign-in provider.');
      return startSession(await app.provider.userOf(request), request.body);
    },
  );

  // The refresh token does not rotate, so a lost reply or two tabs refreshing together sign no one out.
  givesSession(
    '/auth/refresh',
    { operationId: 'refreshSession', body: object({ refreshToken: string }) },
    async ({ body: { refreshToken } }) => {
      const { user, credential } = await app.credentials.verify(refreshToken, ['session']);
      return withAccess(user, credential.id, refreshToken);
    },
  );

  app.post('/auth/logout', {
    config: { access: 'session' },
    schema: { operationId: 'signOut', response: noContent },
    async handler({ user, credential }, reply) {
      await app.credentials.revoke(user.id, credential.sessionId);
      return reply.status(204).send();
    },
  });
};
