import { entriesOf, inside, liveEntries } from './queries.js';
import { ancestorsOf, foldName, isInside } from '../../core/paths.js';
import { preparedForMany } from '../database/prepared.js';

const withIds = preparedForMany((db, ids) => db.selectFrom('entries').selectAll().where('id', 'in', ids));
const atPaths = preparedForMany((db, keys, vaultId) => entriesOf(db, vaultId).where('pathKey', 'in', keys));

/**
 * The entries of one vault as a transaction sees them: read from the database on first use, then changed in memory.
 * `changed` maps each changed entry to what it was before, or to null when it is new, in the order of last change.
 */
export const createTree = (trx, vaultId) => {
  const ids = new Map();
  const paths = new Map();
  const changed = new Map();

  const adopt = (row) => {
    if (ids.get(row.id)) return;
    ids.set(row.id, row);
    if (row.pathKey && row.vaultId === vaultId) paths.set(row.pathKey, row);
  };

  const fetch = async (known, keys, query) => {
    const unknown = [...new Set(keys)].filter((key) => !known.has(key));
    for (const key of unknown) known.set(key, undefined);
    (await query(trx, unknown, vaultId)).forEach(adopt);
  };
  const fetchIds = (keys) => fetch(ids, keys, withIds);
  const fetchPaths = (keys) => fetch(paths, keys, atPaths);

  return {
    changed,

    /** Reads many entries in few queries. Optional, but a batch should start with it. */
    async load({ ids: someIds = [], paths: somePaths = [] }) {
      await fetchIds(someIds);
      await fetchPaths(somePaths.map(foldName).flatMap((key) => [...ancestorsOf(key), key]));
    },

    /** Whether any vault has an entry with this id. */
    async isTaken(id) {
      if (!ids.has(id)) await fetchIds([id]);
      return Boolean(ids.get(id));
    },

    /** The entry with this id, live or deleted. */
    async byId(id) {
      if (!ids.has(id)) await fetchIds([id]);
      return ids.get(id)?.vaultId === vaultId ? ids.get(id) : undefined;
    },

    /** The live entry at this path, ignoring case and Unicode form. */
    async byPath(path) {
      const key = foldName(path);
      if (!paths.has(key)) await fetchPaths([key]);
      return paths.get(key);
    },

    /** The live entries in a folder at any depth, each folder before its contents. */
    async inside(folder) {
      (await inside(liveEntries(trx, vaultId), folder).execute()).forEach(adopt);
      const key = foldName(folder);
      const found = [...paths.values()].filter((entry) => entry && isInside(entry.pathKey, key));
      return found.sort((a, b) => (a.pathKey < b.pathKey ? -1 : 1));
    },

    add(entry) {
      adopt(entry);
      changed.set(entry, null);
      return entry;
    },

    set(entry, fields) {
      const before = changed.has(entry) ? changed.get(entry) : { ...entry };
      changed.delete(entry);
      changed.set(entry, before);
      if (paths.get(entry.pathKey) === entry) paths.set(entry.pathKey, undefined);
      Object.assign(entry, fields);
      if (entry.pathKey) paths.set(entry.pathKey, entry);
      return entry;
    },
  };
};
