import { useNavigation } from '@react-navigation/native';
import PropTypes from 'prop-types';

import { style } from './Notice.style';
import { Banner } from '../../../components';
import { useApp, useReplica, useToast } from '../../../contexts';
import { GLYPHS, messageOf, WORDS } from '../../../modules';
import { useSessionState } from '../hooks/useSessionState';

/** The one thing about this note that most needs the user, if there is any. */
export const Notice = ({ session, vaultId }) => {
  const { error, id, isDeleted, isRemoved, live } = useSessionState(session, (state) => state);
  const navigation = useNavigation();
  const { replica } = useApp();
  const { toastError } = useToast();
  const conflict = useReplica(({ conflicts }) =>
    conflicts.find(({ noteId, originalId }) => [noteId, originalId].includes(id)),
  );
  const refusal = useReplica(({ queue }) => queue.find((change) => change.docId === id && change.refusal)?.refusal);
  const { notices } = WORDS.editor;
  const failure = error ?? live?.error;

  const notice = [
    failure && { icon: GLYPHS.alert, onPress: session.save, text: notices.notSaved(messageOf(failure)) },
    isRemoved && { icon: GLYPHS.viewOnly, text: notices.removed },
    refusal && { icon: GLYPHS.alert, onPress: () => navigation.push('Queue'), text: notices.refused(refusal.message) },
    isDeleted && {
      icon: GLYPHS.trash,
      onPress: () => replica.vault(vaultId).restoreNote(id).catch(toastError),
      text: notices.deleted,
    },
    conflict && {
      icon: GLYPHS.conflict,
      onPress: () => navigation.replace('Conflict', { noteId: conflict.noteId, vaultId }),
      text: conflict.noteId === id ? notices.conflictCopy : notices.conflictOriginal,
    },
  ].find(Boolean);

  return notice ? (
    <Banner accent icon={notice.icon} onPress={notice.onPress} style={style.notice}>
      {notice.text}
    </Banner>
  ) : null;
};

Notice.propTypes = {
  session: PropTypes.object.isRequired,
  vaultId: PropTypes.string.isRequired,
};
