import { createFinder } from './catalog/finder.js';
import { createLinks } from './catalog/links.js';
import { compareText, createRecords, firstSorted, isNote, toEntry } from './catalog/records.js';
import { createTree } from './catalog/tree.js';
import { normalizeTag } from './markdown/tags.js';
import { ancestorsOf, foldName } from './paths.js';

const DEFAULT_COUNT = 20;

/**
 * @typedef {object} CatalogEntry further fields are kept as they are
 * @property {string} id
 * @property {'note' | 'folder' | 'file'} kind
 * @property {string} path
 * @property {string} [title]
 * @property {string[]} [tags]
 * @property {string[]} [aliases]
 * @property {string[]} [links]
 * @property {string | number} [updatedAt] an ISO time or milliseconds, the same for every entry
 */

const newestFirst = (a, b) => compareText(b.entry.updatedAt, a.entry.updatedAt) || compareText(a.key, b.key);

/** An in-memory index of one vault's names, folders, tags and links. It holds no note bodies. */
export const createCatalog = () => {
  const records = createRecords();
  const { byId, defineIndex, memo } = records;
  const paths = defineIndex(({ key }) => [key]);
  const tagged = defineIndex(({ entry }) => entry.tags?.flatMap((tag) => [...ancestorsOf(tag), tag]) ?? []);

  const notes = () => memo('notes', () => [...byId.values()].filter(isNote));
  const recent = (count = DEFAULT_COUNT) => firstSorted(notes(), count, newestFirst).map(toEntry);

  return {
    /** Adds a {@link CatalogEntry} or replaces the one with its id. The entry must not be changed afterwards. */
    put: records.put,
    remove: records.remove,
    get: (id) => byId.get(id)?.entry,
    entries: () => [...byId.values()].map(toEntry),
    /** The entry at a path, in any spelling. */
    byPath: (path) => [...paths.get(foldName(path))][0]?.entry,

    /** Every tag with its number of notes, most used first. `a/b` also counts for `a`. */
    tags: () =>
      [...tagged.all()]
        .map(([tag, { size }]) => ({ tag, count: size }))
        .sort((a, b) => b.count - a.count || compareText(a.tag, b.tag)),
    /** The notes with a tag or one nested under it, newest first. */
    withTag: (tag) => [...tagged.get(normalizeTag(tag))].sort(newestFirst).map(toEntry),

    recent,
    /** Notes by a part of their name, best first. With nothing typed, the recent ones. */
    find: (partOfName, count = DEFAULT_COUNT) =>
      partOfName.trim() ? memo('finder', () => createFinder(notes()))(partOfName, count) : recent(count),

    ...createTree(records),
    ...createLinks(records, paths),
  };
};
