import { labelOf, WORDS } from '../../modules';

/** Moves a note, folder or file to the trash and offers to undo it. Gives true when it went. */
export const remove = async ({ dialogs, replica, toast, toastError, vaultId }, entry) => {
  const vault = replica.vault(vaultId);
  const name = labelOf(entry);

  if (entry.noteCount > 0) {
    const confirmed = await dialogs.confirm({
      ...WORDS.notes.deleteFolderQuestion(name, entry.noteCount),
      danger: true,
    });
    if (!confirmed) return false;
  }
  const { undo } = await (entry.kind === 'folder' ? vault.deleteFolder(entry.path) : vault.deleteNote(entry.id));
  toast(WORDS.notes.trashed(name), { label: WORDS.undo, onPress: () => undo().catch(toastError) });

  return true;
};
