import { View } from '@satoshi-ltd/nano-design';
import { foldName } from 'markdown-vault/core/paths.js';

import { Button, FormButton, FormField, Heading, Row, Screen, Text } from '../../components';
import { useApp, useAsOwner, useExportChoice, useForm, useReplica, useToast } from '../../contexts';
import { GLYPHS, passwordFault, totalNotes, WORDS } from '../../modules';

export const DeleteAccount = () => {
  const { deleteAccount, user } = useApp();
  const { toast } = useToast();
  const vaults = useReplica((replica) => replica.vaults);
  const handleExport = useExportChoice();

  const onSubmit = useAsOwner(async ({ password }) => {
    await deleteAccount(password);
    toast(WORDS.deleteAccount.done);
  });
  const form = useForm({
    initial: user.hasPassword ? { password: '' } : { email: '' },
    onSubmit,
    rules: {
      email: (text) =>
        foldName(text.trim()) === foldName(user.email) ? undefined : WORDS.deleteAccount.typeEmail(user.email),
      password: passwordFault,
    },
  });

  return (
    <Screen>
      <Heading level={1}>{WORDS.deleteAccount.title}</Heading>
      <View gap>
        <Text color="muted">{WORDS.deleteAccount.intro(user.email)}</Text>
        <View>
          <Row {...WORDS.deleteAccount.notes(vaults.length, totalNotes(vaults))} icon={GLYPHS.vault} ruled tile />
          <Row {...WORDS.deleteAccount.access} icon={GLYPHS.key} tile />
        </View>
        {vaults.length > 0 && (
          <Button icon={GLYPHS.export} onPress={handleExport} variant="quiet">
            {WORDS.deleteAccount.exportFirst}
          </Button>
        )}
        {user.hasPassword ? (
          <FormField autoComplete="current-password" form={form} label={WORDS.signIn.password} name="password" secret />
        ) : (
          <FormField
            form={form}
            hint={WORDS.deleteAccount.typeEmail(user.email)}
            inputMode="email"
            label={WORDS.signIn.email}
            name="email"
          />
        )}
        <FormButton form={form} variant="danger">
          {WORDS.deleteAccount.action}
        </FormButton>
      </View>
    </Screen>
  );
};
