import { stemOf } from 'markdown-vault/core';
import PropTypes from 'prop-types';

import { Backlink } from './Backlink';
import { Related } from './Related';
import { Heading, List, Text } from '../../../components';
import { WORDS } from '../../../modules';
import { useBacklinks } from '../hooks/useBacklinks';

/** The notes that link to this one, and then those that are close to it in meaning. */
export const Connections = ({ entry, onOpen, style, vaultId }) => {
  const backlinks = useBacklinks(vaultId, entry.id);

  return (
    <List
      ListEmptyComponent={
        <Text color="muted" size="caption">
          {backlinks ? WORDS.editor.noBacklinks(stemOf(entry.path)) : WORDS.loading}
        </Text>
      }
      ListFooterComponent={<Related noteId={entry.id} onOpen={onOpen} />}
      ListHeaderComponent={<Heading>{WORDS.editor.backlinks}</Heading>}
      data={backlinks}
      initialNumToRender={8}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => <Backlink onOpen={onOpen} source={item} targetId={entry.id} vaultId={vaultId} />}
      style={style}
      tabIndex={0}
    />
  );
};

Connections.propTypes = {
  entry: PropTypes.object.isRequired,
  onOpen: PropTypes.func.isRequired,
  style: PropTypes.any,
  vaultId: PropTypes.string.isRequired,
};
