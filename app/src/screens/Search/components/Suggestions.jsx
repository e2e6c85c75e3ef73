import PropTypes from 'prop-types';
import { ScrollView } from 'react-native';

import { Chip } from '../../../components';
import { useWide } from '../../../contexts';
import { GLYPHS, WORDS } from '../../../modules';
import { style } from '../Search.style';

const ICONS = { path: GLYPHS.folder, tag: GLYPHS.tag };

export const Suggestions = ({ onChoose, suggestions }) => (
  <ScrollView
    aria-label={WORDS.search.suggestions}
    contentContainerStyle={style.suggestions}
    horizontal
    keyboardShouldPersistTaps="handled"
    role="group"
    showsHorizontalScrollIndicator={useWide()}
    style={style.suggestionRow}
  >
    {suggestions.map(({ kind, query, value }) => (
      <Chip icon={ICONS[kind]} key={value} onPress={() => onChoose(query)}>
        {value}
      </Chip>
    ))}
  </ScrollView>
);

Suggestions.propTypes = { onChoose: PropTypes.func.isRequired, suggestions: PropTypes.array.isRequired };
