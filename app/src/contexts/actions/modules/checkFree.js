import { checkPathFor, foldName, nameOf } from 'markdown-vault/core/paths.js';

import { WORDS } from '../../../modules';

/** Throws unless `entry` can have `path`, so that a bad name is refused beside its field and before other questions. */
export const checkFree = (catalog, entry, path) => {
  checkPathFor(entry.kind, path);
  const respelling = entry.path !== undefined && foldName(entry.path) === foldName(path);
  if (!respelling && (catalog.byPath(path) || catalog.children(path).length > 0)) {
    throw new Error(WORDS.notes.taken(nameOf(path)));
  }

  return path;
};
