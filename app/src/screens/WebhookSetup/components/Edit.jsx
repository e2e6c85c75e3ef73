import { useNavigation } from '@react-navigation/native';
import PropTypes from 'prop-types';
import { useCallback } from 'react';

import { WebhookForm } from './WebhookForm';
import { Awaited, Heading } from '../../../components';
import { useApp, useLoad } from '../../../contexts';
import { WORDS } from '../../../modules';

export const Edit = ({ id }) => {
  const navigation = useNavigation();
  const { client } = useApp();
  const found = useLoad(useCallback(() => client.getWebhook({ id }), [client, id]));

  const handleSubmit = async (choices, markSaved) => {
    await client.updateWebhook({ ...choices, id });
    markSaved();
    navigation.popTo('Webhook', { webhookId: id });
  };

  return (
    <>
      <Heading level={1}>{WORDS.webhooks.edit}</Heading>
      <Awaited load={found}>{(webhook) => <WebhookForm onSubmit={handleSubmit} webhook={webhook} />}</Awaited>
    </>
  );
};

Edit.propTypes = { id: PropTypes.string.isRequired };
