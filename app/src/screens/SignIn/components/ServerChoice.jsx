import { View } from '@satoshi-ltd/nano-design';
import PropTypes from 'prop-types';
import { Platform } from 'react-native';

import { Fault, Field, Icon, Segments, Text } from '../../../components';
import { GLYPHS, WORDS } from '../../../modules';
import { HostService } from '../../../services';
import { style } from '../SignIn.style';

const OPTIONS = [
  { label: Platform.OS === 'web' ? WORDS.signIn.thisServer : WORDS.signIn.managed, value: false },
  { label: WORDS.signIn.selfHosted, value: true },
];

export const ServerChoice = ({ choice: { address, change, check, error, health, own } }) => (
  <View style={style.group}>
    {HostService.managedServer && (
      <>
        <Text aria-hidden bold size="caption">
          {WORDS.signIn.server}
        </Text>
        <Segments
          label={WORDS.signIn.server}
          onChange={(value) => change({ own: value })}
          options={OPTIONS}
          value={own}
        />
      </>
    )}
    {own && (
      <Field
        autoCapitalize="none"
        autoCorrect={false}
        error={error?.message}
        hideLabel={Boolean(HostService.managedServer)}
        inputMode="url"
        label={WORDS.signIn.address}
        onBlur={() => address && check()}
        onChangeText={(text) => change({ address: text })}
        placeholder={WORDS.signIn.addressExample}
        trailing={health && <Icon color="success" name={GLYPHS.check} style={style.checked} />}
        value={address}
      />
    )}
    {!own && <Fault error={error} />}
  </View>
);

ServerChoice.propTypes = { choice: PropTypes.object.isRequired };
