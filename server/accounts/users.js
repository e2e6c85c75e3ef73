import { randomBytes, randomUUID } from 'node:crypto';

import * as argon2 from '@node-rs/argon2';

import { VaultError } from '../../core/errors.js';

const GUESS_WINDOW_MS = 15 * 60_000;

export const emailKey = (email) => email.trim().toLowerCase();

// Keyboards differ in how they compose accents.
export const hashPassword = (password) => argon2.hash(password.normalize('NFKC'));

export const userByEmail = (db, email) =>
  db
    .selectFrom('users')
    .selectAll()
    .where('email', '=', emailKey(email))
    .where('deletedAt', 'is', null)
    .executeTakeFirst();

export const createUser = async (app, { email, password, timeZone = 'UTC' }) => {
  const handle = `writer-${randomBytes(5).toString('hex')}`;
  const user = await app.db
    .insertInto('users')
    .values({
      id: randomUUID(),
      email: emailKey(email),
      passwordHash: await hashPassword(password),
      displayName: handle,
      handle,
      plan: 'free',
      timeZone,
      createdAt: app.timestamp(),
    })
    .onConflict((conflict) => conflict.column('email').doNothing())
    .returningAll()
    .executeTakeFirst();
  if (!user) throw new VaultError(409, 'email_taken', 'An account with this e-mail already exists.');
  return user;
};

/** The user with this e-mail and password. Wrong guesses are limited by account, by address, and by the two together. */
export const checkPassword = (app, { email, password, ip }) => {
  const limits = [
    { key: `password ${emailKey(email)} ${ip}`, max: 10, windowMs: GUESS_WINDOW_MS },
    { key: `password from ${ip}`, max: 100, windowMs: GUESS_WINDOW_MS },
    { key: `password of ${emailKey(email)}`, max: 100, windowMs: GUESS_WINDOW_MS },
  ];
  return app.throttle.guard(limits, async () => {
    const user = await userByEmail(app.db, email);
    // An unknown e-mail costs a hash too, so that timing does not tell it apart.
    if (!user?.passwordHash) await hashPassword(password);
    else if (await argon2.verify(user.passwordHash, password.normalize('NFKC'))) return user;
    throw new VaultError(401, 'wrong_credentials', 'The e-mail or password is wrong.');
  });
};
