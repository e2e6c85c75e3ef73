import { Pressable, View } from '@satoshi-ltd/nano-design';
import PropTypes from 'prop-types';

import { style } from './Banner.style';
import { GLYPHS } from '../../modules';
import { Icon } from '../Icon';
import { Text } from '../Text';

/** One line of news. Lemon when it asks for attention; with `onPress` it leads somewhere. */
export const Banner = ({ accent = false, children, icon, onPress, style: extra, ...others }) => {
  const Body = onPress ? Pressable : View;
  const color = accent ? 'onAccent' : 'content';

  return (
    <Body
      {...(onPress && { onPress, role: 'button' })}
      {...others}
      style={[style.banner, accent && style.accent, extra]}
    >
      <Icon color={color} name={icon} />
      <Text aria-live="polite" color={color} size="caption" style={style.text}>
        {children}
      </Text>
      {onPress && <Icon color={color} name={GLYPHS.forward} />}
    </Body>
  );
};

Banner.propTypes = {
  accent: PropTypes.bool,
  children: PropTypes.node,
  icon: PropTypes.string.isRequired,
  onPress: PropTypes.func,
  style: PropTypes.any,
};
