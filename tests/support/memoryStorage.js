/**
 * Implements the part of AsyncStorage that the app uses. `items` is exposed for assertions. A test
 * simulates a full disk by replacing `acceptsWrite(keys)`.
 */
export function createMemoryStorage(initialItems = []) {
  const items = new Map(initialItems);
  const storage = {
    items,
    acceptsWrite: () => true,
    getAllKeys: async () => [...items.keys()],
    getItem: async (key) => items.get(key) ?? null,
    setItem: (key, value) => storage.multiSet([[key, value]]),
    removeItem: (key) => storage.multiRemove([key]),
    multiGet: async (keys) => keys.map((key) => [key, items.get(key) ?? null]),
    async multiSet(pairs) {
      assertWritable(pairs.map(([key]) => key));
      pairs.forEach(([key, value]) => items.set(key, value));
    },
    async multiRemove(keys) {
      assertWritable(keys);
      keys.forEach((key) => items.delete(key));
    },
  };

  function assertWritable(keys) {
    if (!storage.acceptsWrite(keys)) throw new Error(`Storage refused a write to ${keys[0]}`);
  }

  return storage;
}
