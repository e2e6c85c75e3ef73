import { View } from '@satoshi-ltd/nano-design';
import PropTypes from 'prop-types';

import { Banner, FormButton, FormField, Text } from '../../../components';
import { useForm } from '../../../contexts';
import { GLYPHS, WORDS } from '../../../modules';
import { style } from '../SharedLink.style';

const RULES = { password: (text) => (text ? undefined : WORDS.sharedLink.passwordMissing) };

export const Gate = ({ onOpen, passwordRequired, server, viewsLimited }) => {
  const form = useForm({
    initial: { password: '' },
    onSubmit: ({ password }) => onOpen(password),
    rules: passwordRequired ? RULES : {},
  });

  return (
    <View gap style={style.gate}>
      <View>
        <Text aria-level={1} bold role="heading" serif size="display">
          {WORDS.sharedLink.title}
        </Text>
        <Text color="muted">{WORDS.sharedLink.from(server)}</Text>
      </View>
      {viewsLimited && <Banner icon={GLYPHS.show}>{WORDS.sharedLink.limited}</Banner>}
      {passwordRequired && (
        <FormField
          autoFocus
          form={form}
          hint={WORDS.sharedLink.passwordHint}
          label={WORDS.links.password}
          name="password"
          secret
        />
      )}
      <FormButton form={form} variant="accent">
        {WORDS.sharedLink.open}
      </FormButton>
    </View>
  );
};

Gate.propTypes = {
  onOpen: PropTypes.func.isRequired,
  passwordRequired: PropTypes.bool,
  server: PropTypes.string.isRequired,
  viewsLimited: PropTypes.bool,
};
