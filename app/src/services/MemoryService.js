import AsyncStorage from '@react-native-async-storage/async-storage';

const keyOf = (name) => `mdvault.${name}`;

/** Nothing kept here is worth refusing to start over, so what cannot be read counts as absent. */
const parsed = (reading) => reading.then((json) => JSON.parse(json) ?? undefined).catch(() => undefined);

/** What the device remembers whoever is signed in: `session` and `settings`. */
export const MemoryService = {
  read: (name) => parsed(AsyncStorage.getItem(keyOf(name))),

  write: (name, value) =>
    value === undefined
      ? AsyncStorage.removeItem(keyOf(name))
      : AsyncStorage.setItem(keyOf(name), JSON.stringify(value)),

  /** Conveniences of one account, such as its open folders. They are erased with its notes, and may be lost freely. */
  within: (storage) => ({
    read: (key) => parsed(storage.read([key]).then(([json]) => json)),
    write: (key, value) => storage.write([[key, JSON.stringify(value)]]).catch(() => {}),
  }),
};
