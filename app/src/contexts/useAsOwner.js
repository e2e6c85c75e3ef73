import { useApp } from './app';
import { useDialogs } from './dialogs';
import { WORDS } from '../modules';

/**
 * Wraps a grave change. An account without a password shows who asks by having just signed in, so when the server
 * wants that, this offers to end the session. The notes and unsent changes stay on the device meanwhile.
 */
export const useAsOwner = (change) => {
  const { client } = useApp();
  const { confirm } = useDialogs();

  return (values) =>
    change(values).catch(async (error) => {
      if (error.code !== 'recent_sign_in_required') throw error;
      if (await confirm(WORDS.account.signInAgainQuestion)) await client.signOut();
    });
};
