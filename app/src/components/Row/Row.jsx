import { Pressable, View } from '@satoshi-ltd/nano-design';
import PropTypes from 'prop-types';

import { style } from './Row.style';
import { GLYPHS } from '../../modules';
import { hasLargeText } from '../../theme';
import { Icon } from '../Icon';
import { Text } from '../Text';

const META_FONT_SCALE = 1.3;

/**
 * A list row: round icon, title, caption, and `meta` (a date) on the right. With `tile` it is a settings row,
 * and `ruled` parts it from the next one.
 * `trailing` holds controls of its own, so it sits beside the pressable part and not inside it.
 */
export const Row = ({
  accent = false,
  caption,
  children,
  danger = false,
  icon,
  meta,
  onPress,
  ruled = false,
  style: extra,
  tile = false,
  title,
  trailing,
  ...others
}) => {
  const Body = onPress ? Pressable : View;
  const lines = hasLargeText() ? 2 : 1;
  const lemon = accent || tile;

  return (
    <View row style={extra}>
      <Body {...(onPress && { onPress, role: 'button' })} {...others} style={[style.body, tile && style.settings]}>
        {icon && (
          <View style={[style.badge, tile && style.tile, lemon && style.accent]}>
            <Icon color={lemon ? 'onAccent' : danger ? 'error' : 'content'} name={icon} />
          </View>
        )}
        <View flex>
          <View row style={style.line}>
            <Text
              bold={!tile}
              color={danger ? 'error' : 'content'}
              lines={tile ? undefined : lines}
              style={style.title}
            >
              {title}
            </Text>
            {Boolean(meta) && (
              <Text color="muted" maxFontSizeMultiplier={META_FONT_SCALE} size="tiny">
                {meta}
              </Text>
            )}
          </View>
          {Boolean(caption) && (
            <Text color="muted" lines={tile ? undefined : lines} size="caption">
              {caption}
            </Text>
          )}
          {children}
        </View>
        {tile && onPress && !trailing && <Icon name={GLYPHS.forward} />}
      </Body>
      {trailing}
      {ruled && <View style={style.rule} />}
    </View>
  );
};

Row.propTypes = {
  accent: PropTypes.bool,
  caption: PropTypes.node,
  children: PropTypes.node,
  danger: PropTypes.bool,
  icon: PropTypes.string,
  meta: PropTypes.string,
  onPress: PropTypes.func,
  ruled: PropTypes.bool,
  style: PropTypes.any,
  tile: PropTypes.bool,
  title: PropTypes.node,
  trailing: PropTypes.node,
};
