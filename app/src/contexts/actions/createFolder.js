import { joinPath } from 'markdown-vault/core/paths.js';

import { checkFree } from './modules/checkFree';
import { WORDS } from '../../modules';

/** Asks for a name, and gives the new folder's path. */
export const createFolder = ({ dialogs, replica, vaultId }, parent = '') =>
  dialogs.prompt({
    action: WORDS.create,
    label: WORDS.notes.folderName,
    onSubmit: async (name) => {
      const vault = replica.vault(vaultId);
      const path = joinPath(parent, name);
      await vault.load();
      checkFree(vault.catalog, { kind: 'folder' }, path);
      await vault.createFolder(path);

      return path;
    },
    title: WORDS.notes.newFolder,
  });
