import { z } from "zod";
import { createStore, type StoreApi } from "zustand/vanilla";
import { type KeyValueStorage, readEntries } from "../storage/keyValueStorage";
import { createSerialExecutor } from "../utils/createSerialExecutor";

export const draftKeyPrefix = "crewpost.draft.";

const storedDraftSchema = z.object({
  id: z.string(),
  /** The version of `value`'s format, which each kind of draft counts for itself. */
  formatVersion: z.number(),
  updatedAt: z.string(),
  value: z.unknown()
});
export type StoredDraft = z.output<typeof storedDraftSchema>;

interface DraftState {
  /** Every user's drafts, by storage key. */
  drafts: Readonly<Record<string, StoredDraft>>;
  /** The keys whose latest change could not be stored. */
  failedKeys: readonly string[];
}

export interface DraftStore {
  store: StoreApi<DraftState>;
  /** Replaces the drafts under `keyPrefix`, by default all, with what is stored. */
  restoreDrafts(keyPrefix?: string): Promise<void>;
  /** Changes the state at once; null deletes. It resolves after the disk write, whose failure shows in `failedKeys`. */
  setDraft(key: string, draft: StoredDraft | null): Promise<void>;
  retryFailedSaves(): Promise<unknown>;
}

export function createDraftStore(storage: KeyValueStorage): DraftStore {
  const store = createStore<DraftState>(() => ({ drafts: {}, failedKeys: [] }));
  const runSerially = createSerialExecutor();
  const dirtyKeys = new Set<string>();

  function persistDraft(key: string): Promise<void> {
    dirtyKeys.add(key);
    return runSerially(async () => {
      // One write covers all the changes made while the previous write was running.
      if (!dirtyKeys.delete(key)) return;
      const draft = store.getState().drafts[key];
      const operation = draft ? storage.setItem(key, JSON.stringify(draft)) : storage.removeItem(key);
      const newFailedKeys = await operation.then(
        () => [],
        () => [key]
      );
      store.setState(({ failedKeys }) => ({
        failedKeys: [...failedKeys.filter((failedKey) => failedKey !== key), ...newFailedKeys]
      }));
    });
  }

  return {
    store,
    async restoreDrafts(keyPrefix = draftKeyPrefix) {
      const storedEntries = await readEntries(storage, keyPrefix);
      const drafts = Object.fromEntries(
        Object.entries(store.getState().drafts).filter(([key]) => !key.startsWith(keyPrefix))
      );
      for (const { key, value } of storedEntries) {
        const { data: draft } = storedDraftSchema.safeParse(value);
        if (draft) drafts[key] = draft;
      }
      store.setState({ drafts });
    },
    setDraft(key, draft) {
      const { [key]: _previousDraft, ...otherDrafts } = store.getState().drafts;
      store.setState({ drafts: draft ? { ...otherDrafts, [key]: draft } : otherDrafts });
      return persistDraft(key);
    },
    retryFailedSaves: () => Promise.all(store.getState().failedKeys.map(persistDraft))
  };
}
