import { useState } from 'react';

import { Button, Field, Sheet, Text } from '../../components';
import { useQuestion, useTask } from '../../contexts';
import { messageOf } from '../../modules';

export const Prompt = () => {
  const { answer, question } = useQuestion();
  const { action, danger, initial = '', input, label, message, mustEqual, onSubmit = (text) => text, title } = question;
  const [text, setText] = useState(initial);

  const ready = mustEqual === undefined ? text.trim() !== '' : text.trim() === mustEqual.trim();
  const submit = useTask(async () => answer((await onSubmit(text.trim())) ?? true));

  const handleChange = (next) => {
    setText(next);
    submit.reset();
  };

  const handleSubmit = () => ready && submit.run();

  return (
    <Sheet
      footer={
        <Button busy={submit.busy} disabled={!ready} onPress={handleSubmit} variant={danger ? 'danger' : 'primary'}>
          {action}
        </Button>
      }
      title={title}
    >
      {Boolean(message) && <Text color="muted">{message}</Text>}
      <Field
        autoCorrect={false}
        autoFocus
        blurOnSubmit={false}
        enterKeyHint="done"
        error={submit.error && messageOf(submit.error)}
        label={label}
        onChangeText={handleChange}
        onSubmitEditing={handleSubmit}
        selectTextOnFocus={text === initial}
        value={text}
        {...input}
      />
    </Sheet>
  );
};
