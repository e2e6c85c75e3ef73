import { View } from '@satoshi-ltd/nano-design';
import PropTypes from 'prop-types';

import { Button, Icon, Text } from '../../../components';
import { WORDS } from '../../../modules';
import { style } from '../Search.style';

export const Problem = ({ busy, icon, onRetry, text }) => (
  <View row style={style.problem}>
    <Icon name={icon} />
    <Text role="alert" size="caption" style={style.fill}>
      {text}
    </Text>
    <Button busy={busy} onPress={onRetry} small variant="plain">
      {WORDS.retry}
    </Button>
  </View>
);

Problem.propTypes = {
  busy: PropTypes.bool,
  icon: PropTypes.string.isRequired,
  onRetry: PropTypes.func.isRequired,
  text: PropTypes.string.isRequired,
};
