import { joinPath } from 'markdown-vault/core/paths.js';

import { roomForNotes, WORDS } from '../../modules';

/** Creates a note, untitled unless `path` is given, and opens it with the keyboard up. */
export const createNote = async ({ navigation, replica, toast, user, vaultId }, { folder = '', path } = {}) => {
  if (roomForNotes(user, replica.vaults) < 1) {
    toast(WORDS.notes.limitReached, { label: WORDS.notes.seePro, onPress: () => navigation.navigate('Upgrade') });

    return undefined;
  }
  const vault = replica.vault(vaultId);
  await vault.load();
  const note = await vault.createNote({
    path: path ?? (await vault.freePath(joinPath(folder, `${WORDS.notes.untitled}.md`))),
  });
  navigation.push('Editor', { focus: true, noteId: note.id, vaultId });

  return note;
};
