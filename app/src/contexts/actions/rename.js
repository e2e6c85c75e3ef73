import { folderOf, joinPath } from 'markdown-vault/core/paths.js';

import { checkFree } from './modules/checkFree';
import { relocate } from './modules/relocate';
import { labelOf, WORDS } from '../../modules';

const NOTE_EXTENSION = /\.md$/i;

/** Asks for a new name for a note, folder or file. Gives its new path. */
export const rename = async (tools, entry) => {
  const vault = tools.replica.vault(tools.vaultId);

  const path = await tools.dialogs.prompt({
    action: WORDS.rename,
    initial: labelOf(entry),
    label: WORDS.notes.name,
    onSubmit: async (name) => {
      const fileName = entry.kind === 'note' && !NOTE_EXTENSION.test(name) ? `${name}.md` : name;
      await vault.load();

      return checkFree(vault.catalog, entry, joinPath(folderOf(entry.path), fileName));
    },
    title: WORDS.notes.renameTitle[entry.kind],
  });

  return relocate(tools, entry, path);
};
