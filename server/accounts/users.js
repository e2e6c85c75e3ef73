import { randomBytes, randomUUID } from 'node:crypto';

import { checkAccountFields } from '../../core/account.js';
import { VaultError } from '../../core/errors.js';

const UNIQUE_VIOLATIONS = new Set(['SQLITE_CONSTRAINT_UNIQUE', '23505']);

export const emailKey = (email) => email.trim().normalize('NFC').toLowerCase();

export const liveUsers = (db) => db.selectFrom('users').selectAll('users').where('users.deletedAt', 'is', null);

export const userByEmail = (db, email) => liveUsers(db).where('email', '=', emailKey(email)).executeTakeFirst();

export const isTimeZone = (timeZone) => {
  try {
    return Boolean(timeZone && new Intl.DateTimeFormat('en', { timeZone }));
  } catch {
    return false;
  }
};

/** Adds a user. The handle is random, so that a public page does not give the e-mail away. */
export const insertUser = async (trx, { email, passwordHash = null, timeZone, createdAt }) => {
  const handle = `writer-${randomBytes(5).toString('hex')}`;
  const user = await trx
    .insertInto('users')
    .values({
      id: randomUUID(),
      email: emailKey(email),
      passwordHash,
      displayName: handle,
      handle,
      plan: 'free',
      // A zone that is newer than this server's tables must not stop someone from signing up.
      timeZone: isTimeZone(timeZone) ? timeZone : 'UTC',
      createdAt,
    })
    .onConflict((conflict) => conflict.column('email').doNothing())
    .returningAll()
    .executeTakeFirst();
  if (user) return user;
  const message = 'An account with this e-mail already exists. Sign in the way that it was made.';
  throw new VaultError(409, 'email_taken', message, { field: 'email' });
};

export const changeUser = (db, id, fields) =>
  db
    .updateTable('users')
    .set(fields)
    .where('id', '=', id)
    .where('deletedAt', 'is', null)
    .returningAll()
    .executeTakeFirstOrThrow(() => new VaultError(401, 'unauthorized', 'The account has been deleted.'));

/** Changes the fields that are given, and leaves the others. */
export const changeProfile = async (db, user, { handle, displayName, bio, timeZone }) => {
  checkAccountFields({ handle, displayName, bio });
  if (timeZone != null && !isTimeZone(timeZone)) {
    throw new VaultError(400, 'invalid_field', 'Name a time zone such as Europe/Lisbon.', { field: 'timeZone' });
  }
  const fields = {
    handle: handle?.trim().toLowerCase(),
    displayName: displayName?.trim(),
    bio: bio === undefined ? undefined : bio?.trim() || null,
    timeZone,
  };
  if (Object.values(fields).every((value) => value === undefined)) return user;
  return changeUser(db, user.id, fields).catch((error) => {
    if (!UNIQUE_VIOLATIONS.has(error.code)) throw error;
    throw new VaultError(409, 'handle_taken', 'Someone else has this handle.', { field: 'handle' });
  });
};
