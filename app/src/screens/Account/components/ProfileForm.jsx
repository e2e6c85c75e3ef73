import { View } from '@satoshi-ltd/nano-design';
import { accountFaults } from 'markdown-vault/core/account.js';
import { useEffect } from 'react';

import { FormButton, FormField, Text } from '../../../components';
import { useApp, useDiscardGuard, useForm, useToast } from '../../../contexts';
import { WORDS } from '../../../modules';

const profileOf = ({ bio, displayName, handle }) => ({ bio: bio ?? '', displayName, handle });

export const ProfileForm = () => {
  const { client, setUser, user } = useApp();
  const { toast } = useToast();

  const form = useForm({
    initial: profileOf(user),
    onSubmit: async (profile) => {
      const saved = await client.updateAccount(Object.fromEntries(edited.map((name) => [name, profile[name]])));
      reset(profileOf(saved));
      setUser(saved);
      toast(WORDS.account.saved);
    },
    rules: accountFaults,
  });
  const { formState, reset } = form;
  const edited = Object.keys(formState.dirtyFields);

  useDiscardGuard(edited.length > 0);
  // The profile may change on another device. Fields that were not touched here follow it, and are not sent.
  useEffect(() => reset(profileOf(user), { keepDirtyValues: true }), [reset, user]);

  return (
    <View gap>
      <Text color="muted">{WORDS.account.intro}</Text>
      <FormField
        autoCapitalize="words"
        autoComplete="name"
        form={form}
        label={WORDS.account.displayName}
        name="displayName"
        next="handle"
      />
      <FormField form={form} hint={WORDS.account.handleHint} label={WORDS.account.handle} name="handle" next="bio" />
      <FormField autoCapitalize="sentences" autoCorrect form={form} label={WORDS.account.bio} multiline name="bio" />
      <FormButton disabled={edited.length === 0} form={form}>
        {WORDS.account.save}
      </FormButton>
    </View>
  );
};
