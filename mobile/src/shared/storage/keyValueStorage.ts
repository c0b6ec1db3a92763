/** The part of AsyncStorage that the queue and the cache use. */
export interface KeyValueStorage {
  getAllKeys(): Promise<readonly string[]>;
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export async function listStorageKeys(storage: KeyValueStorage, keyPrefix: string): Promise<string[]> {
  return (await storage.getAllKeys()).filter((key) => key.startsWith(keyPrefix));
}

/** Reads and parses every value under `keyPrefix`. An unreadable value is undefined and does not affect the others. */
export async function readEntries(
  storage: KeyValueStorage,
  keyPrefix: string
): Promise<{ key: string; value: unknown; size: number }[]> {
  const keys = await listStorageKeys(storage, keyPrefix);
  return Promise.all(
    keys.map(async (key) => {
      try {
        const json = (await storage.getItem(key)) ?? "";
        return { key, value: JSON.parse(json), size: json.length };
      } catch {
        return { key, value: undefined, size: 0 };
      }
    })
  );
}
