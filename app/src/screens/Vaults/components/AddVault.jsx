import PropTypes from 'prop-types';

import { Cell } from './Cell';
import { Card, Icon, Text } from '../../../components';
import { GLYPHS, WORDS } from '../../../modules';
import { style } from '../Vaults.style';

export const AddVault = ({ onPress }) => (
  <Cell>
    <Card onPress={onPress} style={[style.vault, style.add]}>
      <Icon color="muted" name={GLYPHS.add} size="title" />
      <Text bold center color="muted" size="caption">
        {WORDS.vaults.add}
      </Text>
    </Card>
  </Cell>
);

AddVault.propTypes = { onPress: PropTypes.func.isRequired };
