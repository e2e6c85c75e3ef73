import PropTypes from 'prop-types';
import { useState } from 'react';

import { Opening, OpenNote } from './components';
import { ErrorState, Screen } from '../../components';
import { useNoteToEdit } from '../../contexts';
import { WORDS } from '../../modules';

export const Editor = ({ navigation, route: { params } }) => {
  const { noteId, vaultId } = params;

  // When the open text moves to another note, as in a conflict, the route follows it and nothing is reopened.
  const [moved, setMoved] = useState({});
  const openedId = moved.to === noteId || moved.via === noteId ? moved.from : noteId;

  const { data: note, error, reload } = useNoteToEdit(vaultId, openedId);

  const handleMove = (id) => {
    setMoved({ from: openedId, to: id, via: noteId });
    navigation.setParams({ noteId: id });
  };

  if (note) return <OpenNote key={openedId} note={note} onMove={handleMove} params={params} />;

  if (!error) return <Opening />;

  return (
    <Screen>
      <ErrorState error={error} onRetry={reload} title={WORDS.editor.cannotOpen} />
    </Screen>
  );
};

Editor.propTypes = {
  navigation: PropTypes.object.isRequired,
  route: PropTypes.object.isRequired,
};
