import PropTypes from 'prop-types';

import { messageOf } from '../../modules';
import { Text } from '../Text';

/** Says beside a control what went wrong. Without an `error` it draws nothing. */
export const Fault = ({ error }) =>
  error ? (
    <Text color="error" role="alert" size="caption">
      {messageOf(error)}
    </Text>
  ) : null;

Fault.propTypes = { error: PropTypes.object };
