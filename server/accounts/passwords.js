import * as argon2 from '@node-rs/argon2';

import { networkOf } from './network.js';
import { changeUser, emailKey, userByEmail } from './users.js';
import { checkAccountFields } from '../../core/account.js';
import { VaultError } from '../../core/errors.js';

const GUESS_WINDOW_MS = 15 * 60_000;
const RECENT_SIGN_IN_MS = 10 * 60_000;

// Keyboards differ in how they compose accents.
const typed = (password) => password.normalize('NFKC');

export const hashPassword = (password) => argon2.hash(typed(password));

export const matchesPassword = (passwordHash, password) => argon2.verify(passwordHash, typed(password));

/** Wrong guesses are limited by account, by address, and by the two together. */
const guessLimits = (email, ip) => [
  { key: `password ${emailKey(email)} ${networkOf(ip)}`, max: 10, windowMs: GUESS_WINDOW_MS },
  { key: `password from ${networkOf(ip)}`, max: 100, windowMs: GUESS_WINDOW_MS },
  { key: `password of ${emailKey(email)}`, max: 100, windowMs: GUESS_WINDOW_MS },
];

/** The user with this e-mail and password. */
export const checkPassword = (app, { email, password, ip }) =>
  app.throttle.guard(guessLimits(email, ip), async () => {
    const user = await userByEmail(app.db, email);
    // An unknown e-mail costs a hash too, so that timing does not tell it apart.
    if (!user?.passwordHash) await hashPassword(password);
    else if (await matchesPassword(user.passwordHash, password)) return user;
    throw new VaultError(401, 'wrong_credentials', 'The e-mail or password is wrong.');
  });

/**
 * Makes sure that the owner, and not just someone with their device, asks for a grave change. An account that has no
 * password shows that by having signed in just now. A refusal is 403, as a 401 would tell clients to refresh.
 */
export const confirmOwner = async (app, { user, credential, ip }, password = '') => {
  if (user.passwordHash) {
    return app.throttle.guard(guessLimits(user.email, ip), async () => {
      if (await matchesPassword(user.passwordHash, password)) return;
      throw new VaultError(403, 'wrong_password', 'The password is wrong.', { field: 'password' });
    });
  }
  const sessions = app.db.selectFrom('credentials').select('createdAt');
  const session = await sessions.where('id', '=', credential.sessionId).executeTakeFirst();
  if (session?.createdAt > app.timestamp(-RECENT_SIGN_IN_MS)) return undefined;
  throw new VaultError(403, 'recent_sign_in_required', 'Sign out and in again first, to show that it is you.');
};

/** Sets a password and ends the user's sessions, except the one to keep. API tokens and app passwords stay. */
export const setPassword = async (db, userId, password, keptSessionId = '') => {
  checkAccountFields({ password });
  const passwordHash = await hashPassword(password);
  return db.transaction().execute(async (trx) => {
    const user = await changeUser(trx, userId, { passwordHash });
    await trx
      .deleteFrom('credentials')
      .where('userId', '=', userId)
      .where('kind', '=', 'session')
      .where('id', '!=', keptSessionId)
      .execute();
    return user;
  });
};
