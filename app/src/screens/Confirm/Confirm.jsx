import { Button, Sheet, Text } from '../../components';
import { useQuestion } from '../../contexts';
import { WORDS } from '../../modules';

export const Confirm = () => {
  const { answer, question } = useQuestion();
  const { action, cancel = WORDS.cancel, danger, message, title } = question;

  return (
    <Sheet
      footer={
        <>
          <Button onPress={() => answer(true)} variant={danger ? 'danger' : 'primary'}>
            {action}
          </Button>
          <Button onPress={() => answer(false)} variant="quiet">
            {cancel}
          </Button>
        </>
      }
      title={title}
    >
      <Text color="muted">{message}</Text>
    </Sheet>
  );
};
