/**
 * A browser's storage, on IndexedDB.
 * @param {typeof import('idb-keyval')} idb
 * @returns {import('./memory.js').Storage}
 */
export const createIndexedStorage = (idb, name = 'markdown-vault') => {
  const store = idb.createStore(name, 'values');
  return {
    read: (keys) => idb.getMany(keys, store),
    write: (pairs) => idb.setMany(pairs, store),
    remove: (keys) => idb.delMany(keys, store),
    keys: (prefix = '') =>
      store('readonly', (values) =>
        idb.promisifyRequest(values.getAllKeys(globalThis.IDBKeyRange.bound(prefix, `${prefix}\uffff`))),
      ),
  };
};
