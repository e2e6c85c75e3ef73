/** All that a device's browser holds for the app: localStorage as an object, and IndexedDB as `[key, value]` pairs. */
export const storedOn = ({ page }) =>
  page.evaluate(async () => {
    const settled = (request) => new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
    const indexed = [];
    for (const { name } of await indexedDB.databases()) {
      const database = await settled(indexedDB.open(name));
      for (const storeName of database.objectStoreNames) {
        const store = database.transaction(storeName).objectStore(storeName);
        const [keys, values] = await Promise.all([store.getAllKeys(), store.getAll()].map(settled));
        indexed.push(...keys.map((key, at) => [key, values[at]]));
      }
    }
    return { indexed, local: { ...localStorage } };
  });
