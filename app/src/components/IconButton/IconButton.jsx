import { Pressable, View } from '@satoshi-ltd/nano-design';
import PropTypes from 'prop-types';

import { style } from './IconButton.style';
import { Icon } from '../Icon';

const INK = {
  accent: 'onAccent',
  floating: 'onAccent',
  muted: 'muted',
  plain: 'content',
  primary: 'base',
  quiet: 'content',
};

/** A round button with a thumb-sized target. `floating` is a screen's one main action. */
export const IconButton = ({ disabled = false, icon, label, onPress, style: extra, variant = 'plain', ...others }) => (
  <Pressable
    aria-label={label}
    disabled={disabled}
    onPress={onPress}
    role="button"
    {...others}
    style={[style.target, disabled && style.disabled, extra]}
  >
    <View style={[style.disc, style[variant]]}>
      <Icon
        color={INK[variant]}
        name={icon}
        size={variant === 'plain' || variant === 'floating' ? 'title' : 'subtitle'}
      />
    </View>
  </Pressable>
);

IconButton.propTypes = {
  disabled: PropTypes.bool,
  icon: PropTypes.string.isRequired,
  label: PropTypes.string.isRequired,
  onPress: PropTypes.func,
  style: PropTypes.any,
  variant: PropTypes.oneOf(Object.keys(INK)),
};
