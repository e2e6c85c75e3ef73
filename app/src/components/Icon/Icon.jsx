import { Icon as NanoIcon } from '@satoshi-ltd/nano-design';
import PropTypes from 'prop-types';

import { token } from '../../theme';

const NANO_COLORS = { muted: 'contentLight' };

/** Decoration only: the control or text beside it carries the name. */
export const Icon = ({ color = 'content', name, size = 'subtitle', style }) => (
  <NanoIcon
    aria-hidden
    color={color === 'onAccent' ? token('$colorOnAccent') : (NANO_COLORS[color] ?? color)}
    name={name}
    style={style}
    {...{ [size]: true }}
  />
);

Icon.propTypes = {
  color: PropTypes.oneOf(['base', 'content', 'error', 'muted', 'onAccent', 'success']),
  name: PropTypes.string.isRequired,
  size: PropTypes.oneOf(['title', 'subtitle', 'caption', 'tiny']),
  style: PropTypes.any,
};
