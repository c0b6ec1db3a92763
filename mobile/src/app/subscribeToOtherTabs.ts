import { Platform } from "react-native";
import { draftKeyPrefix } from "../shared/offline/createDraftStore";
import { queueKeyPrefix } from "../shared/offline/queuedWrite";
import type { AppServices } from "../shared/services";
import { credentialsKey } from "../shared/session/createSession";

/** Browser tabs share one storage. This applies the other tabs' changes until the returned function is called. */
export function subscribeToOtherTabs({ queue, drafts }: AppServices): () => void {
  if (Platform.OS !== "web") return () => undefined;

  function handleStorageChange({ key }: StorageEvent): void {
    // `key` is null when the storage is cleared. A reload leaves nothing of the previous user in memory.
    if (key === null || key === credentialsKey) window.location.reload();
    else if (key.startsWith(queueKeyPrefix)) void queue.restoreWrites();
    else if (key.startsWith(draftKeyPrefix)) void drafts.restoreDrafts(key);
  }

  window.addEventListener("storage", handleStorageChange);
  return () => window.removeEventListener("storage", handleStorageChange);
}
