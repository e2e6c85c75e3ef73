import PropTypes from 'prop-types';

import { IconButton } from '../../../components';
import { GLYPHS, WORDS } from '../../../modules';
import { useSessionState } from '../hooks/useSessionState';

const NEEDS = { redo: 'canRedo', undo: 'canUndo' };

export const FormatButton = ({ name, session }) => (
  <IconButton
    disabled={useSessionState(session, (state) => name in NEEDS && !state[NEEDS[name]])}
    icon={GLYPHS.formats[name]}
    label={WORDS.editor.formats[name]}
    onPress={() => session.host.run('format', name)}
  />
);

FormatButton.propTypes = {
  name: PropTypes.string.isRequired,
  session: PropTypes.object.isRequired,
};
