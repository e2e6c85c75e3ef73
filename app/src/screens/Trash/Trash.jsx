import { folderOf } from 'markdown-vault/core/paths.js';
import PropTypes from 'prop-types';
import { useMemo } from 'react';

import { style } from './Trash.style';
import { Button, EmptyState, Heading, List, LoadingState, Row, Screen, Text } from '../../components';
import { useToast, useVault } from '../../contexts';
import { formatDate, GLYPHS, labelOf, WORDS } from '../../modules';

export const Trash = ({ navigation, route }) => {
  const { vaultId } = route.params;
  const { toast, toastError } = useToast();
  const view = useVault(vaultId);
  const entries = useMemo(() => view.vault.trash(), [view]);

  const handleRestore = (entry) =>
    view.vault.restoreNote(entry.id).then(({ id, kind, path }) => {
      const open = { label: WORDS.open, onPress: () => navigation.navigate('Editor', { noteId: id, vaultId }) };
      toast(WORDS.trash.restored(path), kind === 'note' ? open : undefined);
    }, toastError);

  const renderEntry = ({ item }) => (
    <Row
      caption={[formatDate(item.deletedAt), folderOf(item.path)].filter(Boolean).join(' · ')}
      icon={item.kind === 'note' ? GLYPHS.note : GLYPHS.file}
      title={labelOf(item)}
      trailing={
        <Button
          aria-label={WORDS.trash.restoreNamed(labelOf(item))}
          onPress={() => handleRestore(item)}
          small
          style={style.restore}
          variant="quiet"
        >
          {WORDS.trash.restore}
        </Button>
      }
    />
  );

  return (
    <Screen scroll={false}>
      <List
        data={entries}
        ListEmptyComponent={
          view.loaded ? (
            <EmptyState caption={WORDS.trash.caption} icon={GLYPHS.trash} title={WORDS.trash.emptyTitle} />
          ) : (
            <LoadingState />
          )
        }
        ListHeaderComponent={
          <>
            <Heading level={1}>{WORDS.trash.title}</Heading>
            {entries.length > 0 && (
              <Text color="muted" size="caption">
                {WORDS.trash.caption}
              </Text>
            )}
          </>
        }
        ListHeaderComponentStyle={style.header}
        renderItem={renderEntry}
      />
    </Screen>
  );
};

Trash.propTypes = { navigation: PropTypes.object.isRequired, route: PropTypes.object.isRequired };
