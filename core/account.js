import { checkFields } from './fields.js';
import { LIMITS } from './limits.js';
import { hasLoneSurrogate } from './text.js';

export const ACCOUNT_LIMITS = { email: 254, handle: 30, displayName: 80, bio: 500, label: 80 };

const EMAIL = /^[^\s@\p{Cc}]+@[^\s@\p{Cc}]+$/u;
const HANDLE = /^[a-z0-9][a-z0-9_-]{2,}$/i;
const CONTROL = /\p{Cc}/u;
const CONTROL_BUT_SPACING = /[^\P{Cc}\t\n\r]/u;

const textFault = (what, text, max, forbidden) => {
  if (text.length > max) return `${what} can be at most ${max} characters long.`;
  return forbidden.test(text) || hasLoneSurrogate(text) ? `${what} cannot hold control characters.` : undefined;
};

const lineFault = (what, text, max) =>
  text.trim() ? textFault(what, text.trim(), max, CONTROL) : `${what} cannot be empty.`;

/** For each field of an account, what is wrong with a value, as a sentence, or undefined. Forms and server share them. */
export const accountFaults = {
  email: (text) =>
    text.length <= ACCOUNT_LIMITS.email && EMAIL.test(text.trim())
      ? undefined
      : 'Enter an e-mail address, such as name@example.com.',
  password(text) {
    const { passwordMinLength: min, passwordMaxLength: max } = LIMITS;
    if (text.length > max) return `A password can be at most ${max} characters long.`;
    return [...text].length < min ? `A password needs at least ${min} characters.` : undefined;
  },
  handle: (text) =>
    text.trim().length <= ACCOUNT_LIMITS.handle && HANDLE.test(text.trim())
      ? undefined
      : `A handle is 3 to ${ACCOUNT_LIMITS.handle} letters (a to z), digits, - or _, and starts with a letter or digit.`,
  displayName: (text) => lineFault('A name', text, ACCOUNT_LIMITS.displayName),
  bio: (text) => textFault('A bio', text, ACCOUNT_LIMITS.bio, CONTROL_BUT_SPACING),
  label: (text) => lineFault('A label', text, ACCOUNT_LIMITS.label),
};

export const checkAccountFields = (fields) => checkFields(accountFaults, fields);
