import PropTypes from 'prop-types';

import { Text } from '../../../components';

/** The line under a drive or a webhook that says how it is doing. */
export const Standing = ({ children, troubled }) => (
  <Text bold={troubled} color={troubled ? 'error' : 'muted'} size="caption">
    {children}
  </Text>
);

Standing.propTypes = { children: PropTypes.node, troubled: PropTypes.bool.isRequired };
