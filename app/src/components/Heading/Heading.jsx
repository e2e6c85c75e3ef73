import { View } from '@satoshi-ltd/nano-design';
import PropTypes from 'prop-types';

import { style } from './Heading.style';
import { Text } from '../Text';

const LEVELS = {
  1: { serif: true, size: 'title' },
  2: { serif: true, size: 'subtitle' },
  3: { size: 'caption' },
};

/** Level 1 names a screen or sheet, 2 a section, 3 a group of rows. `action` sits at its right. */
export const Heading = ({ action, children, level = 2, lines }) => (
  <View row style={[style.heading, level > 1 && style.section]}>
    <Text aria-level={level} bold lines={lines} role="heading" style={style.text} {...LEVELS[level]}>
      {children}
    </Text>
    {action}
  </View>
);

Heading.propTypes = {
  action: PropTypes.node,
  children: PropTypes.node,
  level: PropTypes.oneOf([1, 2, 3]),
  lines: PropTypes.number,
};
