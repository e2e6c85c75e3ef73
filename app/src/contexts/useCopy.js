import { setStringAsync } from 'expo-clipboard';

import { useToast } from './notices';
import { WORDS } from '../modules';

/** `copy(text, news?)` puts text on the clipboard and says so in a toast, or says that it could not. It never rejects. */
export const useCopy = () => {
  const { toast, toastError } = useToast();

  return async (text, news = WORDS.copied) => {
    const copied = await setStringAsync(text).catch(() => false);

    return copied ? toast(news) : toastError(new Error(WORDS.errors.notCopied));
  };
};
