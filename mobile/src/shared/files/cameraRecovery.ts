// Android may kill the app while the camera is open. The next start then hands the photo to the field that asked for it.
import { getPendingResultAsync } from "expo-image-picker";
import { useEffect, useEffectEvent } from "react";
import { defineDraft, useDraft } from "../offline/useDraft";
import { useServices } from "../services";
import { showErrorToast } from "../ui/toasts";
import { importPhoto } from "./importPhoto";

interface Capture {
  recoveryKey: string;
  /** Set when a restart has recovered the photo. */
  photoId?: string;
}

const captureDraft = defineDraft<Capture | null>("cameraCapture", 1);
const captureId = "latest";

/** A background task that saves the system's pending result, which can be read only once. */
export function CameraRecovery(): null {
  const { fileStores } = useServices();
  const { saveDraft } = useDraft(captureDraft, captureId, null);
  useEffect(() => {
    async function savePendingPhoto(): Promise<void> {
      const result = await getPendingResultAsync();
      const asset = result && "assets" in result ? result.assets?.[0] : undefined;
      if (!asset) return;
      const photoId = await importPhoto(fileStores, asset.uri);
      await saveDraft((capture) => capture && { ...capture, photoId });
    }
    savePendingPhoto().catch(showErrorToast);
  }, [fileStores, saveDraft]);
  return null;
}

/** Returns a function to await before the camera opens. After a restart, `onRecovered` receives that photo. */
export function useCameraRecovery(
  recoveryKey: string,
  onRecovered: (photoId: string) => void
): () => Promise<void> {
  const { value: capture, saveDraft, deleteDraft } = useDraft(captureDraft, captureId, null);
  const recoveredId = capture?.recoveryKey === recoveryKey ? capture.photoId : undefined;
  const deliverPhoto = useEffectEvent(onRecovered);
  useEffect(() => {
    if (!recoveredId) return;
    deliverPhoto(recoveredId);
    void deleteDraft();
  }, [recoveredId, deleteDraft]);
  return () => saveDraft({ recoveryKey });
}
