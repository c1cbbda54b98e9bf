/** The part of the AsyncStorage interface that the app uses, over the Map `values`. */
export function createMemoryStorage(values = new Map()) {
  const storage = {
    values,
    getAllKeys: async () => [...values.keys()],
    multiGet: async (keys) => keys.map((key) => [key, values.get(key) ?? null]),
    async setItem(key, value) {
      values.set(key, value);
    },
    async removeItem(key) {
      values.delete(key);
    },
    /** Not atomic, as on iOS. */
    async multiSet(entries) {
      for (const [key, value] of entries) await storage.setItem(key, value);
    },
  };
  return storage;
}
