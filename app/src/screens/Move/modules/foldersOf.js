import { isInside } from 'markdown-vault/core/paths.js';

/** The path of every folder in tree order, leaving out `moving` and what it holds: a folder cannot go into itself. */
export const foldersOf = (catalog, moving, parent = '') =>
  catalog
    .children(parent)
    .filter(({ kind, path }) => kind === 'folder' && !(moving && isInside(`${path}/`, moving)))
    .flatMap(({ path }) => [path, ...foldersOf(catalog, moving, path)]);
