import { isInside } from 'markdown-vault/core/paths.js';

import { WORDS } from '../../../modules';

const countLinkingNotes = (catalog, entry) => {
  const moved = entry.kind === 'folder' ? catalog.entries().filter(({ path }) => isInside(path, entry.path)) : [entry];

  return new Set(moved.flatMap(({ id }) => catalog.backlinks(id))).size;
};

/** Gives an entry a new path, first offering to rewrite the links to it. Gives the path, or undefined if called off. */
export const relocate = async ({ dialogs, replica, toast, vaultId }, entry, path) => {
  if (path === undefined || path === entry.path) return undefined;
  const vault = replica.vault(vaultId);

  const linking = countLinkingNotes(vault.catalog, entry);
  const rewriteLinks = linking > 0 && (await dialogs.confirm(WORDS.notes.rewriteQuestion(linking)));
  if (rewriteLinks === undefined) return undefined;

  const { rewritten } = await (entry.kind === 'folder'
    ? vault.moveFolder(entry.path, path, { rewriteLinks })
    : vault.moveNote(entry.id, path, { rewriteLinks }));
  if (rewritten > 0) toast(WORDS.notes.rewritten(rewritten));

  return path;
};
