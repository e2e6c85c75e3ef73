import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';

import { useDialogs } from './dialogs';
import { WORDS } from '../modules';

/** Asks before a screen with `unsaved` input is left. Returns the function to call once that input has been saved. */
export const useDiscardGuard = (unsaved) => {
  const navigation = useNavigation();
  const { confirm } = useDialogs();
  const saved = useRef(false);

  usePreventRemove(unsaved, async ({ data }) => {
    if (saved.current || (await confirm({ ...WORDS.form.discardQuestion, danger: true })))
      navigation.dispatch(data.action);
  });

  return () => {
    saved.current = true;
  };
};
