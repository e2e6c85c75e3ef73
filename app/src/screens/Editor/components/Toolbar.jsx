import { View } from '@satoshi-ltd/nano-design';
import PropTypes from 'prop-types';

import { style } from './Bar.style';
import { Chip, IconButton } from '../../../components';
import { formatNumber, GLYPHS, WORDS } from '../../../modules';
import { useBacklinks } from '../hooks/useBacklinks';

/** Without `onToggleLinks` the backlinks are beside the note already, and the bar heads them. */
export const Toolbar = ({ entry, menu, onToggleLinks, showsLinks = false, vaultId }) => {
  const count = useBacklinks(vaultId, entry.id)?.length;

  return (
    <View
      aria-label={WORDS.editor.toolbar}
      role="toolbar"
      row
      style={[style.bar, style.tools, !onToggleLinks && style.bare]}
    >
      <View style={style.start}>
        {onToggleLinks && (
          <Chip icon={GLYPHS.backlinks} onPress={onToggleLinks} selected={showsLinks}>
            {count ? `${WORDS.editor.backlinks} ${formatNumber(count)}` : WORDS.editor.backlinks}
          </Chip>
        )}
      </View>
      <IconButton icon={GLYPHS.history} label={WORDS.editor.history} onPress={menu.history} />
      <IconButton icon={GLYPHS.collaborators} label={WORDS.editor.collaborators} onPress={menu.collaborators} />
      <IconButton icon={GLYPHS.share} label={WORDS.editor.share} onPress={menu.share} />
    </View>
  );
};

Toolbar.propTypes = {
  entry: PropTypes.object.isRequired,
  menu: PropTypes.object.isRequired,
  onToggleLinks: PropTypes.func,
  showsLinks: PropTypes.bool,
  vaultId: PropTypes.string.isRequired,
};
