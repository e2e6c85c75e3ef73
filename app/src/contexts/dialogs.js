import { useNavigation, useRoute } from '@react-navigation/native';
import { useEffect, useMemo, useState } from 'react';

// Questions hold functions, which navigation state must not, so a route carries only the key.
const waiting = new Map();
let lastKey = 0;

/**
 * Asks the user something in a sheet. Each call resolves once its sheet has closed, to undefined if it was dismissed.
 * - `confirm({ title, message, action, cancel?, danger? })` gives true or false.
 * - `menu({ title, message?, options: [{ icon, label, caption?, danger?, onPress }] })` runs the chosen option.
 * - `prompt({ title, label, action, initial?, message?, mustEqual?, danger?, input?, onSubmit? })` gives the text, or
 *   what `onSubmit(text)` returns. When that throws, the sheet stays and shows the cause beside the field.
 * - `pickFolder({ title, vaultId, from, moving? })` gives a folder's path.
 */
export const useDialogs = () => {
  const navigation = useNavigation();

  return useMemo(() => {
    const ask = (route) => (question) =>
      new Promise((resolve) => {
        lastKey += 1;
        waiting.set(lastKey, { question, resolve });
        navigation.push(route, { question: lastKey });
      });

    return {
      confirm: ask('Confirm'),
      menu: async (question) => (await ask('Menu')(question))?.onPress(),
      pickFolder: ask('Move'),
      prompt: ask('Prompt'),
    };
  }, [navigation]);
};

/** The sheet's side of `useDialogs`: what was asked, and the function that answers it and closes the sheet. */
export const useQuestion = () => {
  const navigation = useNavigation();
  const key = useRoute().params.question;
  const [asked] = useState(() => waiting.get(key));

  useEffect(
    () => () => {
      waiting.delete(key);
      asked.resolve(asked.answer);
    },
    [asked, key],
  );

  const answer = (value) => {
    asked.answer = value;
    if (navigation.isFocused()) navigation.goBack();
  };

  return { answer, question: asked.question };
};
