import { useNavigation } from '@react-navigation/native';
import { View } from '@satoshi-ltd/nano-design';
import { withoutMd } from 'markdown-vault/core/paths.js';
import PropTypes from 'prop-types';
import { useDeferredValue, useMemo, useState } from 'react';
import { ScrollView } from 'react-native';

import { Rows } from './Rows';
import { TagChips } from './TagChips';
import { Button, EmptyState, LoadingState, SearchField } from '../../../components';
import { useApp, useNoteActions, useTask, useVault, useWide } from '../../../contexts';
import { GLYPHS, WORDS } from '../../../modules';
import { useOpenFolders } from '../hooks/useOpenFolders';
import { useRows } from '../hooks/useRows';
import { style } from '../Vault.style';

/** Finds a note in a vault: by part of its name, by tag, among the recent ones, or in the folder tree. */
export const Browser = ({ downloading, tag: wantedTag, vaultId }) => {
  const navigation = useNavigation();
  const { replica } = useApp();
  const actions = useNoteActions(vaultId);
  const view = useVault(vaultId);
  const wide = useWide();
  const { open, reveal, toggle } = useOpenFolders(vaultId);
  const refresh = useTask(() => replica.sync());
  const [typed, setTyped] = useState('');

  const query = useDeferredValue(typed.trim());
  const tags = useMemo(() => view.catalog.tags(), [view]);
  const tag = tags.some((known) => known.tag === wantedTag) ? wantedTag : undefined;
  const { empty, main, side } = useRows(view, { open, query, tag, wide });

  const handlers = useMemo(() => {
    const revealResult = (result) => typeof result === 'string' && reveal(result);
    const menu = (entry) => actions.showMenu(entry).then(revealResult);
    const openers = {
      file: menu,
      folder: ({ path }) => toggle(path),
      note: ({ id }) => actions.openNote(id),
    };

    return {
      create: (name) => actions.createNote({ path: `${withoutMd(name)}.md` }).then((note) => note && setTyped('')),
      menu,
      newFolder: () => actions.createFolder(),
      open: (entry) => openers[entry.kind](entry),
      search: (text) => navigation.navigate('Search', { query: text }),
    };
  }, [actions, navigation, reveal, toggle]);

  const handleTag = (next) => navigation.setParams({ tag: next || undefined });

  const handleSubmit = () => {
    const [best] = typed.trim() ? view.catalog.find(typed, 1) : [];
    if (best) handlers.open(best);
    else if (typed.trim()) handlers.search(typed.trim());
  };

  if (empty && (downloading || !view.loaded)) return <LoadingState />;
  if (empty) {
    return (
      <ScrollView contentContainerStyle={style.grow}>
        <EmptyState caption={WORDS.notes.emptyCaption} icon={GLYPHS.newNote} title={WORDS.notes.emptyTitle}>
          <Button onPress={actions.createNote}>{WORDS.notes.startWriting}</Button>
          <Button onPress={() => navigation.navigate('Import', { vaultId })} variant="quiet">
            {WORDS.importing.title}
          </Button>
          <Button onPress={handlers.newFolder} variant="plain">
            {WORDS.notes.newFolder}
          </Button>
        </EmptyState>
      </ScrollView>
    );
  }

  return (
    <View style={style.columns} testID={view.loaded ? 'whole-vault' : undefined}>
      {side && <Rows handlers={handlers} initialNumToRender={24} rows={side} style={style.side} />}
      <View flex>
        <SearchField
          label={WORDS.notes.find}
          onChangeText={setTyped}
          onSubmitEditing={handleSubmit}
          style={style.find}
          value={typed}
        />
        <Rows
          handlers={handlers}
          key={query ? 'matches' : 'browsing'}
          ListHeaderComponent={query ? undefined : <TagChips chosen={tag} onChoose={handleTag} tags={tags} />}
          onRefresh={refresh.run}
          refreshing={refresh.busy}
          rows={main}
        />
      </View>
    </View>
  );
};

Browser.propTypes = {
  downloading: PropTypes.bool.isRequired,
  tag: PropTypes.string,
  vaultId: PropTypes.string.isRequired,
};
