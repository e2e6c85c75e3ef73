import { useNavigation } from '@react-navigation/native';
import PropTypes from 'prop-types';

import { Row, Text } from '../../../components';
import { useApp, useDialogs, useNoteActions, useToast, useVaultSummary } from '../../../contexts';
import { formatDate, GLYPHS, labelOf, WORDS } from '../../../modules';

export const ChangeRow = ({ change }) => {
  const { attempts, createdAt, docId, hasText, id, kind, op, refusal, vaultId } = change;
  const navigation = useNavigation();
  const { replica } = useApp();
  const { confirm, menu } = useDialogs();
  const { exportChanges } = useNoteActions();
  const { toastError } = useToast();
  const vault = useVaultSummary(vaultId);

  const handleDiscard = async () => {
    if (await confirm({ ...WORDS.queue.discardQuestion, danger: true })) await replica.discardChange(id);
  };

  const handleMenu = () =>
    menu({
      message: refusal?.message,
      options: [
        {
          icon: GLYPHS.syncing,
          label: WORDS.retry,
          onPress: () => (refusal ? replica.retryChange(id) : replica.sync()),
        },
        kind === 'note' &&
          !['delete', 'erase'].includes(op) && {
            icon: GLYPHS.note,
            label: WORDS.open,
            onPress: () => navigation.navigate('Editor', { noteId: docId, vaultId }),
          },
        hasText && { icon: GLYPHS.export, label: WORDS.queue.exportText, onPress: () => exportChanges([id]) },
        refusal && { danger: true, icon: GLYPHS.trash, label: WORDS.queue.discard, onPress: handleDiscard },
      ],
      title: labelOf(change),
    }).catch(toastError);

  const facts = [WORDS.queue.operations[op], vault?.name, !refusal && attempts > 1 && WORDS.queue.attempts(attempts)];

  return (
    <Row
      caption={facts.filter(Boolean).join(' · ')}
      icon={refusal ? GLYPHS.alert : GLYPHS.queued}
      meta={formatDate(createdAt)}
      onPress={handleMenu}
      title={labelOf(change)}
    >
      {refusal && (
        <Text color="error" size="caption">
          {refusal.message}
        </Text>
      )}
    </Row>
  );
};

ChangeRow.propTypes = { change: PropTypes.object.isRequired };
