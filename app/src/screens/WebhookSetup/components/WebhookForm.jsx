import { View } from '@satoshi-ltd/nano-design';
import { WEBHOOK_EVENTS, webhookFaults } from 'markdown-vault/core/integrations.js';
import PropTypes from 'prop-types';
import { useController } from 'react-hook-form';

import { Chip, FormButton, FormFault, FormField, Text } from '../../../components';
import { useDiscardGuard, useForm } from '../../../contexts';
import { GLYPHS, WORDS } from '../../../modules';
import { style } from '../WebhookSetup.style';

/** `onSubmit` gets the choices, and the function that lets the screen be left without a question. */
export const WebhookForm = ({ onSubmit, webhook: { events, id, url } }) => {
  const form = useForm({
    blames: { address_not_allowed: 'url', invalid_url: 'url' },
    initial: { events, secret: '', url },
    onSubmit: (choices) => onSubmit(choices, markSaved),
    rules: webhookFaults,
  });
  const markSaved = useDiscardGuard(form.formState.isDirty);
  const { onChange, value: chosen } = useController({ control: form.control, name: 'events' }).field;

  const handleToggle = (event) => onChange(WEBHOOK_EVENTS.filter((each) => chosen.includes(each) !== (each === event)));

  return (
    <View gap>
      <Text color="muted">{WORDS.webhooks.intro}</Text>
      <FormField
        form={form}
        inputMode="url"
        label={WORDS.webhooks.url}
        name="url"
        next="secret"
        placeholder={WORDS.webhooks.urlExample}
      />
      <View aria-label={WORDS.webhooks.when} role="group">
        <Text bold size="caption">
          {WORDS.webhooks.when}
        </Text>
        <View row style={style.events}>
          {WEBHOOK_EVENTS.map((event) => (
            <Chip
              icon={chosen.includes(event) ? GLYPHS.check : GLYPHS.add}
              key={event}
              onPress={() => handleToggle(event)}
              selected={chosen.includes(event)}
            >
              {WORDS.webhooks.events[event]}
            </Chip>
          ))}
        </View>
        <FormFault form={form} name="events" />
      </View>
      <FormField
        form={form}
        hint={id ? WORDS.webhooks.newSecretHint : WORDS.webhooks.secretHint}
        label={id ? WORDS.webhooks.newSecret : WORDS.webhooks.secret}
        name="secret"
        secret
      />
      <FormButton form={form}>{id ? WORDS.save : WORDS.webhooks.submit}</FormButton>
    </View>
  );
};

WebhookForm.propTypes = { onSubmit: PropTypes.func.isRequired, webhook: PropTypes.object.isRequired };
