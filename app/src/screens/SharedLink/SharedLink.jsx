import PropTypes from 'prop-types';

import { Visit } from './components/Visit';

/** A second link arrives as new parameters of this screen, and starts it afresh. */
export const SharedLink = ({ route }) => {
  const { server, token } = route.params;

  return <Visit key={`${server} ${token}`} server={server} token={token} />;
};

SharedLink.propTypes = { route: PropTypes.object.isRequired };
