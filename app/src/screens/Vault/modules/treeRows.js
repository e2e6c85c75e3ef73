import { foldName, nameOf } from 'markdown-vault/core/paths.js';

/** Other tools' settings, such as `.obsidian`, are kept and exported but would only be in the way here. */
const isHidden = ({ kind, noteCount, path }) => nameOf(path).startsWith('.') && kind !== 'note' && !noteCount;

/** The rows of the folder tree that show when the folders in `open`, a set of folded paths, are unfolded. */
export const treeRows = (catalog, open) => {
  const rows = [];

  const addFolder = (folder, depth) => {
    for (const entry of catalog.children(folder)) {
      if (isHidden(entry)) continue;
      const expanded = entry.kind === 'folder' && open.has(foldName(entry.path));
      rows.push({
        depth,
        entry,
        expanded,
        key: `tree ${entry.kind === 'folder' ? entry.path : entry.id}`,
        type: 'tree',
      });
      if (expanded) addFolder(entry.path, depth + 1);
    }
  };
  addFolder('', 0);

  return rows;
};
