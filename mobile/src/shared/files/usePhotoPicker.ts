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
import { importPhoto } from "./importPhoto";
import { usePickerRecovery } from "./pickerRecovery";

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

async function offerGallery(remainingCount: number): Promise<ImagePickerResult | null> {
  const isAccepted = await confirmAction({
    title: translateText("files.cameraDenied.title"),
    message: translateText("files.cameraDenied.message"),
    confirmLabel: translateText("files.choosePhotos"),
    isDestructive: false
  });
  if (!isAccepted) return null;
  await waitForModalDismissal();
  return openGallery(remainingCount);
}

async function openCamera(remainingCount: number): Promise<ImagePickerResult | null> {
  if (!(await requestCameraPermissionsAsync()).granted) return offerGallery(remainingCount);
  return launchCameraAsync({ cameraType: CameraType.back }).catch((error: { code?: string }) => {
    // Up to Android 9, the launch also asks for the storage permission.
    if (error.code === "ERR_USER_REJECTED_PERMISSIONS") return offerGallery(remainingCount);
    throw error;
  });
}

export function usePhotoPicker({ recoveryKey, remainingCount, onPicked }: PhotoPickerOptions): {
  takePhoto(): void;
  choosePhotos(): void;
  isBusy: boolean;
} {
  const { fileStores } = useServices();
  const recordRequest = usePickerRecovery(recoveryKey, (photoIds) =>
    onPicked(photoIds.slice(0, remainingCount))
  );
  // While photos are being compressed the form can change, or a list can reuse this component for another field.
  const latestCallbacksRef = useLatestRef({ [recoveryKey]: onPicked });

  const pickPhotos = useAction(async (openPicker: typeof openCamera) => {
    // A selectionLimit of 0 would mean no limit.
    if (remainingCount <= 0) return;
    await recordRequest();
    const assets = (await openPicker(remainingCount))?.assets ?? [];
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
    takePhoto: () => pickPhotos.run(openCamera),
    choosePhotos: () => pickPhotos.run(openGallery),
    isBusy: pickPhotos.isRunning
  };
}
