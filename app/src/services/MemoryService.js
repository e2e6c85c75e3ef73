import AsyncStorage from '@react-native-async-storage/async-storage';

const keyOf = (name) => `mdvault.${name}`;

/** The few small things that the app remembers between launches: `session`, `settings` and `place`. */
export const MemoryService = {
  /** Resolves to undefined when nothing readable is stored, since none of these is worth refusing to start over. */
  read: (name) =>
    AsyncStorage.getItem(keyOf(name))
      .then((json) => JSON.parse(json) ?? undefined)
      .catch(() => undefined),

  write: (name, value) =>
    value === undefined
      ? AsyncStorage.removeItem(keyOf(name))
      : AsyncStorage.setItem(keyOf(name), JSON.stringify(value)),
};
