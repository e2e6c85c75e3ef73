import { joinPath } from 'markdown-vault/core/paths.js';

import { roomForNotes, WORDS } from '../../modules';

/** While a vault downloads, "Untitled" may be taken by a note that has not arrived, so the time is added. */
const untitledName = ({ state } = {}) =>
  state === 'downloading' ? `${WORDS.notes.untitled} ${Date.now()}.md` : `${WORDS.notes.untitled}.md`;

/** Creates a note, untitled unless `path` is given, and opens it with the keyboard up. */
export const createNote = async ({ navigation, replica, toast, user, vaultId }, { folder = '', path } = {}) => {
  if (roomForNotes(user, replica.vaults) < 1) {
    toast(WORDS.notes.limitReached, { label: WORDS.notes.seePro, onPress: () => navigation.navigate('Upgrade') });

    return undefined;
  }
  const vault = replica.vault(vaultId);
  const summary = replica.vaults.find(({ id }) => id === vaultId);
  const note = await vault.createNote({
    path: path ?? (await vault.freePath(joinPath(folder, untitledName(summary)))),
  });
  navigation.push('Editor', { focus: true, noteId: note.id, vaultId });

  return note;
};
