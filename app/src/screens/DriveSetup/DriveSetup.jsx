import PropTypes from 'prop-types';

import { Connect } from './components/Connect';
import { Reconnect } from './components/Reconnect';

/** Connects a drive, or with `connectorId` replaces the credentials of one. */
export const DriveSetup = ({ route }) =>
  route.params?.connectorId ? <Reconnect id={route.params.connectorId} /> : <Connect />;

DriveSetup.propTypes = { route: PropTypes.object.isRequired };
