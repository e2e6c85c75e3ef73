import { Card as NanoCard } from '@satoshi-ltd/nano-design';
import PropTypes from 'prop-types';

import { style } from './Card.style';

/** A grey or lemon panel; with `onPress`, a button. */
export const Card = ({ accent = false, onPress, style: extra, ...others }) => (
  <NanoCard
    color={accent ? 'accent' : 'border'}
    {...(onPress && { onPress, role: 'button' })}
    {...others}
    style={[style.card, extra]}
  />
);

Card.propTypes = { accent: PropTypes.bool, onPress: PropTypes.func, style: PropTypes.any };
