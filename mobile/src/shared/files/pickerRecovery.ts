// Android may kill the app while the camera or gallery is open. The next start then hands the photos to the field that asked.
import { getPendingResultAsync } from "expo-image-picker";
import { useEffect, useEffectEvent } from "react";
import { defineDraft, useDraft } from "../offline/useDraft";
import { useServices } from "../services";
import { showErrorToast } from "../ui/toasts";
import { importPhoto } from "./importPhoto";

interface PickerRequest {
  recoveryKey: string;
  /** Set when a restart has recovered the photos. */
  photoIds?: string[];
}

const requestDraft = defineDraft<PickerRequest | null>("pickerRequest", 1);
const requestId = "latest";

/** A background task that saves the system's pending result, which can be read only once. */
export function PickerRecovery(): null {
  const { fileStores } = useServices();
  const { saveDraft } = useDraft(requestDraft, requestId, null);
  useEffect(() => {
    async function savePendingPhotos(): Promise<void> {
      const result = await getPendingResultAsync();
      const assets = result && "assets" in result ? result.assets : null;
      if (!assets) return;
      const photoIds: string[] = [];
      for (const { uri } of assets) photoIds.push(await importPhoto(fileStores, uri));
      await saveDraft((request) => request && { ...request, photoIds });
    }
    savePendingPhotos().catch(showErrorToast);
  }, [fileStores, saveDraft]);
  return null;
}

/** Returns a function to await before a picker opens. After a restart, `onRecovered` receives its photos. */
export function usePickerRecovery(
  recoveryKey: string,
  onRecovered: (photoIds: string[]) => void
): () => Promise<void> {
  const { value: request, saveDraft, deleteDraft } = useDraft(requestDraft, requestId, null);
  const recoveredIds = request?.recoveryKey === recoveryKey ? request.photoIds : undefined;
  const deliverPhotos = useEffectEvent(onRecovered);
  useEffect(() => {
    if (!recoveredIds) return;
    deliverPhotos(recoveredIds);
    void deleteDraft();
  }, [recoveredIds, deleteDraft]);
  return () => saveDraft({ recoveryKey });
}
