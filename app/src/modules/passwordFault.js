import { WORDS } from './wording';

/** The rule for a password that exists already. Only the server can tell more. */
export const passwordFault = (text) => (text === '' ? WORDS.signIn.passwordMissing : undefined);
