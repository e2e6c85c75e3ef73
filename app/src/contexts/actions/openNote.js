import { readAhead } from '../useNoteToEdit';

/** Opens a note in the editor. `place` holds further parameters of that screen, such as `anchor`. */
export const openNote = async ({ navigation, replica, vaultId }, noteId, place) => {
  await readAhead(replica, vaultId, noteId);
  // A second tap may have landed while the first was being read.
  if (navigation.isFocused()) navigation.push('Editor', { noteId, vaultId, ...place });
};
