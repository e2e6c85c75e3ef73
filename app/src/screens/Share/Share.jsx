import { SHARED } from 'markdown-vault/sdk';
import PropTypes from 'prop-types';
import { ScrollView } from 'react-native';

import { Invitation } from './components/Invitation';
import { Ways } from './components/Ways';
import { style } from './Share.style';
import { Sheet } from '../../components';
import { useReplica } from '../../contexts';
import { WORDS } from '../../modules';

export const Share = ({ route }) => {
  const { noteId, section, vaultId } = route.params;
  const title = useReplica((replica) => replica.vault(vaultId).get(noteId)?.title);

  if (vaultId === SHARED) return <Invitation noteId={noteId} />;

  return (
    <Sheet scroll={false} title={WORDS.share.title(title)}>
      <ScrollView contentContainerStyle={style.content} keyboardShouldPersistTaps="handled">
        <Ways first={section} noteId={noteId} />
      </ScrollView>
    </Sheet>
  );
};

Share.propTypes = { route: PropTypes.object.isRequired };
