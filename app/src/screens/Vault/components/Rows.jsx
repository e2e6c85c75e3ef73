import { folderOf } from 'markdown-vault/core/paths.js';
import PropTypes from 'prop-types';
import { useCallback } from 'react';

import { TreeRow } from './TreeRow';
import { Heading, IconButton, List, Row } from '../../../components';
import { formatDate, GLYPHS, WORDS } from '../../../modules';
import { style } from '../Vault.style';

const RENDER = {
  create: ({ query }, on) => (
    <Row
      caption={WORDS.notes.createNamedCaption}
      icon={GLYPHS.newNote}
      onPress={() => on.create(query)}
      title={WORDS.notes.createNamed(query)}
    />
  ),
  heading: ({ ofTree, title }, on) => (
    <Heading
      action={
        ofTree && (
          <IconButton
            icon={GLYPHS.newFolder}
            label={WORDS.notes.newFolder}
            onPress={on.newFolder}
            style={style.headingAction}
          />
        )
      }
    >
      {title}
    </Heading>
  ),
  note: ({ entry, first }, on) => (
    <Row
      accent={first}
      caption={folderOf(entry.path)}
      icon={GLYPHS.note}
      meta={formatDate(entry.updatedAt)}
      testID="note-row"
      onLongPress={() => on.menu(entry)}
      onPress={() => on.open(entry)}
      title={entry.title}
    />
  ),
  search: ({ first, query }, on) => (
    <Row
      accent={first}
      caption={WORDS.notes.searchTextCaption}
      icon={GLYPHS.search}
      onPress={() => on.search(query)}
      title={WORDS.notes.searchText(query)}
    />
  ),
  tree: ({ depth, entry, expanded }, on) => (
    <TreeRow depth={depth} entry={entry} expanded={expanded} onMenu={on.menu} onOpen={on.open} />
  ),
};

export const Rows = ({ handlers, rows, ...others }) => {
  const renderItem = useCallback(({ item }) => RENDER[item.type](item, handlers), [handlers]);

  return <List contentContainerStyle={style.rows} data={rows} renderItem={renderItem} {...others} />;
};

Rows.propTypes = { handlers: PropTypes.object.isRequired, rows: PropTypes.array.isRequired };
