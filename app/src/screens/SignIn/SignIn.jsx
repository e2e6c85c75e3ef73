import { View } from '@satoshi-ltd/nano-design';
import { useRef, useState } from 'react';
import { Dimensions } from 'react-native';

import { Sample } from './components/Sample';
import { ServerChoice } from './components/ServerChoice';
import { faultsOf } from './modules/faultsOf';
import { useServerChoice } from './modules/useServerChoice';
import { style } from './SignIn.style';
import { Banner, Button, Field, IconButton, Screen, Segments, Text } from '../../components';
import { useApp, useTask } from '../../contexts';
import { GLYPHS, messageOf, WORDS } from '../../modules';
import { DeviceService, ServerService } from '../../services';

const ROOM_FOR_SAMPLE = 800;
const MODES = [
  { label: WORDS.signIn.signIn, value: false },
  { label: WORDS.signIn.signUp, value: true },
];

export const SignIn = () => {
  const { settings, startSession } = useApp();
  // Read once, or the picture would go, and the form jump, when a keyboard shortens the window.
  const [{ height }] = useState(() => Dimensions.get('window'));
  const choice = useServerChoice();
  const passwordInput = useRef(null);
  const [creating, setCreating] = useState(false);
  const [revealed, setRevealed] = useState(false);
  const [form, setForm] = useState({ email: settings.expiredEmail ?? '', inviteCode: '', password: '' });
  const [faults, setFaults] = useState({});

  const submit = useTask(async () => {
    const { health, server } = (await choice.check()) ?? {};
    const found = faultsOf(form, { creating, inviteRequired: health?.inviteRequired });
    setFaults(found);
    if (!server || Object.keys(found).length > 0) return;

    const client = ServerService.visit(server);
    const details = { email: form.email.trim(), password: form.password, timeZone: DeviceService.timeZone() };
    const invite = health.inviteRequired && { inviteCode: form.inviteCode.trim() };
    startSession({ ...(await (creating ? client.signUp({ ...details, ...invite }) : client.signIn(details))), server });
  });

  const refusedField = submit.error?.details?.field;

  const handleMode = (value) => {
    setCreating(value);
    setFaults({});
    submit.reset();
  };

  const field = (name) => ({
    autoCapitalize: 'none',
    autoCorrect: false,
    error: faults[name] ?? (refusedField === name ? submit.error.message : undefined),
    onChangeText: (text) => {
      setForm((last) => ({ ...last, [name]: text }));
      setFaults((last) => ({ ...last, [name]: undefined }));
      submit.reset();
    },
    onSubmitEditing: () => submit.run(),
    value: form[name],
  });

  return (
    <Screen back={false}>
      <View style={style.form}>
        {height >= ROOM_FOR_SAMPLE && <Sample />}
        <View style={style.intro}>
          <Text aria-level={1} bold role="heading" serif size="display">
            {WORDS.signIn.title}
          </Text>
          <Text color="muted">{WORDS.signIn.caption}</Text>
        </View>

        {Boolean(settings.expiredEmail) && (
          <Banner accent icon={GLYPHS.alert}>
            {WORDS.signIn.expired}
          </Banner>
        )}
        <Segments label={WORDS.signIn.mode} onChange={handleMode} options={MODES} value={creating} />
        <Field
          {...field('email')}
          autoComplete="email"
          enterKeyHint="next"
          inputMode="email"
          label={WORDS.signIn.email}
          onSubmitEditing={() => passwordInput.current.focus()}
        />
        <Field
          {...field('password')}
          autoComplete={creating ? 'new-password' : 'current-password'}
          enterKeyHint="go"
          hint={creating ? WORDS.signIn.passwordRule : undefined}
          label={WORDS.signIn.password}
          ref={passwordInput}
          secureTextEntry={!revealed}
          trailing={
            <IconButton
              icon={revealed ? GLYPHS.hide : GLYPHS.show}
              label={revealed ? WORDS.signIn.hidePassword : WORDS.signIn.showPassword}
              onPress={() => setRevealed(!revealed)}
              variant="muted"
            />
          }
        />
        <ServerChoice choice={choice} />
        {creating && choice.health?.inviteRequired && (
          <Field {...field('inviteCode')} hint={WORDS.signIn.inviteHint} label={WORDS.signIn.invite} />
        )}

        {submit.error && !(refusedField in form) && (
          <Text color="error" role="alert" size="caption">
            {messageOf(submit.error)}
          </Text>
        )}
        <Button busy={submit.busy} onPress={submit.run} style={style.submit}>
          {creating ? WORDS.signIn.signUp : WORDS.signIn.signIn}
        </Button>
      </View>
    </Screen>
  );
};
