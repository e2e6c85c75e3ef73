import { View } from '@satoshi-ltd/nano-design';
import PropTypes from 'prop-types';

import { Card, Icon, Text } from '../../../components';
import { useWide } from '../../../contexts';
import { GLYPHS, WORDS } from '../../../modules';
import { style } from '../Vaults.style';

export const AddVault = ({ onPress }) => (
  <View style={[style.cell, useWide() && style.narrowCell]}>
    <Card onPress={onPress} style={[style.vault, style.add]}>
      <Icon color="muted" name={GLYPHS.add} size="title" />
      <Text bold center color="muted" size="caption">
        {WORDS.vaults.add}
      </Text>
    </Card>
  </View>
);

AddVault.propTypes = { onPress: PropTypes.func.isRequired };
