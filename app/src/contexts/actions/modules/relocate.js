import { WORDS } from '../../../modules';

/** Gives an entry a new path, first offering to rewrite the links that this would break. Gives the path, or undefined if called off. */
export const relocate = async ({ dialogs, replica, toast, vaultId }, entry, path) => {
  if (path === undefined || path === entry.path) return undefined;
  const vault = replica.vault(vaultId);

  const linking = vault.countBrokenLinks(entry.path, path);
  const rewriteLinks = linking > 0 && (await dialogs.confirm(WORDS.notes.rewriteQuestion(linking)));
  if (rewriteLinks === undefined) return undefined;

  const { rewritten } = await (entry.kind === 'folder'
    ? vault.moveFolder(entry.path, path, { rewriteLinks })
    : vault.moveNote(entry.id, path, { rewriteLinks }));
  if (rewritten > 0) toast(WORDS.notes.rewritten(rewritten));

  return path;
};
