import { useNavigation } from '@react-navigation/native';
import { findHeadings } from 'markdown-vault/core';

import { useCopy, useDialogs, useNoteActions, useToast } from '../../../contexts';
import { GLYPHS, WORDS } from '../../../modules';

const MOST_HEADINGS = 200;

/** The things that can be done with the open note. Each first saves what was typed, so that it acts on all of it. */
export const useNoteMenu = ({ entry, isOwn, onFind, session, vaultId }) => {
  const navigation = useNavigation();
  const { menu } = useDialogs();
  const { toastError } = useToast();
  const copy = useCopy();
  const noteActions = useNoteActions(vaultId);
  const noteId = entry.id;

  const afterSaving = (action) => () => {
    session.host.run('blur');
    return session.flush().then(action).catch(toastError);
  };

  const actions = {
    collaborators: afterSaving(() => navigation.push('Share', { noteId, section: 'people', vaultId })),
    graph: afterSaving(() => navigation.push('Vault', { params: { noteId }, screen: 'Graph', vaultId })),
    history: afterSaving(() => navigation.push('History', { noteId, vaultId })),
    move: afterSaving(() => noteActions.move(entry)),
    remove: afterSaving(async () => (await noteActions.remove(entry)) && navigation.goBack()),
    rename: afterSaving(() => noteActions.rename(entry)),
    share: afterSaving(() => navigation.push('Share', { noteId, section: 'links', vaultId })),
  };

  const outline = () => {
    const headings = findHeadings(session.host.text()).slice(0, MOST_HEADINGS);
    const top = Math.min(...headings.map(({ level }) => level));
    menu({
      message: headings.length ? undefined : WORDS.editor.noHeadings,
      options: headings.map(({ level, offset, text }) => ({
        label: '\u2003'.repeat(level - top) + text,
        onPress: () => session.host.reveal([offset, offset]),
      })),
      title: WORDS.editor.outline,
    });
  };

  const showMenu = () => {
    session.host.run('blur');
    const forAnyone = [
      { icon: GLYPHS.search, label: WORDS.editor.find, onPress: onFind },
      { icon: GLYPHS.outline, label: WORDS.editor.outline, onPress: outline },
      { icon: GLYPHS.copy, label: WORDS.editor.copyText, onPress: () => copy(session.host.text()) },
    ];
    const forOwner = [
      { icon: GLYPHS.graph, label: WORDS.editor.graph, onPress: actions.graph },
      { icon: GLYPHS.rename, label: WORDS.rename, onPress: actions.rename },
      { icon: GLYPHS.move, label: WORDS.editor.move, onPress: actions.move },
      { danger: true, icon: GLYPHS.trash, label: WORDS.delete, onPress: actions.remove },
    ];
    const forGuest = [{ icon: GLYPHS.shared, label: WORDS.editor.collaborators, onPress: actions.collaborators }];
    menu({ options: [...forAnyone, ...(isOwn ? forOwner : forGuest)], title: entry.title });
  };

  return { ...actions, showMenu };
};
