import { hash, randomInt } from 'node:crypto';

import { networkOf } from './network.js';
import { insertUser } from './users.js';
import { isLoopback } from '../../core/addresses.js';
import { VaultError } from '../../core/errors.js';

const HOUR_MS = 60 * 60_000;
const SIGN_UPS_PER_HOUR = 20;
// Without the letters and digits that are mistaken for each other.
const CODE_ALPHABET = 'ABCDEFGHJKMNPQRSTVWXYZ23456789';
const CODE_LENGTH = 16;

const hashOf = (code) => hash('sha256', code.toUpperCase().replace(/[^A-Z\d]/g, ''));

/** Makes a code that lets one person sign up until `expiresAt`. */
export const createInvite = async (db, expiresAt) => {
  const letters = Array.from({ length: CODE_LENGTH }, () => CODE_ALPHABET[randomInt(CODE_ALPHABET.length)]);
  const code = letters.join('').replace(/.{4}(?!$)/g, '$&-');
  await db
    .insertInto('invites')
    .values({ hash: hashOf(code), expiresAt })
    .execute();
  return { code, expiresAt };
};

const redeem = async (trx, code, now) => {
  const details = { field: 'inviteCode' };
  if (!code?.trim()) {
    const message = 'This server needs an invite code. Its operator makes one with "mdvault invite".';
    throw new VaultError(403, 'invite_required', message, details);
  }
  const query = trx.deleteFrom('invites').where('hash', '=', hashOf(code)).where('expiresAt', '>', now);
  if ((await query.executeTakeFirst()).numDeletedRows > 0) return;
  throw new VaultError(403, 'invalid_invite', 'This invite code is wrong, used or expired.', details);
};

/** Whether a request was relayed by a proxy, or sent by a page from some other machine. */
const comesFromOutside = ({ headers: { origin, forwarded, 'x-forwarded-for': forwardedFor } }) =>
  Boolean(forwarded ?? forwardedFor) || (origin !== undefined && !isLoopback(URL.parse(origin)?.hostname));

export const inviteRequired = ({ signUp }, request) =>
  signUp === 'invite' || (signUp === 'local' && comesFromOutside(request));

/** Counts an attempt to sign up. Call it before anything costly. */
export const limitSignUps = async (app, request) => {
  if (isLoopback(request.ip) && !comesFromOutside(request)) return;
  await app.throttle.spend([{ key: `sign-up ${networkOf(request.ip)}`, max: SIGN_UPS_PER_HOUR, windowMs: HOUR_MS }]);
};

/** Makes an account if the server's rule for sign-up lets this request in. A failed attempt uses up no invite. */
export const admit = (app, request, { identity, ...fields }) =>
  app.db.transaction().execute(async (trx) => {
    const { inviteCode, timeZone } = request.body;
    if (inviteRequired(app.settings, request)) await redeem(trx, inviteCode, app.timestamp());
    const user = await insertUser(trx, { ...fields, timeZone, createdAt: app.timestamp() });
    if (identity) {
      await trx
        .insertInto('identities')
        .values({ ...identity, userId: user.id })
        .execute();
    }
    return user;
  });
