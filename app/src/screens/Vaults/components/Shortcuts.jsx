import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { View } from '@satoshi-ltd/nano-design';
import PropTypes from 'prop-types';
import { useCallback } from 'react';

import { Shortcut } from './Shortcut';
import { useApp, useLoad, useNoteActions, useTask } from '../../../contexts';
import { GLYPHS, WORDS } from '../../../modules';
import { style } from '../Vaults.style';

const readLastNote = async (memory, replica) => {
  const last = await memory.read('lastNote');
  const note = last && (await replica.vault(last.vaultId).readNote(last.noteId));

  return note && !note.deletedAt ? { ...last, title: note.title } : undefined;
};

/** The two cards at the top: a new note in the vault that was used last, and the note that was open last. */
export const Shortcuts = ({ vaults }) => {
  const navigation = useNavigation();
  const { memory, replica } = useApp();
  const { data: last, reload } = useLoad(useCallback(() => readLastNote(memory, replica), [memory, replica]));
  useFocusEffect(reload);

  const vault = vaults.find(({ id }) => id === last?.vaultId) ?? vaults[0];
  const create = useTask(useNoteActions(vault.id).createNote);

  return (
    <View style={style.shortcuts}>
      <Shortcut
        accent
        caption={WORDS.vaults.newNoteCaption(vault.name)}
        icon={GLYPHS.newNote}
        onPress={create.run}
        title={WORDS.notes.newNote}
      />
      {last ? (
        <Shortcut
          caption={last.title}
          icon={GLYPHS.recent}
          onPress={() => navigation.navigate('Editor', { noteId: last.noteId, vaultId: last.vaultId })}
          title={WORDS.vaults.lastOpened}
        />
      ) : (
        <Shortcut
          caption={WORDS.vaults.importCaption}
          icon={GLYPHS.import}
          onPress={() => navigation.navigate('Import', { vaultId: vault.id })}
          title={WORDS.importing.title}
        />
      )}
    </View>
  );
};

Shortcuts.propTypes = { vaults: PropTypes.array.isRequired };
