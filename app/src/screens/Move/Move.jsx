import { folderOf, foldName, nameOf } from 'markdown-vault/core/paths.js';
import { useMemo, useState } from 'react';

import { foldersOf } from './modules/foldersOf';
import { style } from './Move.style';
import { EmptyState, List, LoadingState, Row, SearchField, Sheet } from '../../components';
import { useQuestion, useVault } from '../../contexts';
import { GLYPHS, WORDS } from '../../modules';

export const Move = () => {
  const { answer, question } = useQuestion();
  const { from, moving, title, vaultId } = question;
  const view = useVault(vaultId);
  const [typed, setTyped] = useState('');

  const folders = useMemo(
    () => ['', ...foldersOf(view.catalog, moving)].filter((path) => foldName(path) !== foldName(from)),
    [from, moving, view],
  );
  const matches = folders.filter((path) => foldName(path).includes(foldName(typed.trim())));

  return (
    <Sheet scroll={false} title={title}>
      <SearchField label={WORDS.notes.findFolder} onChangeText={setTyped} style={style.field} value={typed} />
      {view.loaded ? (
        <List
          data={matches}
          keyExtractor={(path) => `/${path}`}
          ListEmptyComponent={
            <EmptyState caption={WORDS.notes.noFolderCaption} icon={GLYPHS.folder} title={WORDS.notes.noFolder} />
          }
          renderItem={({ item: path }) => (
            <Row
              caption={folderOf(path)}
              icon={path ? GLYPHS.folder : GLYPHS.vault}
              onPress={() => answer(path)}
              title={nameOf(path) || WORDS.notes.topFolder}
            />
          )}
        />
      ) : (
        <LoadingState />
      )}
    </Sheet>
  );
};
