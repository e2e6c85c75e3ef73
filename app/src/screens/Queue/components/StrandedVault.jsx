import PropTypes from 'prop-types';

import { Button, Card, Fault, Text } from '../../../components';
import { useApp, useDialogs, useNoteActions, useTask } from '../../../contexts';
import { WORDS } from '../../../modules';
import { style } from '../Queue.style';

/** The decision about a vault that the server has lost history of, or that was deleted while edits waited here. */
export const StrandedVault = ({ vault: { id, name, state } }) => {
  const { replica } = useApp();
  const { confirm } = useDialogs();
  const { exportVault } = useNoteActions(id);
  const lost = state === 'lost';

  const upload = useTask(() => replica.recoverVault(id));
  const giveUp = useTask(async () => {
    if (!(await confirm({ ...(lost ? WORDS.queue.takeServerQuestion : WORDS.queue.forgetQuestion), danger: true })))
      return;
    await (lost ? replica.recoverVault(id, { upload: false }) : replica.forgetVault(id));
  });
  const error = upload.error ?? giveUp.error;

  return (
    <Card style={style.card}>
      <Text bold>{WORDS.sync[state](name)}</Text>
      <Text color="muted" size="caption">
        {lost ? WORDS.queue.lostCaption : WORDS.queue.deletedCaption}
      </Text>
      <Fault error={error} />
      {lost && (
        <Button busy={upload.busy} onPress={upload.run} small>
          {WORDS.queue.upload}
        </Button>
      )}
      <Button onPress={exportVault} small variant={lost ? 'outlined' : 'primary'}>
        {WORDS.exporting.title}
      </Button>
      <Button onPress={giveUp.run} small variant="plain">
        {lost ? WORDS.queue.takeServer : WORDS.queue.forget}
      </Button>
    </Card>
  );
};

StrandedVault.propTypes = { vault: PropTypes.object.isRequired };
