import type { Query, QueryClient } from "@tanstack/react-query";
import { hasStatus } from "../api/errors";
import {
  convertToQueryData,
  convertToResponse,
  getQueryDescriptor,
  type QueryDescriptor,
  routesById
} from "../api/queryKeys";
import { type KeyValueStorage, listStorageKeys, readEntries } from "../storage/keyValueStorage";

const cacheKeyPrefix = "crewpost.cache.";

// In characters. AsyncStorage holds 5 to 6 MB in all, and Android cannot read back a value over about 2 MB.
const maxCacheSize = 3_000_000;
const maxEntrySize = 1_200_000;

interface CacheEntry {
  userId: string;
  descriptor: QueryDescriptor;
  updatedAtMs: number;
  response: unknown;
}

export interface PersistentCache {
  /** Loads the current user's entries. An entry that no longer matches its route's schema is dropped and refetched. */
  restoreEntries(): Promise<void>;
  /** Resolves when every change so far is on disk. */
  waitForWrites(): Promise<void>;
  /** Frees storage by removing the entries that are not pinned. */
  evictEntries(): Promise<void>;
  clearEntries(): Promise<void>;
}

/** Stores each response of a route that declares `offlineCache` under its own key, within a fixed total size. */
export function createPersistentCache(
  storage: KeyValueStorage,
  queryClient: QueryClient,
  getUserId: () => string | undefined
): PersistentCache {
  /** In order of last write, oldest first. */
  const index = new Map<string, { size: number; isPinned: boolean }>();
  let pendingOperations = Promise.resolve();
  let isRestoringEntry = false;

  /** A failed cache write costs only a refetch, so it is not reported. */
  function scheduleOperation(operation: () => Promise<unknown>): Promise<void> {
    pendingOperations = pendingOperations.then(operation).then(
      () => undefined,
      () => undefined
    );
    return pendingOperations;
  }

  async function removeEntry(key: string): Promise<void> {
    index.delete(key);
    await storage.removeItem(key);
  }

  /** A response that a screen or a prefetch still observes is evicted last, however long ago it was fetched. */
  function isObserved(key: string): boolean {
    return !!queryClient.getQueryCache().get(key.slice(cacheKeyPrefix.length))?.getObserversCount();
  }

  async function shrinkCache(maxSize: number): Promise<void> {
    let totalSize = [...index.values()].reduce((sum, { size }) => sum + size, 0);
    const entries = [...index].sort(
      ([left], [right]) => Number(isObserved(left)) - Number(isObserved(right))
    );
    for (const [key, { size, isPinned }] of entries) {
      if (totalSize <= maxSize) return;
      if (isPinned) continue;
      await removeEntry(key);
      totalSize -= size;
    }
  }

  async function saveEntry(key: string, entry: CacheEntry, isPinned: boolean): Promise<void> {
    const json = JSON.stringify(entry);
    const size = key.length + json.length;
    if (size > maxEntrySize) return removeEntry(key);
    await shrinkCache(maxCacheSize - size + (index.get(key)?.size ?? 0));
    await storage.setItem(key, json).catch(async (error) => {
      // With an outdated clock status, an employee who restarts the app offline could not clock out.
      if (!isPinned) throw error;
      await shrinkCache(0);
      await storage.setItem(key, json);
    });
    index.delete(key);
    index.set(key, { size, isPinned });
  }

  function persistQuery({ queryKey, queryHash, state }: Query): void {
    const descriptor = getQueryDescriptor(queryKey);
    const policy = descriptor && routesById.get(descriptor.routeId)?.offlineCache;
    const userId = getUserId();
    if (!policy || !userId || isRestoringEntry) return;
    const key = cacheKeyPrefix + queryHash;
    if (hasStatus(state.error, 403, 404)) void scheduleOperation(() => removeEntry(key));
    if (state.error) return;
    const entry = {
      userId,
      descriptor,
      updatedAtMs: state.dataUpdatedAt,
      response: convertToResponse(descriptor.mode, state.data)
    };
    void scheduleOperation(() => saveEntry(key, entry, policy === "pinned"));
  }

  queryClient.getQueryCache().subscribe((event) => {
    if (event.type === "updated" && (event.action.type === "success" || event.action.type === "error"))
      persistQuery(event.query);
  });

  return {
    async restoreEntries() {
      const entries = (await readEntries(storage, cacheKeyPrefix)).map((stored) => ({
        ...stored,
        ...(stored.value as Partial<CacheEntry>)
      }));
      entries.sort((left, right) => (left.updatedAtMs ?? 0) - (right.updatedAtMs ?? 0));
      for (const { key, size, userId, descriptor, updatedAtMs, response } of entries) {
        const route = descriptor && routesById.get(descriptor.routeId);
        const parsed = route?.response.safeParse(response);
        if (!descriptor || !parsed?.success || userId !== getUserId()) {
          void scheduleOperation(() => removeEntry(key));
          continue;
        }
        index.set(key, { size: key.length + size, isPinned: route?.offlineCache === "pinned" });
        // The query cache notifies synchronously, and would have the entry written back unchanged.
        isRestoringEntry = true;
        queryClient.setQueryData([descriptor], convertToQueryData(descriptor.mode, parsed.data), {
          // A time in the future, after the clock was set back, would make the entry pass for a fresh response.
          updatedAt: Math.min(updatedAtMs ?? 0, Date.now())
        });
        isRestoringEntry = false;
      }
      await queryClient.invalidateQueries({ refetchType: "none" });
    },
    waitForWrites: () => pendingOperations,
    evictEntries: () => scheduleOperation(() => shrinkCache(0)),
    // The index lacks the entries that another browser tab has stored.
    clearEntries: () =>
      scheduleOperation(async () =>
        Promise.all((await listStorageKeys(storage, cacheKeyPrefix)).map(removeEntry))
      )
  };
}
