/**
 * Where a device keeps text. Each key is written whole or not at all; nothing is promised across keys until the call
 * resolves.
 * @typedef {object} Storage
 * @property {boolean} [isAtomic] it does promise that a write stores all of its keys or none
 * @property {(keys: string[]) => Promise<(string | undefined)[]>} read
 * @property {(pairs: [string, string][]) => Promise<void>} write
 * @property {(keys: string[]) => Promise<void>} remove
 * @property {(prefix?: string) => Promise<string[]>} keys
 */

/** @returns {Storage} */
export const createMemoryStorage = (values = new Map()) => ({
  read: async (keys) => keys.map((key) => values.get(key)),
  write: async (pairs) => pairs.forEach(([key, value]) => values.set(key, value)),
  remove: async (keys) => keys.forEach((key) => values.delete(key)),
  keys: async (prefix = '') => [...values.keys()].filter((key) => key.startsWith(prefix)),
});
