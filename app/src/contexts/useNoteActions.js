import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';

import * as ACTIONS from './actions';
import { useApp } from './app';
import { useDialogs } from './dialogs';
import { useToast } from './notices';

/**
 * What a user can do to a vault and to its notes, folders and files, with the questions and notices that go with it.
 * There is one action for each file in ./actions. An action never rejects: a failure is shown, and it gives undefined.
 */
export const useNoteActions = (vaultId) => {
  const { replica, user } = useApp();
  const dialogs = useDialogs();
  const navigation = useNavigation();
  const { toast, toastError } = useToast();

  return useMemo(() => {
    const actions = {};
    for (const [name, action] of Object.entries(ACTIONS)) {
      actions[name] = async (...input) => {
        try {
          return await action({ actions, dialogs, navigation, replica, toast, toastError, user, vaultId }, ...input);
        } catch (error) {
          return toastError(error);
        }
      };
    }

    return actions;
  }, [dialogs, navigation, replica, toast, toastError, user, vaultId]);
};
