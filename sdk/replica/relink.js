import { createCatalog } from '../../core/catalog.js';
import { rewriteLinks } from '../../core/markdown/links.js';
import { foldName, stemOf } from '../../core/paths.js';

/**
 * What keeps links leading where they did, once some entries have new paths.
 * @param {Map<string, string>} paths the new path of each entry that moves
 * @returns {{ id: string, rewrite: (body: string) => string }[]} one for each note with a link that would go astray
 */
export const planRelinking = (view, paths) => {
  const before = view.catalog;
  const after = createCatalog();
  const entries = before.entries();
  for (const entry of entries) {
    const path = paths.get(entry.id);
    after.put(path ? { ...entry, path, title: view.get(entry.id).outline?.title ?? stemOf(path) } : entry);
  }

  return entries.flatMap(({ id, path, links }) => {
    const newPath = paths.get(id) ?? path;
    const retarget = (target) => {
      const meant = before.resolve(target, path);
      return meant && after.resolve(target, newPath)?.id !== meant.id
        ? after.linkTextFor(meant.id, newPath)
        : undefined;
    };
    if (!links.some(retarget)) return [];
    // Worked out now, since the catalog moves on once the move is stored.
    const targets = new Map(links.map((target) => [foldName(target), retarget(target)]));
    return [{ id, rewrite: (body) => rewriteLinks(body, ({ target }) => targets.get(foldName(target))) }];
  });
};
