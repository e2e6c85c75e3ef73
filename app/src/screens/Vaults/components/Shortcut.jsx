import { View } from '@satoshi-ltd/nano-design';
import PropTypes from 'prop-types';

import { Card, Icon, Text } from '../../../components';
import { hasLargeText } from '../../../theme';
import { style } from '../Vaults.style';

export const Shortcut = ({ accent = false, caption, icon, onPress, title }) => {
  const color = accent ? 'onAccent' : 'content';

  return (
    <Card accent={accent} onPress={onPress} style={style.shortcut}>
      <View row style={style.label}>
        <Icon color={color} name={icon} />
        <Text bold color={color} size="caption" style={style.shrink}>
          {title}
        </Text>
      </View>
      <Text color={color} lines={hasLargeText() ? 4 : 2} size="caption">
        {caption}
      </Text>
    </Card>
  );
};

Shortcut.propTypes = {
  accent: PropTypes.bool,
  caption: PropTypes.string,
  icon: PropTypes.string,
  onPress: PropTypes.func,
  title: PropTypes.string,
};
