import { folderOf } from 'markdown-vault/core/paths.js';
import PropTypes from 'prop-types';
import { useMemo } from 'react';

import { style } from './Trash.style';
import { Button, EmptyState, Heading, IconButton, List, LoadingState, Row, Screen, Text } from '../../components';
import { useDialogs, useToast, useVault } from '../../contexts';
import { formatDate, GLYPHS, labelOf, WORDS } from '../../modules';

export const Trash = ({ navigation, route }) => {
  const { vaultId } = route.params;
  const { confirm } = useDialogs();
  const { toast, toastError } = useToast();
  const view = useVault(vaultId);
  const entries = useMemo(() => view.vault.trash(), [view]);

  const handleRestore = (entry) =>
    view.vault.restoreNote(entry.id).then(({ id, kind, path }) => {
      const open = { label: WORDS.open, onPress: () => navigation.navigate('Editor', { noteId: id, vaultId }) };
      toast(WORDS.trash.restored(path), kind === 'note' ? open : undefined);
    }, toastError);

  const handleErase = async (erased, question) => {
    if (!(await confirm({ ...question, action: WORDS.trash.erase, danger: true }))) return;
    await view.vault.eraseNotes(erased.map(({ id }) => id)).catch(toastError);
  };

  const renderEntry = ({ item }) => (
    <Row
      caption={[formatDate(item.deletedAt), folderOf(item.path)].filter(Boolean).join(' · ')}
      icon={item.kind === 'note' ? GLYPHS.note : GLYPHS.file}
      title={labelOf(item)}
      trailing={
        <>
          <Button
            aria-label={WORDS.trash.restoreNamed(labelOf(item))}
            onPress={() => handleRestore(item)}
            small
            style={style.restore}
            variant="quiet"
          >
            {WORDS.trash.restore}
          </Button>
          <IconButton
            icon={GLYPHS.erase}
            label={WORDS.trash.eraseNamed(labelOf(item))}
            onPress={() => handleErase([item], WORDS.trash.eraseOne(labelOf(item)))}
            variant="muted"
          />
        </>
      }
    />
  );

  const footer = entries.length > 1 && (
    <Button
      onPress={() => handleErase(entries, WORDS.trash.eraseAll(entries.length))}
      style={style.empty}
      variant="quiet"
    >
      {WORDS.trash.empty}
    </Button>
  );

  return (
    <Screen footer={footer} scroll={false}>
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
