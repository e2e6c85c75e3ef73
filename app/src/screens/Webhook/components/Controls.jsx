import { useNavigation } from '@react-navigation/native';
import { View } from '@satoshi-ltd/nano-design';
import PropTypes from 'prop-types';

import { Banner, Button, Heading, Row, Text } from '../../../components';
import { useApp, useDialogs, useToast } from '../../../contexts';
import { GLYPHS, WORDS } from '../../../modules';

/** All that stands above a webhook's log. */
export const Controls = ({ onChange, webhook }) => {
  const navigation = useNavigation();
  const { client } = useApp();
  const { confirm } = useDialogs();
  const { toast, toastError } = useToast();
  const { active, events, failures, id, url } = webhook;
  const troubled = !active || failures > 0;

  const handleToggle = () => client.updateWebhook({ active: !active, id }).then(onChange, toastError);

  const handleDelete = async () => {
    if (!(await confirm({ ...WORDS.webhooks.deleteQuestion, danger: true }))) return;
    await client.deleteWebhook({ id });
    navigation.popTo('Integrations');
    toast(WORDS.webhooks.deleted);
  };

  return (
    <>
      <Heading level={1}>{WORDS.webhooks.one}</Heading>
      <View gap>
        <Text color="muted" lines={3} selectable>
          {url}
        </Text>
        <Banner accent={troubled} icon={troubled ? GLYPHS.alert : GLYPHS.check}>
          {WORDS.webhooks.status(webhook)}
        </Banner>
        {!active && (
          <>
            <Text>{WORDS.webhooks.inactive}</Text>
            <Button onPress={handleToggle}>{WORDS.webhooks.reactivate}</Button>
          </>
        )}
        <View>
          <Row
            caption={WORDS.webhooks.eventList(events)}
            icon={GLYPHS.hookEdit}
            onPress={() => navigation.navigate('WebhookSetup', { webhookId: id })}
            ruled
            tile
            title={WORDS.webhooks.edit}
          />
          {active && <Row icon={GLYPHS.hookPause} onPress={handleToggle} ruled tile title={WORDS.webhooks.pause} />}
          <Row
            danger
            icon={GLYPHS.trash}
            onPress={() => handleDelete().catch(toastError)}
            tile
            title={WORDS.webhooks.delete}
          />
        </View>
      </View>
      <Heading>{WORDS.webhooks.log}</Heading>
    </>
  );
};

Controls.propTypes = { onChange: PropTypes.func.isRequired, webhook: PropTypes.object.isRequired };
