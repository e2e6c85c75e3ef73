import { useNavigation } from '@react-navigation/native';
import { View } from '@satoshi-ltd/nano-design';
import { WEBHOOK_EVENTS } from 'markdown-vault/core/integrations.js';
import { useState } from 'react';

import { WebhookForm } from './WebhookForm';
import { Button, Heading, Secret, Text } from '../../../components';
import { useApp } from '../../../contexts';
import { WORDS } from '../../../modules';

const BLANK = { events: WEBHOOK_EVENTS, url: '' };

export const Add = () => {
  const navigation = useNavigation();
  const { client } = useApp();
  const [made, setMade] = useState();

  const show = ({ id }) => navigation.replace('Webhook', { webhookId: id });

  const handleSubmit = async (choices, markSaved) => {
    const webhook = await client.createWebhook(choices);
    markSaved();

    return choices.secret ? show(webhook) : setMade(webhook);
  };

  return (
    <>
      <Heading level={1}>{made ? WORDS.webhooks.added : WORDS.webhooks.add}</Heading>
      {made ? (
        <View gap>
          <Text color="muted">{WORDS.webhooks.signature}</Text>
          <Secret secret={made.secret} title={WORDS.webhooks.madeSecret} />
          <Button onPress={() => show(made)}>{WORDS.done}</Button>
        </View>
      ) : (
        <WebhookForm onSubmit={handleSubmit} webhook={BLANK} />
      )}
    </>
  );
};
