import { View } from '@satoshi-ltd/nano-design';
import { accountFaults } from 'markdown-vault/core/account.js';
import PropTypes from 'prop-types';

import { FormButton, FormField, Heading, Screen, Text } from '../../components';
import { useApp, useAsOwner, useForm, useToast } from '../../contexts';
import { passwordFault, WORDS } from '../../modules';

const RULES = {
  password: passwordFault,
  newPassword: accountFaults.password,
  // No mail can undo a slip here: only the server's operator resets a password.
  repeated: (text, { newPassword }) => (text === newPassword ? undefined : WORDS.password.differs),
};

export const Password = ({ navigation }) => {
  const { client, setUser, user } = useApp();
  const { toast } = useToast();
  const words = WORDS.password[user.hasPassword ? 'change' : 'set'];

  const onSubmit = useAsOwner(async ({ newPassword, password }) => {
    setUser(await client.changePassword({ newPassword, password }));
    navigation.popTo('Account');
    toast(words.done);
  });
  const form = useForm({
    initial: { newPassword: '', repeated: '', ...(user.hasPassword && { password: '' }) },
    onSubmit,
    rules: RULES,
  });

  return (
    <Screen>
      <Heading level={1}>{words.title}</Heading>
      <View gap>
        <Text color="muted">{words.intro}</Text>
        {user.hasPassword && (
          <FormField
            autoComplete="current-password"
            form={form}
            label={WORDS.password.current}
            name="password"
            next="newPassword"
            secret
          />
        )}
        <FormField
          autoComplete="new-password"
          form={form}
          hint={WORDS.signIn.passwordRule}
          label={WORDS.password.next}
          name="newPassword"
          next="repeated"
          secret
        />
        <FormField autoComplete="new-password" form={form} label={WORDS.password.repeated} name="repeated" secret />
        <FormButton form={form}>{WORDS.password.save}</FormButton>
      </View>
    </Screen>
  );
};

Password.propTypes = { navigation: PropTypes.object.isRequired };
