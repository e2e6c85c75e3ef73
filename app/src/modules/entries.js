import { PLANS } from 'markdown-vault/core/limits.js';
import { nameOf, stemOf } from 'markdown-vault/core/paths.js';

/** What a note, folder or file is called in the tree: its file name, which for a note drops the ".md". */
export const labelOf = ({ kind, path }) => (kind === 'note' ? stemOf(path) : nameOf(path));

export const totalNotes = (vaults) => vaults.reduce((sum, { noteCount }) => sum + noteCount, 0);

/** How many more notes the user's plan allows, across all vaults. */
export const roomForNotes = ({ plan }, vaults) => Math.max(0, PLANS[plan].documents - totalNotes(vaults));
