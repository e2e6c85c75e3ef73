import { VaultError } from '../../core/errors.js';
import { documentAccess } from '../access.js';

/**
 * Someone who reads or sends a shared note's updates.
 * @typedef {{ clientId: string, user: { id: string, name: string }, credentialId: string }} Sender
 */

/** A socket outlives its access token, so it is tied to the session that the token came from. @returns {Sender} */
export const senderOf = ({ user, credential }, clientId) => ({
  clientId,
  user: { id: user.id, name: user.displayName },
  credentialId: credential.sessionId ?? credential.id,
});

export const publicRole = (role) => (role === 'own' ? 'owner' : role);

/** The sender's role as of now. Throws if it is less than `needed`, or if they have been signed out. */
export const currentRole = async (db, { user, credentialId }, docId, needed) => {
  const signedIn = await db
    .selectFrom('credentials')
    .innerJoin('users', 'users.id', 'credentials.userId')
    .select('credentials.id')
    .where('credentials.id', '=', credentialId)
    .where('users.deletedAt', 'is', null)
    .executeTakeFirst();
  if (!signedIn) throw new VaultError(401, 'unauthorized', 'You have been signed out. Sign in again.');
  return publicRole((await documentAccess(db, user.id, docId, needed)).role);
};

/** What `work` gives, or the VaultError with which it refuses. Any other failure is thrown. */
export const orRefusal = async (work) => {
  try {
    return await work();
  } catch (error) {
    if (error instanceof VaultError) return error;
    throw error;
  }
};
