import { foldName } from '../paths.js';

const NONE = new Set();

/**
 * The entries of a catalog, each in a record `{ entry, key }` that lasts while its path does. `key` is the folded path.
 * An index is built when it is first read, and from then on follows each change.
 */
export const createRecords = () => {
  const byId = new Map();
  const followers = [];
  let memos = new Map();

  const defineIndex = (keysOf) => {
    let buckets;
    const follow = (record, present) => {
      for (const key of keysOf(record)) {
        if (present) buckets.set(key, (buckets.get(key) ?? new Set()).add(record));
        else if (buckets.get(key)?.delete(record) && buckets.get(key).size === 0) buckets.delete(key);
      }
    };
    const all = () => {
      if (buckets) return buckets;
      buckets = new Map();
      byId.forEach((record) => follow(record, true));
      followers.push(follow);
      return buckets;
    };
    return { all, get: (key) => all().get(key) ?? NONE };
  };

  const announce = (record, present) => followers.forEach((follow) => follow(record, present));
  const namesOf = ({ kind, path, title, aliases }) => [kind, path, title, aliases].join('\n');

  const remove = (id) => {
    if (!byId.has(id)) return;
    announce(byId.get(id), false);
    byId.delete(id);
    memos = new Map();
  };

  const put = (entry) => {
    let record = byId.get(entry.id);
    if (record) announce(record, false);
    if (record && namesOf(record.entry) === namesOf(entry)) record.entry = entry;
    else {
      record = { entry, key: foldName(entry.path) };
      byId.set(entry.id, record);
      if (memos.size > 0) memos = new Map();
    }
    announce(record, true);
  };

  /** Keeps a result until an entry comes, goes or changes a name. An ordinary save keeps it. */
  const memo = (key, compute) => {
    if (!memos.has(key)) memos.set(key, compute());
    return memos.get(key);
  };

  return { byId, defineIndex, put, remove, memo };
};

export const isNote = ({ entry }) => entry.kind === 'note';

export const toEntry = ({ entry }) => entry;

/** Orders by text in code units, which every JavaScript engine does alike and quickly. */
export const compareText = (a, b) => (a < b ? -1 : Number(a > b));

/** The first `count` items in the order of `compare`, without sorting them all. */
export const firstSorted = (items, count, compare) => {
  let kept = [];
  let worst;
  for (const item of items) {
    if (worst && compare(item, worst) >= 0) continue;
    if (kept.push(item) < count * 2) continue;
    kept = kept.sort(compare).slice(0, count);
    worst = kept.at(-1);
  }
  return kept.sort(compare).slice(0, count);
};
