/** The part of AsyncStorage that the app uses, on `values`. */
export function createMemoryStorage(values = new Map<string, string>()) {
  return {
    getAllKeys: async () => [...values.keys()],
    getItem: async (key: string) => values.get(key) ?? null,
    setItem: async (key: string, value: string) => void values.set(key, value),
    removeItem: async (key: string) => void values.delete(key)
  };
}
