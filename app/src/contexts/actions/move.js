import { folderOf, joinPath, nameOf } from 'markdown-vault/core/paths.js';

import { checkFree } from './modules/checkFree';
import { relocate } from './modules/relocate';
import { labelOf, WORDS } from '../../modules';

/** Asks for the folder that a note, folder or file should be in. Gives its new path. */
export const move = async (tools, entry) => {
  const { dialogs, replica, vaultId } = tools;

  const folder = await dialogs.pickFolder({
    from: folderOf(entry.path),
    moving: entry.kind === 'folder' ? entry.path : undefined,
    title: WORDS.notes.moveTitle(labelOf(entry)),
    vaultId,
  });
  if (folder === undefined) return undefined;

  return relocate(tools, entry, checkFree(replica.vault(vaultId).catalog, entry, joinPath(folder, nameOf(entry.path))));
};
