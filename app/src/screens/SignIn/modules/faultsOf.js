import { LIMITS } from 'markdown-vault/core/limits.js';

import { WORDS } from '../../../modules';

const passwordFault = (password, creating) => {
  if (creating) return password.length < LIMITS.passwordMinLength && WORDS.signIn.passwordRule;

  return password === '' && WORDS.signIn.passwordMissing;
};

/** What is plainly wrong with the form, by field, before the server is asked. */
export const faultsOf = ({ email, inviteCode, password }, { creating, inviteRequired }) => {
  const faults = {
    email: !/\S@\S/.test(email) && WORDS.signIn.emailInvalid,
    inviteCode: creating && inviteRequired && inviteCode.trim() === '' && WORDS.signIn.inviteMissing,
    password: passwordFault(password, creating),
  };

  return Object.fromEntries(Object.entries(faults).filter(([, fault]) => fault));
};
