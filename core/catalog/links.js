import { folderOf, foldName, followPath, nameOf, withoutMd } from '../paths.js';
import { compareText, isNote, toEntry } from './records.js';

const RELATIVE = /^\.\.?\//;

/** What a link has in common with everything that it can resolve to. */
const lastName = (text) => withoutMd(nameOf(foldName(text)));
const isShorter = (a, b) => (a.key.length - b.key.length || compareText(a.key, b.key)) < 0;

/** Link resolution, backlinks and the graph of a catalog. */
export const createLinks = ({ byId, defineIndex, memo }, paths) => {
  const names = defineIndex(({ entry, key }) => (entry.kind === 'folder' ? [] : [withoutMd(nameOf(key))]));
  const titles = defineIndex(({ entry }) => (entry.kind === 'note' && entry.title ? [foldName(entry.title)] : []));
  const aliases = defineIndex(({ entry }) => entry.aliases?.map(foldName) ?? []);
  const inbound = defineIndex(({ entry }) => entry.links?.map(lastName) ?? []);

  const atPath = (key) => [...paths.get(`${key}.md`), ...paths.get(key)].find(({ entry }) => entry.kind !== 'folder');

  const namesakes = (key) => {
    const ending = `/${withoutMd(key)}`;
    const named = [...names.get(lastName(key))].filter((record) => withoutMd(`/${record.key}`).endsWith(ending));
    return [named, [...titles.get(key)], [...aliases.get(key)]].find(({ length }) => length > 0) ?? [];
  };

  // Remembered per name, since a vault may hold thousands of notes called "index" and as many links to them.
  const byName = (key, folder) => {
    const { shortest, inFolder } = memo(`name ${key}`, () => {
      const sorted = namesakes(key).sort((a, b) => (isShorter(a, b) ? 1 : -1));
      return { shortest: sorted.at(-1), inFolder: new Map(sorted.map((record) => [folderOf(record.key), record])) };
    });
    return inFolder.get(folder) ?? shortest;
  };

  const resolveRecord = (target, folder) => {
    const key = foldName(target.trim());
    if (!key) return undefined;
    const fromTop = followPath('', key);
    if (RELATIVE.test(key)) return atPath(followPath(folder, key)) ?? atPath(fromTop) ?? byName(fromTop, folder);
    if (key.startsWith('/')) return atPath(fromTop);
    return atPath(key) ?? (key.includes('/') ? atPath(followPath(folder, key)) : undefined) ?? byName(key, folder);
  };

  const resolve = (target, fromPath = '') => resolveRecord(target, foldName(folderOf(fromPath)))?.entry;

  const targetsOf = ({ entry, key }) => new Set(entry.links?.map((target) => resolveRecord(target, folderOf(key))));

  const sourcesOf = (record) => {
    const { path, title, aliases: others = [] } = record.entry;
    const keys = new Set([path, title ?? path, ...others].map(lastName));
    const linksHere = ({ entry, key }) =>
      entry.links.some((target) => keys.has(lastName(target)) && resolveRecord(target, folderOf(key)) === record);
    const candidates = new Set([...keys].flatMap((key) => [...inbound.get(key)]));
    return [...candidates].filter((source) => source !== record && linksHere(source));
  };

  const neighbourhood = (centre, hops) => {
    const reached = new Set(centre ? [centre] : []);
    let edge = [...reached];
    for (let hop = 0; hop < hops; hop += 1) {
      const next = new Set(edge.flatMap((record) => [...targetsOf(record), ...sourcesOf(record)]));
      edge = [...next].filter((record) => record && isNote(record) && !reached.has(record));
      edge.forEach((record) => reached.add(record));
    }
    return reached;
  };

  return {
    /** The note or file that a link names: by path, then file name, title and alias. Ties go to the nearest. */
    resolve,

    /** The shortest target that leads from `fromPath` to this entry: its name when that is enough, or else its path. */
    linkTextFor: (id, fromPath = '') => {
      const entry = byId.get(id)?.entry;
      if (!entry) return undefined;
      const targets = [withoutMd(nameOf(entry.path)), withoutMd(entry.path), entry.title];
      // A link cannot spell `#` or `|`, so a note with one in its name is reached by its title, if at all.
      return (
        targets.find((target) => target && !/[#|]/.test(target) && resolve(target, fromPath) === entry) ?? entry.path
      );
    },

    /** The other notes that link to this entry, by path. */
    backlinks: (id) =>
      byId.has(id)
        ? sourcesOf(byId.get(id))
            .sort((a, b) => compareText(a.key, b.key))
            .map(toEntry)
        : [],

    /**
     * Notes and the links between them: all of them, or those within `hops` of the note `around`, either way.
     * @returns {{ nodes: object[], edges: { from: string, to: string }[] }}
     */
    graph: ({ around, hops = 1 } = {}) => {
      const reached = around ? [...neighbourhood(byId.get(around), hops)] : [...byId.values()].filter(isNote);
      // In path order, so that every device draws the same picture.
      const nodes = new Set(reached.sort((a, b) => compareText(a.key, b.key)));
      const edges = [...nodes].flatMap((from) =>
        [...targetsOf(from)]
          .filter((to) => to !== from && nodes.has(to))
          .map((to) => ({ from: from.entry.id, to: to.entry.id })),
      );
      return { nodes: [...nodes].map(toEntry), edges };
    },
  };
};
