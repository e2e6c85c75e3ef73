import { VaultError } from '../../core/errors.js';

const FULL = /quota|full|no space|out of space/i;

const explain = (error) => {
  if (error instanceof VaultError) throw error;
  if (FULL.test(`${error?.name} ${error?.message}`)) {
    throw new VaultError(507, 'storage_full', "Not saved: this device's storage is full.");
  }
  throw new VaultError(500, 'storage_failed', `This device's storage failed: ${error?.message}`);
};

/** Whether an error came from the device's own storage. The server's `storage_full` has `details`. */
export const isStorageError = (error) => /^storage_/.test(error?.code) && !error.details;

/**
 * The keys of `storage` that start with `scope`, as a storage of their own whose failures are VaultErrors.
 * @returns {import('./memory.js').Storage}
 */
export const scopeStorage = (storage, scope) => {
  const inScope = (key) => scope + key;
  return {
    isAtomic: storage.isAtomic,
    read: async (keys) => (keys.length ? storage.read(keys.map(inScope)).catch(explain) : []),
    write: async (pairs) => {
      if (pairs.length) await storage.write(pairs.map(([key, value]) => [inScope(key), value])).catch(explain);
    },
    remove: async (keys) => {
      if (keys.length) await storage.remove(keys.map(inScope)).catch(explain);
    },
    keys: async (prefix = '') =>
      (await storage.keys(inScope(prefix)).catch(explain)).map((key) => key.slice(scope.length)),
  };
};
