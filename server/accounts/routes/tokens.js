import { checkAccountFields } from '../../../core/account.js';
import { VaultError } from '../../../core/errors.js';
import { notFound } from '../../errors.js';
import { array, noContent, nullable, object, params, string } from '../../schemas.js';

const MOST_PER_KIND = 100;
const KINDS = [
  { kind: 'api', url: '/tokens', name: 'Token', what: 'API token' },
  { kind: 'webdav', url: '/app-passwords', name: 'AppPassword', what: 'app password' },
];
const listed = { id: string, label: string, createdAt: string, lastUsedAt: nullable(string) };

/** API tokens and app passwords. Only a session makes them, so a leaked token cannot outlive its revocation. */
export const tokenRoutes = (app) => {
  for (const { kind, url, name, what } of KINDS) {
    app.get(url, {
      config: { access: 'account' },
      schema: { operationId: `list${name}s`, response: { 200: array(object(listed)) } },
      handler: ({ user }) => app.credentials.list(user.id, kind),
    });

    app.post(url, {
      config: { access: 'session' },
      schema: {
        operationId: `create${name}`,
        summary: `Make an ${what}. Only this answer holds its secret.`,
        body: object({ label: string }),
        response: { 201: object({ ...listed, secret: string }) },
      },
      async handler({ user, body: { label } }, reply) {
        checkAccountFields({ label });
        if ((await app.credentials.list(user.id, kind)).length >= MOST_PER_KIND) {
          throw new VaultError(409, 'too_many', `An account can have ${MOST_PER_KIND} ${what}s. Revoke one first.`);
        }
        const issued = await app.credentials.issue(user.id, kind, { label: label.trim() });
        return reply.status(201).send({ ...issued, lastUsedAt: null });
      },
    });

    app.delete(`${url}/:id`, {
      config: { access: 'account' },
      schema: { operationId: `revoke${name}`, params: params('id'), response: noContent },
      async handler({ user, params: { id } }, reply) {
        if (!(await app.credentials.list(user.id, kind)).some((held) => held.id === id)) throw notFound(what);
        await app.credentials.revoke(user.id, id);
        return reply.status(204).send();
      },
    });
  }
};
