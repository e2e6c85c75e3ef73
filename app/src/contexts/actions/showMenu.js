import { GLYPHS, labelOf, WORDS } from '../../modules';

/** The menu of a note, folder or file. Gives what the chosen action gives. */
export const showMenu = ({ actions, dialogs }, entry) => {
  const folder = entry.path;
  const byKind = {
    file: [{ icon: GLYPHS.export, label: WORDS.notes.saveFile, onPress: () => actions.saveFile(entry) }],
    folder: [
      { icon: GLYPHS.newNote, label: WORDS.notes.newNoteHere, onPress: () => actions.createNote({ folder }) },
      { icon: GLYPHS.newFolder, label: WORDS.notes.newFolderHere, onPress: () => actions.createFolder(folder) },
    ],
    note: [],
  };

  return dialogs.menu({
    options: [
      ...byKind[entry.kind],
      { icon: GLYPHS.rename, label: WORDS.rename, onPress: () => actions.rename(entry) },
      { icon: GLYPHS.move, label: WORDS.notes.move, onPress: () => actions.move(entry) },
      { danger: true, icon: GLYPHS.trash, label: WORDS.delete, onPress: () => actions.remove(entry) },
    ],
    title: labelOf(entry),
  });
};
