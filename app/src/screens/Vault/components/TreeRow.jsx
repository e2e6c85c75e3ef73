import { Pressable, View } from '@satoshi-ltd/nano-design';
import PropTypes from 'prop-types';
import { memo } from 'react';

import { Icon, IconButton, Text } from '../../../components';
import { formatNumber, GLYPHS, labelOf, WORDS } from '../../../modules';
import { style } from '../Vault.style';

const INDENT = 16;
// Deeper rows stop moving right, or their names would have no room.
const DEEPEST_INDENT = 6;
const ICONS = { file: GLYPHS.file, folder: GLYPHS.folder, note: GLYPHS.note };

const Line = ({ depth, entry, expanded, onMenu, onOpen }) => {
  const name = labelOf(entry);
  const folder = entry.kind === 'folder';

  return (
    <View row>
      <Pressable
        {...(folder && { 'aria-expanded': expanded, 'aria-label': WORDS.notes.folderLabel(name, entry.noteCount) })}
        onLongPress={() => onMenu(entry)}
        onPress={() => onOpen(entry)}
        role="button"
        style={[style.treeRow, { paddingLeft: Math.min(depth, DEEPEST_INDENT) * INDENT }]}
      >
        <View style={[style.treeIcon, expanded && style.openFolder]}>
          <Icon
            color={expanded ? 'onAccent' : folder ? 'content' : 'muted'}
            name={expanded ? GLYPHS.folderOpen : ICONS[entry.kind]}
          />
        </View>
        <Text bold={folder} color={entry.kind === 'file' ? 'muted' : 'content'} lines={1} style={style.fill}>
          {name}
        </Text>
        {entry.noteCount > 0 && (
          <Text color="muted" size="caption">
            {formatNumber(entry.noteCount)}
          </Text>
        )}
      </Pressable>
      <IconButton
        icon={GLYPHS.more}
        label={WORDS.moreAbout(name)}
        onPress={() => onMenu(entry)}
        style={style.edge}
        variant="muted"
      />
    </View>
  );
};

Line.propTypes = {
  depth: PropTypes.number.isRequired,
  entry: PropTypes.object.isRequired,
  expanded: PropTypes.bool.isRequired,
  onMenu: PropTypes.func.isRequired,
  onOpen: PropTypes.func.isRequired,
};

export const TreeRow = memo(Line);
