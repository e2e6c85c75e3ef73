import { View } from '@satoshi-ltd/nano-design';
import { accountFaults } from 'markdown-vault/core/account.js';
import { useState } from 'react';
import { Dimensions } from 'react-native';

import { ProviderButton } from './components/ProviderButton';
import { Sample } from './components/Sample';
import { ServerChoice } from './components/ServerChoice';
import { SignedOut } from './components/SignedOut';
import { useServerChoice } from './hooks/useServerChoice';
import { style } from './SignIn.style';
import { FormButton, FormField, Screen, Segments, Text } from '../../components';
import { useApp, useForm } from '../../contexts';
import { passwordFault, WORDS } from '../../modules';
import { DeviceService, ServerService } from '../../services';

const ROOM_FOR_SAMPLE = 800;
const MODES = [
  { label: WORDS.signIn.signIn, value: false },
  { label: WORDS.signIn.signUp, value: true },
];

const lacksInvite = (health, code) => health?.inviteRequired && code.trim() === '';

export const SignIn = () => {
  const { settings, startSession } = useApp();
  // Read once, or the picture would go, and the form jump, when a keyboard shortens the window.
  const [{ height }] = useState(() => Dimensions.get('window'));
  const choice = useServerChoice();
  const [creating, setCreating] = useState(false);
  const [uninvited, setUninvited] = useState(false);
  const asksInvite = (creating || uninvited) && choice.health?.inviteRequired;

  const enter = async (server, operation, details) => {
    const client = ServerService.visit(server);
    startSession({ ...(await client[operation]({ ...details, timeZone: DeviceService.timeZone() })), server });
  };

  const form = useForm({
    initial: { email: settings.expiredEmail ?? '', inviteCode: '', password: '' },
    onSubmit: async ({ inviteCode, ...details }) => {
      const { health, server } = (await choice.check()) ?? {};
      if (!server) return undefined;
      if (!creating) return enter(server, 'signIn', details);
      // Only now is it sure whether this server asks for a code.
      if (lacksInvite(health, inviteCode)) return showInviteFault();

      return enter(server, 'signUp', { ...details, inviteCode });
    },
    rules: {
      email: accountFaults.email,
      password: creating ? accountFaults.password : passwordFault,
      inviteCode: (text) => creating && lacksInvite(choice.health, text) && WORDS.signIn.inviteMissing,
    },
  });

  const showInviteFault = (message = WORDS.signIn.inviteMissing) => form.setError('inviteCode', { message });

  const handleMode = (value) => {
    setCreating(value);
    form.clearErrors();
  };

  const handleProof = (proof) =>
    enter(choice.server, 'signInWithProvider', { ...proof, inviteCode: form.getValues('inviteCode') });

  const handleInviteFault = ({ code, message }) => {
    setUninvited(true);
    showInviteFault(code === 'invalid_invite' ? message : undefined);
  };

  return (
    <Screen back={false}>
      <View style={style.form}>
        {height >= ROOM_FOR_SAMPLE && !settings.expiredEmail && <Sample />}
        <View style={style.intro}>
          <Text aria-level={1} bold role="heading" serif size="display">
            {WORDS.signIn.title}
          </Text>
          <Text color="muted">{WORDS.signIn.caption}</Text>
        </View>

        {Boolean(settings.expiredEmail) && <SignedOut />}
        <Segments label={WORDS.signIn.mode} onChange={handleMode} options={MODES} value={creating} />
        <FormField
          autoComplete="email"
          form={form}
          inputMode="email"
          label={WORDS.signIn.email}
          name="email"
          next="password"
        />
        <FormField
          autoComplete={creating ? 'new-password' : 'current-password'}
          form={form}
          hint={creating ? WORDS.signIn.passwordRule : undefined}
          label={WORDS.signIn.password}
          name="password"
          secret
        />
        <ServerChoice choice={choice} />
        {asksInvite && (
          <FormField
            autoCapitalize="characters"
            form={form}
            hint={WORDS.signIn.inviteHint}
            label={WORDS.signIn.invite}
            name="inviteCode"
          />
        )}

        <FormButton form={form} style={style.submit}>
          {creating ? WORDS.signIn.signUp : WORDS.signIn.signIn}
        </FormButton>
        {choice.health?.provider && (
          // The key keeps one server's tokens from being offered to the next.
          <ProviderButton
            key={choice.server}
            onInviteFault={handleInviteFault}
            onProof={handleProof}
            provider={choice.health.provider}
          />
        )}
      </View>
    </Screen>
  );
};
