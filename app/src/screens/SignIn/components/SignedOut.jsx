import { View } from '@satoshi-ltd/nano-design';

import { Banner, Button } from '../../../components';
import { eraseSignedOut, useApp, useDialogs, useToast } from '../../../contexts';
import { GLYPHS, WORDS } from '../../../modules';

/** Shown after the server ended a session. If the account was deleted elsewhere, only this removes its notes here. */
export const SignedOut = () => {
  const { changeSettings, settings } = useApp();
  const { confirm } = useDialogs();
  const { toast, toastError } = useToast();
  const { expiredEmail: email, server } = settings;

  const handleErase = async () => {
    if (!(await confirm({ ...WORDS.signIn.eraseQuestion(email), danger: true }))) return;
    await eraseSignedOut({ server, user: { email } });
    changeSettings({ expiredEmail: undefined });
    toast(WORDS.signIn.erased);
  };

  return (
    <View>
      <Banner accent icon={GLYPHS.alert}>
        {WORDS.signIn.expired}
      </Banner>
      <Button icon={GLYPHS.trash} onPress={() => handleErase().catch(toastError)} small variant="plain">
        {WORDS.signIn.erase}
      </Button>
    </View>
  );
};
