import { View } from '@satoshi-ltd/nano-design';
import PropTypes from 'prop-types';

import { Cell } from './Cell';
import { Card, Icon, IconButton, Text } from '../../../components';
import { GLYPHS, syncStateOf, WORDS } from '../../../modules';
import { style } from '../Vaults.style';

export const VaultCard = ({ onMenu, onOpen, vault }) => {
  const state = syncStateOf(vault);

  return (
    <Cell>
      <Card onLongPress={onMenu} onPress={onOpen} style={style.vault}>
        <Icon name={GLYPHS.vault} size="title" />
        <View flex>
          <Text bold lines={2}>
            {vault.name}
          </Text>
          <Text color="muted" size="caption">
            {WORDS.vaults.noteCount(vault.noteCount)}
          </Text>
        </View>
        <View row style={style.label}>
          <Icon color="muted" name={state.icon} size="caption" />
          <Text color="muted" size="tiny" style={style.shrink}>
            {state.text}
          </Text>
        </View>
      </Card>
      <IconButton
        icon={GLYPHS.more}
        label={WORDS.moreAbout(vault.name)}
        onPress={onMenu}
        style={style.menu}
        variant="muted"
      />
    </Cell>
  );
};

VaultCard.propTypes = {
  onMenu: PropTypes.func.isRequired,
  onOpen: PropTypes.func.isRequired,
  vault: PropTypes.object.isRequired,
};
