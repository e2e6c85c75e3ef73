const MIB = 1024 * 1024;
const READABLE_BYTES = 2 * MIB;
const BOUND_VARIABLES = 999;

const sizeOf = (key, value) => (value === undefined ? 0 : key.length + Buffer.byteLength(value));

/**
 * AsyncStorage with the worst of both phones. As on Android, it has a size limit, cannot read back a value over 2 MB,
 * takes at most 999 keys in a call, and ends a text at a NUL. As on iOS, it writes the keys of a call one by one in any
 * order, and drops a byte-order mark at the start.
 *
 * `capacity` is its size in bytes. `fuse` is how many more keys it changes before the process dies; from then on every
 * call through that `connect()` fails.
 */
export const createPhoneStore = ({ capacity = Infinity, shuffle = (keys) => keys.reverse() } = {}) => {
  const values = new Map();
  const phone = { values, capacity, used: 0, fuse: Infinity, written: 0 };

  phone.connect = (onDeath = () => {}) => {
    let isDead = false;
    const check = (keys = []) => {
      if (isDead) throw new Error('The process has been killed.');
      if (keys.length > BOUND_VARIABLES) throw new Error('too many SQL variables');
    };
    const kill = () => {
      [isDead, phone.fuse] = [true, Infinity];
      onDeath();
    };
    const change = (key, value) => {
      if ((phone.fuse -= 1) < 0) kill();
      check();
      const growth = sizeOf(key, value) - sizeOf(key, values.get(key));
      if (growth > 0 && phone.used + growth > phone.capacity) throw new Error('database or disk is full (code 13)');
      phone.used += growth;
      phone.written += sizeOf(key, value);
      if (value === undefined) values.delete(key);
      else values.set(key, value);
    };
    const get = (key) => {
      const bytes = sizeOf(key, values.get(key));
      if (bytes > READABLE_BYTES) throw new Error('Row too big to fit into CursorWindow');
      return [
        key,
        values
          .get(key)
          ?.split('\0')[0]
          .replace(/^\ufeff/, '') ?? null,
      ];
    };

    return {
      kill,
      multiGet: async (keys) => check(keys) ?? keys.map(get),
      multiSet: async (pairs) =>
        check(pairs) ?? shuffle([...pairs]).forEach(([key, text]) => change(key, text.toWellFormed())),
      multiRemove: async (keys) => check(keys) ?? shuffle([...keys]).forEach((key) => change(key)),
      getAllKeys: async () => check() ?? [...values.keys()],
    };
  };
  return phone;
};
