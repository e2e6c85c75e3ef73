import { Pressable, View } from '@satoshi-ltd/nano-design';
import PropTypes from 'prop-types';
import { Platform } from 'react-native';

import { style } from './Chip.style';
import { Icon } from '../Icon';
import { Text } from '../Text';

// Browsers announce a toggle button as pressed; phones know only selected.
const STATE = Platform.OS === 'web' ? 'aria-pressed' : 'aria-selected';

export const Chip = ({ children, icon, onPress, selected, ...others }) => {
  const color = selected ? 'onAccent' : 'content';

  return (
    <Pressable onPress={onPress} role="button" {...{ [STATE]: selected }} {...others} style={style.target}>
      <View row style={[style.chip, selected && style.selected]}>
        {icon && <Icon color={color} name={icon} size="caption" />}
        <Text bold color={color} lines={1} size="caption" style={style.label}>
          {children}
        </Text>
      </View>
    </Pressable>
  );
};

Chip.propTypes = {
  children: PropTypes.node,
  icon: PropTypes.string,
  onPress: PropTypes.func,
  selected: PropTypes.bool,
};
