import { prepared } from './database/prepared.js';
import { notFound } from './errors.js';
import { VaultError } from '../core/errors.js';

const ROLES = ['view', 'edit', 'own'];
const SOCKET_PROTOCOL = /\bbearer\.([\w-]+)/;

const vaultById = prepared((db, id) => db.selectFrom('vaults').selectAll().where('id', '=', id));

/** The live vault with this id, if the user owns it. Someone else's looks the same as one that does not exist. */
export const ownedVault = async (db, userId, vaultId) => {
  const [vault] = await vaultById(db, vaultId);
  if (vault?.ownerId !== userId || vault.deletedAt) throw notFound('vault');
  return vault;
};

/**
 * The user's role on a live document, if it is at least `needed`.
 * @param {'view' | 'edit' | 'own'} needed
 * @returns {Promise<{ role: string, vaultId: string, ownerId: string }>}
 */
export const documentAccess = async (db, userId, docId, needed) => {
  const found = await db
    .selectFrom('entries')
    .innerJoin('vaults', 'vaults.id', 'entries.vaultId')
    .leftJoin('collaborators', (join) =>
      join.onRef('collaborators.docId', '=', 'entries.id').on('collaborators.userId', '=', userId),
    )
    .select(['entries.vaultId', 'vaults.ownerId', 'collaborators.role'])
    .where('entries.id', '=', docId)
    .where('entries.kind', '=', 'note')
    .where('entries.deletedAt', 'is', null)
    .where('vaults.deletedAt', 'is', null)
    .executeTakeFirst();
  const role = found?.ownerId === userId ? 'own' : found?.role;
  if (!role) throw notFound('document');
  if (ROLES.indexOf(role) < ROLES.indexOf(needed)) {
    const message = needed === 'own' ? "Only the document's owner may do that." : 'You may only view this document.';
    throw new VaultError(403, 'forbidden', message);
  }
  return { ...found, role };
};

/** Browsers cannot set a header on a socket, so there the token is the subprotocol `bearer.<token>`. */
const bearerOf = ({ headers }) =>
  headers.authorization?.match(/^Bearer +(\S+)$/i)?.[1] ??
  headers['sec-websocket-protocol']?.match(SOCKET_PROTOCOL)?.[1];

/**
 * Makes every route declare who may call it, in `config.access`, and enforces that:
 * - `public`: anyone. `account`: a session or API token. `session`: a signed-in app, not an API token.
 * - `vault`: the owner of the vault in `:id`, or else in the body's `vaultId`.
 * - `document:view`, `document:edit`, `document:own`: that role on the document in `:id`, or else `?docId=`.
 *
 * Sets `request.user`, `request.actor` (for the writer), and `request.vault` or `request.access`.
 */
export const guardRoutes = (app) => {
  const identify = (kinds) => async (request) => {
    const { user, credential, actor } = await app.credentials.verify(bearerOf(request), ['access', 'api']);
    if (!kinds.includes(credential.kind)) {
      throw new VaultError(403, 'session_required', 'Sign in with your password to do that; an API token cannot.');
    }
    Object.assign(request, { user, credential, actor });
  };
  const anyCredential = identify(['access', 'api']);

  const enterVault = async (request) => {
    request.vault = await ownedVault(app.db, request.user.id, request.params.id ?? request.body.vaultId);
    await app.writer.settle(request.vault.id);
  };
  const enterDocument = (needed) => async (request) => {
    request.access = await documentAccess(app.db, request.user.id, request.params.id ?? request.query.docId, needed);
    await app.writer.settle(request.access.vaultId);
  };

  const RULES = {
    public: {},
    account: { onRequest: anyCredential },
    session: { onRequest: identify(['access']) },
    vault: { onRequest: anyCredential, preHandler: enterVault },
    ...Object.fromEntries(
      ROLES.map((role) => [`document:${role}`, { onRequest: anyCredential, preHandler: enterDocument(role) }]),
    ),
  };

  for (const name of ['user', 'credential', 'actor', 'vault', 'access']) app.decorateRequest(name, null);
  app.decorate('routeList', []);
  app.addHook('onRoute', (route) => {
    const rule = RULES[route.config?.access];
    // A route with a check of its own, such as WebDAV's, names it as `{ check }`.
    const hooks = rule ?? (route.config?.access?.check && { onRequest: route.config.access.check });
    if (!hooks || !route.schema) throw new Error(`${route.method} ${route.url} needs a schema and config.access`);
    for (const [name, hook] of Object.entries(hooks)) route[name] = [hook, route[name] ?? []].flat();
    if (route.method !== 'HEAD') app.routeList.push(route);
  });
};
