import {
  CameraType,
  type ImagePickerResult,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync
} from "expo-image-picker";
import { useAction } from "../api/useApiWrite";
import { translateText } from "../i18n/translation";
import { useServices } from "../services";
import { confirmAction } from "../ui/confirmAction";
import { showNotificationToast } from "../ui/toasts";
import { waitForModalDismissal } from "../ui/waitForModalDismissal";
import { useLatestRef } from "../utils/useLatestRef";
import { useCameraRecovery } from "./cameraRecovery";
import { importPhoto } from "./importPhoto";

interface PhotoPickerOptions {
  /** Identifies the field, also after a restart. */
  recoveryKey: string;
  remainingCount: number;
  onPicked(photoIds: string[]): void;
}

function openGallery(remainingCount: number): Promise<ImagePickerResult> {
  return launchImageLibraryAsync({
    allowsMultipleSelection: remainingCount > 1,
    selectionLimit: remainingCount
  });
}

export function usePhotoPicker({ recoveryKey, remainingCount, onPicked }: PhotoPickerOptions): {
  takePhoto(): void;
  choosePhotos(): void;
  isBusy: boolean;
} {
  const { fileStores } = useServices();
  const recordCapture = useCameraRecovery(recoveryKey, (photoId) => onPicked([photoId]));
  // While photos are being compressed the form can change, or a list can reuse this component for another field.
  const latestCallbacksRef = useLatestRef({ [recoveryKey]: onPicked });

  async function openCamera(): Promise<ImagePickerResult | null> {
    if ((await requestCameraPermissionsAsync()).granted) {
      await recordCapture();
      return launchCameraAsync({ cameraType: CameraType.back });
    }
    const isGalleryAccepted = await confirmAction({
      title: translateText("files.cameraDenied.title"),
      message: translateText("files.cameraDenied.message"),
      confirmLabel: translateText("files.choosePhotos"),
      isDestructive: false
    });
    if (!isGalleryAccepted) return null;
    await waitForModalDismissal();
    return openGallery(remainingCount);
  }

  const pickPhotos = useAction(async (source: "camera" | "gallery") => {
    // A selectionLimit of 0 would mean no limit.
    if (remainingCount <= 0) return;
    const assets = (await (source === "camera" ? openCamera() : openGallery(remainingCount)))?.assets ?? [];
    // Browsers and older Android pickers ignore selectionLimit.
    if (assets.length > remainingCount) {
      const omittedText = translateText("files.photosOmitted", { count: assets.length - remainingCount });
      showNotificationToast(translateText("files.photoLimitReached"), omittedText);
    }
    const photoIds: string[] = [];
    try {
      for (const { uri } of assets.slice(0, remainingCount))
        photoIds.push(await importPhoto(fileStores, uri));
    } finally {
      if (photoIds.length > 0) (latestCallbacksRef.current?.[recoveryKey] ?? onPicked)(photoIds);
    }
  });

  return {
    takePhoto: () => pickPhotos.run("camera"),
    choosePhotos: () => pickPhotos.run("gallery"),
    isBusy: pickPhotos.isRunning
  };
}
