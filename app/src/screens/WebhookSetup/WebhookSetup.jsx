import PropTypes from 'prop-types';

import { Add } from './components/Add';
import { Edit } from './components/Edit';
import { Screen } from '../../components';

/** Adds a webhook, or with `webhookId` changes one. */
export const WebhookSetup = ({ route }) => (
  <Screen>{route.params?.webhookId ? <Edit id={route.params.webhookId} /> : <Add />}</Screen>
);

WebhookSetup.propTypes = { route: PropTypes.object.isRequired };
