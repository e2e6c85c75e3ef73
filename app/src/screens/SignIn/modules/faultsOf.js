import { accountFaults } from 'markdown-vault/core/account.js';

import { WORDS } from '../../../modules';

/** What is wrong with the form, by field, as far as can be told before the server is asked. */
export const faultsOf = ({ email, inviteCode, password }, { creating, inviteRequired }) => {
  const faults = {
    email: accountFaults.email(email),
    inviteCode: creating && inviteRequired && inviteCode.trim() === '' && WORDS.signIn.inviteMissing,
    password: creating ? accountFaults.password(password) : password === '' && WORDS.signIn.passwordMissing,
  };

  return Object.fromEntries(Object.entries(faults).filter(([, fault]) => fault));
};
