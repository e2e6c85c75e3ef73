import PropTypes from 'prop-types';
import { Text as NativeText } from 'react-native';

import { style } from './Text.style';
import { MAX_FONT_SCALE } from '../../theme';

const familyOf = ({ bold, code, serif }) => {
  if (code) return style.code;
  if (serif) return bold ? style.serifBold : style.serif;

  return bold ? style.bold : style.regular;
};

/** Stands in for nano-design's Text, which ignores the reader's font size setting. */
export const Text = ({
  bold,
  center,
  code,
  color = 'content',
  lines,
  serif,
  size = 'body',
  style: extra,
  ...others
}) => (
  <NativeText
    maxFontSizeMultiplier={MAX_FONT_SCALE}
    numberOfLines={lines}
    {...others}
    style={[familyOf({ bold, code, serif }), style[size], style[color], center && style.center, extra]}
  />
);

Text.propTypes = {
  bold: PropTypes.bool,
  center: PropTypes.bool,
  code: PropTypes.bool,
  color: PropTypes.oneOf(['base', 'content', 'error', 'muted', 'onAccent', 'success']),
  lines: PropTypes.number,
  serif: PropTypes.bool,
  size: PropTypes.oneOf(['display', 'title', 'subtitle', 'body', 'caption', 'tiny']),
  style: PropTypes.any,
};
