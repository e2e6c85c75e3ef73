import { ancestorsOf, foldName, isClutter, nameOf, withoutMd } from '../paths.js';
import { compareText, isNote, toEntry } from './records.js';

const NUMBER_WIDTH = 16;

/** Sorts as people expect: "Day 2" before "Day 10", and "École" among the e's. */
const sortByName = (records) =>
  records
    .map((record) => [
      withoutMd(nameOf(record.key))
        .normalize('NFD')
        .replace(/\d+/g, (digits) => digits.padStart(NUMBER_WIDTH, '0')),
      record,
    ])
    .sort(([a], [b]) => compareText(a, b))
    .map(([, record]) => record);

/** The folder tree of a catalog. A folder exists when it is an entry, or when a path runs through it. */
export const createTree = ({ byId, defineIndex, memo }) => {
  const below = defineIndex(({ key }) => ancestorsOf(key));

  const list = (folderKey) => {
    const start = folderKey ? folderKey.length + 1 : 0;
    const depth = folderKey ? folderKey.split('/').length : 0;
    const folders = new Map();
    const leaves = [];

    for (const record of folderKey ? below.get(folderKey) : byId.values()) {
      const { entry } = record;
      if (!isNote(record) && isClutter(entry.path)) continue;
      const slash = record.key.indexOf('/', start);
      if (slash < 0 && entry.kind !== 'folder') {
        leaves.push(record);
        continue;
      }
      const key = slash < 0 ? record.key : record.key.slice(0, slash);
      if (!folders.has(key)) {
        folders.set(key, {
          key,
          entry: { kind: 'folder', path: entry.path.split('/', depth + 1).join('/'), noteCount: 0 },
        });
      }
      const folder = folders.get(key).entry;
      if (slash < 0) Object.assign(folder, entry);
      else if (isNote(record)) folder.noteCount += 1;
    }
    return [[...folders.values()], leaves.filter(isNote), leaves.filter((leaf) => !isNote(leaf))].flatMap(sortByName);
  };

  return {
    /** What lies directly in a folder: its folders (with `noteCount`), then notes, then files, each by name. */
    children: (folder = '') => {
      const key = foldName(folder);
      return memo(`folder ${key}`, () => list(key)).map(toEntry);
    },
  };
};
