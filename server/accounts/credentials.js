import { hash, randomBytes, randomUUID } from 'node:crypto';

import { VaultError } from '../../core/errors.js';
import { prepared } from '../database/prepared.js';

const MINUTE = 60_000;
const LIFETIME_MS = { access: 15 * MINUTE, session: 365 * 24 * 60 * MINUTE };
const SOURCES = { access: 'app', api: 'api', webdav: 'webdav' };
const LAST_USE_PRECISION_MS = MINUTE;

// Secrets are 256 random bits, so a fast hash protects them as well as a slow one would.
const hashOf = (secret) => hash('sha256', secret);

const holderOf = prepared((db, secretHash) =>
  db
    .selectFrom('credentials')
    .innerJoin('users', 'users.id', 'credentials.userId')
    .selectAll('users')
    .select(['credentials.id as credentialId', 'kind', 'sessionId', 'expiresAt', 'lastUsedAt'])
    .where('hash', '=', secretHash)
    .where('users.deletedAt', 'is', null),
);

/** Sessions (the refresh token), access tokens, API tokens and app passwords: stored hashed, and revoked by deletion. */
export const createCredentials = (app) => {
  const { db } = app;
  const expiry = (kind) => (LIFETIME_MS[kind] ? app.timestamp(LIFETIME_MS[kind]) : null);

  app.jobs.every('sweep-credentials', 60 * MINUTE, () =>
    db.deleteFrom('credentials').where('expiresAt', '<', app.timestamp()).execute(),
  );

  return {
    /** @param {'session' | 'access' | 'api' | 'webdav'} kind */
    async issue(userId, kind, { label = null, sessionId = null } = {}) {
      const secret = `mdv_${randomBytes(32).toString('base64url')}`;
      const row = { id: randomUUID(), userId, kind, label, sessionId, createdAt: app.timestamp() };
      await db
        .insertInto('credentials')
        .values({ ...row, hash: hashOf(secret), expiresAt: expiry(kind) })
        .execute();
      return { ...row, secret };
    },

    /** Who holds this secret, and the actor that their writes are made as. Throws 401 unless it is one of `kinds`. */
    async verify(secret, kinds) {
      const [found] = secret ? await holderOf(db, hashOf(secret)) : [];
      if (!kinds.includes(found?.kind) || (found.expiresAt && found.expiresAt <= app.timestamp())) {
        throw new VaultError(401, 'unauthorized', 'The token is missing, expired or revoked. Sign in again.');
      }
      const { credentialId: id, kind, sessionId, expiresAt, lastUsedAt, ...user } = found;
      if (kind !== 'access' && (lastUsedAt ?? '') < app.timestamp(-LAST_USE_PRECISION_MS)) {
        const use = { lastUsedAt: app.timestamp(), expiresAt: expiry(kind) };
        await db.updateTable('credentials').set(use).where('id', '=', id).execute();
      }
      const actor = { userId: user.id, source: SOURCES[kind], deviceId: sessionId ?? id };
      return { user, credential: { id, kind, sessionId, expiresAt }, actor };
    },

    /** The user's API tokens or app passwords, newest first. */
    list: (userId, kind) =>
      db
        .selectFrom('credentials')
        .select(['id', 'label', 'createdAt', 'lastUsedAt'])
        .where('userId', '=', userId)
        .where('kind', '=', kind)
        .orderBy('createdAt', 'desc')
        .execute(),

    /** Revokes one of the user's credentials. The `revoked` notice lets open sockets check theirs. */
    async revoke(userId, id) {
      const query = db.deleteFrom('credentials').where('userId', '=', userId).where('id', '=', id);
      const { numDeletedRows } = await query.executeTakeFirst();
      app.notices.publish('revoked', { userId });
      return numDeletedRows > 0;
    },
  };
};
