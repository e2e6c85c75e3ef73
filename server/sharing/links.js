import { createHmac, randomBytes, randomUUID, timingSafeEqual } from 'node:crypto';

import pLimit from 'p-limit';

import { standingNotes } from './reader.js';
import { VaultError } from '../../core/errors.js';
import { hashPassword, matchesPassword } from '../accounts/passwords.js';
import { lockRow } from '../documents/queries.js';
import { notFound } from '../errors.js';

const TOKEN_BYTES = 24;
const WRONG_PASSWORDS = 5;
const LOCK_MS = 10 * 60_000;
const IMAGE_PASS_MS = 60 * 60_000;
const HASHES_AT_ONCE = 2;

// One answer for every cause, so that a link tells nothing about what its owner has done since.
const expired = () => new VaultError(410, 'link_expired', 'This link has expired. Ask its owner for a new one.');

const signatureOf = (link, fileId, until) =>
  createHmac('sha256', link.signingKey).update(`${fileId} ${until}`).digest('base64url');

/** Links that open one note, read-only, with no account. */
export const createLinks = (app) => {
  const { db } = app;
  const inLine = pLimit(HASHES_AT_ONCE);

  const stateOf = ({ revoked, expiresAt, maxViews, views }) => {
    if (revoked) return 'revoked';
    if (expiresAt && expiresAt < app.timestamp()) return 'expired';
    return maxViews !== null && views >= maxViews ? 'used_up' : 'active';
  };

  const present = ({ passwordHash, ...link }, serverUrl) => ({
    ...link,
    url: `${serverUrl}/shared/${link.token}`,
    hasPassword: passwordHash !== null,
    revoked: Boolean(link.revoked),
    state: stateOf(link),
  });

  const find = async (token) => {
    const link = await db.selectFrom('shareLinks').selectAll().where('token', '=', token).executeTakeFirst();
    if (!link) throw notFound('link');
    const standing = standingNotes(db).select(['entries.id', 'entries.vaultId']);
    const note = await standing.where('entries.id', '=', link.docId).executeTakeFirst();
    if (!note) throw expired();
    return { link, note };
  };

  const requireOpen = (link) => {
    if (!link || stateOf(link) !== 'active') throw expired();
    const retryAfter = Math.ceil((Date.parse(link.lockedUntil) - app.now()) / 1000);
    if (!(retryAfter > 0)) return link;
    const message = `Too many wrong passwords. Try again in ${Math.ceil(retryAfter / 60)} min.`;
    throw new VaultError(429, 'link_locked', message, { retryAfter });
  };

  const afterFailure = (link) => {
    const failures = [...JSON.parse(link.failures).filter((at) => at > app.now() - LOCK_MS), app.now()];
    return failures.length < WRONG_PASSWORDS
      ? { failures: JSON.stringify(failures) }
      : { failures: '[]', lockedUntil: app.timestamp(LOCK_MS) };
  };

  /** The verdict is given under the link's row lock, so parallel tries can pass neither limit. */
  const admit = (id, correct) =>
    db.transaction().execute(async (trx) => {
      const link = requireOpen(await lockRow(trx, 'shareLinks', id));
      const fields = correct ? { views: link.views + 1 } : afterFailure(link);
      await trx.updateTable('shareLinks').set(fields).where('id', '=', id).execute();
    });

  /** Guesses wait in line, so that a flood of them meets the lock and not the password hash. */
  const checkPassword = (token, password) =>
    inLine(async () => {
      const link = requireOpen((await find(token)).link);
      if (await matchesPassword(link.passwordHash, password)) return;
      await admit(link.id, false);
      throw new VaultError(401, 'wrong_password', 'The password is wrong.', { field: 'password' });
    });

  return {
    async create(docId, { password, expiresAt, maxViews = null }, serverUrl) {
      const link = await db
        .insertInto('shareLinks')
        .values({
          id: randomUUID(),
          docId,
          token: randomBytes(TOKEN_BYTES).toString('base64url'),
          passwordHash: password ? await hashPassword(password) : null,
          expiresAt: expiresAt ? new Date(expiresAt).toISOString() : null,
          maxViews,
          failures: '[]',
          signingKey: randomBytes(32).toString('base64url'),
          createdAt: app.timestamp(),
        })
        .returningAll()
        .executeTakeFirstOrThrow();
      return present(link, serverUrl);
    },

    async list(docId, serverUrl) {
      const links = db.selectFrom('shareLinks').selectAll().where('docId', '=', docId).orderBy('createdAt', 'desc');
      return (await links.execute()).map((link) => present(link, serverUrl));
    },

    async revoke(docId, id) {
      const query = db.updateTable('shareLinks').set({ revoked: 1 }).where('docId', '=', docId).where('id', '=', id);
      if (!((await query.executeTakeFirst()).numUpdatedRows > 0)) throw notFound('link');
    },

    /** What can be said of a link without spending a view. */
    async status(token) {
      const { passwordHash, maxViews } = requireOpen((await find(token)).link);
      return { passwordRequired: passwordHash !== null, viewsLimited: maxViews !== null };
    },

    /** Spends a view and gives the note. Its images are addressed below `base`, with a pass that lasts an hour. */
    async open(token, password, base) {
      const { link, note } = await find(token);
      if (requireOpen(link).passwordHash) {
        if (!password) throw new VaultError(401, 'password_required', 'Enter the password.', { field: 'password' });
        await checkPassword(token, password);
      }
      const until = app.now() + IMAGE_PASS_MS;
      const addressOf = (id) => `${base}/shared/${token}/images/${id}/${until}/${signatureOf(link, id, until)}`;
      // First, so that a view is spent only on a note that can be shown.
      const shown = await app.reader.show(note, addressOf);
      await admit(link.id, true);
      return shown;
    },

    /** The last allowed view still gets its images; a link that is revoked or past its date gives none. */
    async sendImage(reply, { token, fileId, until, signature }) {
      const { link, note } = await find(token);
      const [given, wanted] = [Buffer.from(signature), Buffer.from(signatureOf(link, fileId, until))];
      if (given.length !== wanted.length || !timingSafeEqual(given, wanted)) throw notFound('image');
      if (Number(until) < app.now() || !['active', 'used_up'].includes(stateOf(link))) throw expired();
      return app.reader.sendImage(reply, note.vaultId, fileId);
    },
  };
};
