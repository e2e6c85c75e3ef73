import { isDelivered } from 'markdown-vault/core/integrations.js';
import PropTypes from 'prop-types';

import { Row, Text } from '../../../components';
import { formatDate, GLYPHS, WORDS } from '../../../modules';

export const Delivery = ({ delivery }) => {
  const { createdAt, event, path, statusCode } = delivery;
  const delivered = isDelivered(statusCode);

  return (
    <Row caption={path} icon={delivered ? GLYPHS.check : GLYPHS.alert} meta={formatDate(createdAt)} title={event}>
      <Text color={delivered ? 'success' : 'error'} size="caption">
        {WORDS.webhooks.outcome(delivery, delivered)}
      </Text>
    </Row>
  );
};

Delivery.propTypes = { delivery: PropTypes.object.isRequired };
