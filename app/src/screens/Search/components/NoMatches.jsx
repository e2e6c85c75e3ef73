import PropTypes from 'prop-types';

import { Button, EmptyState } from '../../../components';
import { GLYPHS, WORDS } from '../../../modules';

const OTHER_MODE = { keyword: 'semantic', semantic: 'keyword' };

export const NoMatches = ({ indexing, mode, onMode }) => (
  <EmptyState
    caption={indexing ? WORDS.search.noneYet : WORDS.search.noneCaption[mode]}
    icon={GLYPHS.search}
    role="status"
    title={WORDS.search.none}
  >
    {onMode && (
      <Button onPress={() => onMode(OTHER_MODE[mode])} variant="quiet">
        {WORDS.search.tryMode[OTHER_MODE[mode]]}
      </Button>
    )}
  </EmptyState>
);

NoMatches.propTypes = {
  indexing: PropTypes.bool.isRequired,
  mode: PropTypes.string.isRequired,
  onMode: PropTypes.func,
};
