import { useNavigation } from '@react-navigation/native';

import { useApp, useDialogs, useToast } from '../../../contexts';
import { GLYPHS, isStranded, WORDS } from '../../../modules';

/** Signs out after asking, and with a warning when this device holds text that the server does not. */
export const useSignOut = () => {
  const navigation = useNavigation();
  const { replica, signOut } = useApp();
  const { confirm, menu } = useDialogs();
  const { toastError } = useToast();

  const unsent = () => replica.status.queued + replica.status.refused;
  const atRisk = () => unsent() > 0 || replica.vaults.some(isStranded);

  const ask = async () => {
    if (!atRisk() && !(await confirm(WORDS.settings.signOutQuestion))) return undefined;
    // Asked again, because another tab may have saved while the question was open.
    if (!atRisk()) return signOut();

    return menu({
      message: WORDS.settings.unsentMessage,
      options: [
        { icon: GLYPHS.queued, label: WORDS.settings.review, onPress: () => navigation.navigate('Queue') },
        { danger: true, icon: GLYPHS.signOut, label: WORDS.settings.signOutAnyway, onPress: signOut },
      ],
      title: WORDS.settings.unsentTitle(unsent()),
    });
  };

  return () => ask().catch(toastError);
};
