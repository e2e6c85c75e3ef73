import { dav } from './xml.js';
import { VaultError } from '../../core/errors.js';
import { folderOf, isInside } from '../../core/paths.js';
import { prepared } from '../database/prepared.js';

const unexpired = prepared((db, vaultId, now) =>
  db.selectFrom('davLocks').selectAll().where('vaultId', '=', vaultId).where('expiresAt', '>', now),
);

export const locked = () => new VaultError(423, 'locked', 'Another WebDAV client has locked this.');

/** The vault's unexpired locks. They bind WebDAV clients only: the app and the API always write. */
export const readLocks = async (db, vaultId, now) => {
  const all = await unexpired(db, vaultId, now);

  /** The locks that cover a path: its own, and deep ones above it. */
  const on = (key) =>
    all.filter(({ pathKey, depth }) => pathKey === key || (depth === 'infinity' && isInside(key, pathKey)));
  const below = (key) => all.filter(({ pathKey }) => isInside(pathKey, key));

  return {
    count: all.length,
    on,
    below,

    /**
     * Throws 423 unless `tokens` open every lock in the way of changing `key`. Adding or removing something
     * (`structural`) also changes its folder and all that it holds. Of shared locks, one is enough.
     */
    require(tokens, key, { structural = false } = {}) {
      const affected = structural ? [key, folderOf(key), ...below(key).map(({ pathKey }) => pathKey)] : [key];
      for (const covering of affected.map(on)) {
        if (covering.length > 0 && !covering.some(({ token }) => tokens.includes(token))) throw locked();
      }
    },

    /** Ends the locks at and below a path that has been deleted or moved. */
    async release(key) {
      const tokens = [...all.filter(({ pathKey }) => pathKey === key), ...below(key)].map(({ token }) => token);
      if (tokens.length > 0) await db.deleteFrom('davLocks').where('token', 'in', tokens).execute();
    },
  };
};

export const lockKind = (scope) => dav('lockscope', dav(scope)) + dav('locktype', dav('write'));

export const describeLock = ({ token, path, scope, depth, owner, expiresAt }, hrefOf, now) =>
  dav(
    'activelock',
    lockKind(scope) +
      dav('depth', depth) +
      owner +
      dav('timeout', `Second-${Math.ceil((Date.parse(expiresAt) - Date.parse(now)) / 1000)}`) +
      dav('locktoken', dav('href', token)) +
      dav('lockroot', dav('href', hrefOf({ path }))),
  );
