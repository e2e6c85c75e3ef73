import PropTypes from 'prop-types';

import { Banner, Button, Text } from '../../../components';
import { useDialogs } from '../../../contexts';
import { GLYPHS, WORDS } from '../../../modules';

const CALM_GLYPHS = { idle: GLYPHS.synced, syncing: GLYPHS.syncing };

/** How a drive's last sync went, and the one or two things to do about it. */
export const Status = ({ connector, onReconnect, onSync }) => {
  const { confirm } = useDialogs();
  const { lastError, pendingDeletions, status } = connector;
  const troubled = !(status in CALM_GLYPHS);

  const handleDelete = async () =>
    (await confirm({ ...WORDS.drives.deleteQuestion(pendingDeletions), danger: true })) && onSync('confirm');

  const renderActions = () => {
    if (status === 'disconnected') return <Button onPress={onReconnect}>{WORDS.drives.reconnect}</Button>;
    if (status === 'error' && pendingDeletions > 0) {
      return (
        <>
          <Button onPress={() => onSync('keep')}>{WORDS.drives.keep}</Button>
          <Button onPress={handleDelete} variant="quiet">
            {WORDS.drives.deleteToo(pendingDeletions)}
          </Button>
        </>
      );
    }

    return (
      <Button busy={status === 'syncing'} icon={GLYPHS.syncing} onPress={() => onSync()}>
        {WORDS.drives.syncNow}
      </Button>
    );
  };

  return (
    <>
      <Banner accent={troubled} icon={CALM_GLYPHS[status] ?? GLYPHS.alert}>
        {WORDS.drives.status[status](connector)}
      </Banner>
      {troubled && <Text selectable>{lastError}</Text>}
      {renderActions()}
    </>
  );
};

Status.propTypes = {
  connector: PropTypes.object.isRequired,
  onReconnect: PropTypes.func.isRequired,
  onSync: PropTypes.func.isRequired,
};
