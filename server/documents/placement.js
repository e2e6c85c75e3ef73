import { VaultError } from '../../core/errors.js';
import {
  checkPath,
  checkPathFor,
  folderOf,
  foldName,
  isInside,
  joinPath,
  nameOf,
  numberedPath,
} from '../../core/paths.js';

const taken = ({ kind, path }) => new VaultError(409, 'path_taken', `There is already a ${kind} at "${path}".`);
const invalid = (message) => new VaultError(400, 'invalid_path', message);

/** The rules for where an entry may go. */
export const createPlacement = (tree, addFolder) => {
  /** The folder as the vault spells it, and those of its levels that do not exist yet. */
  const findFolder = async (folder) => {
    if (!folder) return { spelt: '', missing: [] };
    const found = await tree.byPath(folder);
    if (found && found.kind !== 'folder') throw taken(found);
    if (found) return { spelt: found.path, missing: [] };
    const above = await findFolder(folderOf(folder));
    const spelt = joinPath(above.spelt, nameOf(folder));
    return { spelt, missing: [...above.missing, spelt] };
  };

  return {
    /**
     * Checks a path for a new entry, or for `moving`: an entry followed by its contents. Nothing changes until
     * `claim()`, which adds the missing folders and gives the path as it is to be stored.
     */
    async check(kind, path, [entry, ...contents] = []) {
      checkPathFor(kind, path);
      if (entry && isInside(foldName(path), entry.pathKey)) throw invalid('A folder cannot move into itself.');
      for (const each of contents) checkPath(path + each.path.slice(entry.path.length));
      const occupant = await tree.byPath(path);
      if (occupant && occupant !== entry) throw taken(occupant);
      const { spelt, missing } = await findFolder(folderOf(path));
      return {
        claim() {
          missing.forEach(addFolder);
          return joinPath(spelt, nameOf(path));
        },
      };
    },

    /** The first of `variant(path, 1)`, `variant(path, 2)`, … that is free. */
    async freePath(path, variant = numberedPath) {
      for (let n = 1; ; n += 1) if (!(await tree.byPath(variant(path, n)))) return variant(path, n);
    },
  };
};
