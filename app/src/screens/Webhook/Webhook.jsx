import PropTypes from 'prop-types';
import { useCallback } from 'react';

import { Controls } from './components/Controls';
import { Delivery } from './components/Delivery';
import { style } from './Webhook.style';
import { Awaited, List, Screen, Text } from '../../components';
import { useApp, useWatchedLoad } from '../../contexts';
import { WORDS } from '../../modules';

export const Webhook = ({ route }) => {
  const { webhookId: id } = route.params;
  const { client } = useApp();
  const watched = useWatchedLoad(
    useCallback(() => Promise.all([client.getWebhook({ id }), client.listWebhookDeliveries({ id })]), [client, id]),
  );

  return (
    <Screen scroll={false}>
      <Awaited load={watched}>
        {([webhook, deliveries]) => (
          <List
            data={deliveries}
            ListEmptyComponent={<Text color="muted">{WORDS.webhooks.emptyLog}</Text>}
            ListHeaderComponent={<Controls onChange={watched.reload} webhook={webhook} />}
            ListHeaderComponentStyle={style.header}
            renderItem={({ item }) => <Delivery delivery={item} />}
          />
        )}
      </Awaited>
    </Screen>
  );
};

Webhook.propTypes = { route: PropTypes.object.isRequired };
