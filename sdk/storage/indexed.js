/**
 * A browser's storage, on IndexedDB.
 * @param {typeof import('idb-keyval')} idb
 * @returns {import('./memory.js').Storage}
 */
export const createIndexedStorage = (idb, name = 'markdown-vault') => {
  const store = idb.createStore(name, 'values');
  const change = (work) =>
    store('readwrite', (values) => {
      work(values);
      // Left alone, a transaction first waits to hear that each request has succeeded.
      values.transaction.commit();
      return idb.promisifyRequest(values.transaction);
    });
  return {
    isAtomic: true,
    read: (keys) => idb.getMany(keys, store),
    write: (pairs) => change((values) => pairs.forEach(([key, value]) => values.put(value, key))),
    remove: (keys) => change((values) => keys.forEach((key) => values.delete(key))),
    keys: (prefix = '') =>
      store('readonly', (values) =>
        idb.promisifyRequest(values.getAllKeys(globalThis.IDBKeyRange.bound(prefix, `${prefix}\uffff`))),
      ),
  };
};
