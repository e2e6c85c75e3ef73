import { View } from '@satoshi-ltd/nano-design';
import PropTypes from 'prop-types';

import { useWide } from '../../../contexts';
import { hasLargeText } from '../../../theme';
import { style } from '../Vaults.style';

/** A place in the grid of vaults: two to a row on a phone, one more on a wide window, one fewer for large text. */
export const Cell = ({ children }) => {
  const columns = (useWide() ? 3 : 2) - (hasLargeText() ? 1 : 0);

  return <View style={[style.cell, { width: `${100 / columns}%` }]}>{children}</View>;
};

Cell.propTypes = { children: PropTypes.node };
