import { splitsPair } from '../../core/text.js';

// Android cannot read back a value over about 2 MB, and a code unit takes up to three bytes, or six when escaped.
const PART_LENGTH = 300_000;
// Android 7 binds at most 999 keys to a statement.
const KEYS_PER_CALL = 500;
const PART = '#part/';
// Android's SQLite ends a text at a NUL, and iOS drops a leading byte-order mark: so each value has a leading mark.
const [PLAIN, ESCAPED, SPLIT] = ['=', '"', '['];

const encode = (text) => (text.includes('\0') ? JSON.stringify(text) : PLAIN + text);
const decode = (stored) => (stored[0] === ESCAPED ? JSON.parse(stored) : stored.slice(1));
const partsOf = (stored) => (stored?.[0] === SPLIT ? JSON.parse(stored) : []);

const split = (text) => {
  const pieces = [];
  for (let start = 0, end; start < text.length; start = end) {
    end = start + PART_LENGTH - Number(splitsPair(text, start + PART_LENGTH));
    pieces.push(text.slice(start, end));
  }
  return pieces;
};

const inCalls = async (items, call) => {
  const results = [];
  for (let at = 0; at < items.length; at += KEYS_PER_CALL)
    results.push(await call(items.slice(at, at + KEYS_PER_CALL)));
  return results.flat();
};

/**
 * A phone's storage, on AsyncStorage. A large value is stored in parts and then pointed at, so a write that is cut
 * short leaves the earlier value whole.
 * @param {typeof import('@react-native-async-storage/async-storage').default} asyncStorage
 * @returns {import('./memory.js').Storage}
 */
export const createAsyncStorage = (asyncStorage) => {
  const get = async (keys) => {
    const found = new Map(await inCalls(keys, (some) => asyncStorage.multiGet(some)));
    return keys.map((key) => found.get(key) ?? undefined);
  };
  const set = (pairs) => inCalls(pairs, (some) => asyncStorage.multiSet(some));
  const drop = (keys) => inCalls(keys, (some) => asyncStorage.multiRemove(some));

  const join = async (stored) => {
    if (stored?.[0] !== SPLIT) return stored && decode(stored);
    const pieces = await get(partsOf(stored));
    if (pieces.includes(undefined)) throw new Error('A part of a stored value is missing.');
    return pieces.map(decode).join('');
  };

  const write = async (pairs) => {
    const replaced = (await get(pairs.map(([key]) => key))).flatMap(partsOf);
    const pointers = [];
    for (const [key, value] of pairs) {
      if (value.length <= PART_LENGTH) {
        pointers.push([key, encode(value)]);
        continue;
      }
      // Two sets of names take turns, so the parts in use are never overwritten.
      const side = replaced.includes(`${PART}a0/${key}`) ? 'b' : 'a';
      const parts = split(value).map((piece, at) => [`${PART}${side}${at}/${key}`, encode(piece)]);
      await set(parts);
      pointers.push([key, JSON.stringify(parts.map(([name]) => name))]);
    }
    await set(pointers);
    await drop(replaced);
  };

  const remove = async (keys) => {
    const parts = (await get(keys)).flatMap(partsOf);
    await drop([...keys, ...parts]);
  };

  /** Also clears away the parts that a write or a removal left behind when it was cut short. */
  const keys = async (prefix = '') => {
    const all = await asyncStorage.getAllKeys();
    const parts = all.filter((key) => key.startsWith(PART));
    const owners = new Set(parts.map((part) => part.slice(part.indexOf('/', PART.length) + 1)));
    const used = new Set((await get([...owners])).flatMap(partsOf));
    await drop(parts.filter((part) => !used.has(part)));
    return all.filter((key) => key.startsWith(prefix) && !key.startsWith(PART));
  };

  // One call at a time, or a reader could follow a pointer to parts that a writer has just removed.
  let last = Promise.resolve();
  const inTurn = (call) => (argument) => {
    const result = last.then(() => call(argument));
    last = result.catch(() => {});
    return result;
  };
  return {
    read: inTurn(async (wanted) => Promise.all((await get(wanted)).map(join))),
    write: inTurn(write),
    remove: inTurn(remove),
    keys: inTurn(keys),
  };
};
