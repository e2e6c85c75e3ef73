import PropTypes from 'prop-types';
import { useMemo } from 'react';
import { FlatList } from 'react-native';

import { Chip } from '../../../components';
import { useWide } from '../../../contexts';
import { GLYPHS, WORDS } from '../../../modules';
import { tagChips } from '../modules/tagChips';
import { style } from '../Vault.style';

export const TagChips = ({ chosen, onChoose, tags }) => {
  const chips = useMemo(() => tagChips(tags, chosen), [chosen, tags]);
  const wide = useWide();
  if (chips.length === 0) return null;

  return (
    <FlatList
      aria-label={WORDS.notes.tags}
      contentContainerStyle={style.chips}
      data={chips}
      horizontal
      // Each level starts at its first chip.
      key={chips.at(-1).tag}
      keyboardShouldPersistTaps="handled"
      keyExtractor={({ tag }) => tag}
      renderItem={({ item }) => (
        <Chip
          aria-label={item.tag}
          icon={item.nested ? GLYPHS.forward : GLYPHS.tag}
          onPress={() => onChoose(item.leadsTo)}
          selected={item.selected}
        >
          {item.label}
        </Chip>
      )}
      role="group"
      // A mouse cannot swipe.
      showsHorizontalScrollIndicator={wide}
      style={style.chipRow}
      windowSize={3}
    />
  );
};

TagChips.propTypes = {
  chosen: PropTypes.string,
  onChoose: PropTypes.func.isRequired,
  tags: PropTypes.array.isRequired,
};
