import { Pressable } from '@satoshi-ltd/nano-design';
import PropTypes from 'prop-types';
import { ActivityIndicator } from 'react-native';

import { style } from './Button.style';
import { token } from '../../theme';
import { Icon } from '../Icon';
import { Text } from '../Text';

const INK = {
  accent: 'onAccent',
  danger: 'base',
  outlined: 'content',
  plain: 'content',
  primary: 'base',
  quiet: 'content',
};

/** A pill that grows with large text, which nano-design's Button does not. */
export const Button = ({
  busy = false,
  children,
  disabled = false,
  icon,
  onPress,
  small = false,
  style: extra,
  variant = 'primary',
  ...others
}) => {
  const idle = disabled || busy;
  const color = idle ? 'muted' : INK[variant];

  return (
    <Pressable
      aria-busy={busy}
      disabled={idle}
      onPress={onPress}
      role="button"
      {...others}
      style={[style.button, small && style.small, style[idle && variant !== 'plain' ? 'quiet' : variant], extra]}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={token('$colorContentLight')} />
      ) : (
        icon && <Icon color={color} name={icon} />
      )}
      <Text bold center color={color} size={small ? 'caption' : 'body'} style={style.label}>
        {children}
      </Text>
    </Pressable>
  );
};

Button.propTypes = {
  busy: PropTypes.bool,
  children: PropTypes.node,
  disabled: PropTypes.bool,
  icon: PropTypes.string,
  onPress: PropTypes.func,
  small: PropTypes.bool,
  style: PropTypes.any,
  variant: PropTypes.oneOf(Object.keys(INK)),
};
