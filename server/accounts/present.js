import { PLANS } from '../../core/limits.js';
import { boolean, nullable, object, string } from '../schemas.js';

export const Plan = { type: 'string', enum: Object.keys(PLANS) };

export const User = object({
  id: string,
  email: string,
  displayName: string,
  bio: nullable(string),
  handle: string,
  plan: Plan,
  timeZone: string,
  hasPassword: boolean,
  createdAt: string,
});

/** A user's row as the API shows it to that user. */
export const userOf = ({ passwordHash, deletedAt: _deletedAt, ...user }) => ({
  ...user,
  hasPassword: Boolean(passwordHash),
});
