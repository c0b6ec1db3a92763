import { StatusBar } from "expo-status-bar";
import { type ReactNode, useState } from "react";
import { Modal, View } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useTranslate } from "../i18n/translation";
import Button from "../ui/Button";
import IconButton from "../ui/IconButton";
import Text from "../ui/Text";
import { waitForModalDismissal } from "../ui/waitForModalDismissal";
import StoredImage from "./StoredImage";
import ZoomView from "./ZoomView";

interface PhotoViewerProps {
  photoIds: readonly string[];
  photoId: string;
  /** Null closes the viewer. */
  onSelect(photoId: string | null): void;
  onRemove?(photoId: string): void;
}

export default function PhotoViewer({ photoIds, photoId, onSelect, onRemove }: PhotoViewerProps): ReactNode {
  const t = useTranslate();
  const insets = useSafeAreaInsets();
  // The question is asked in place, because iOS cannot present the app's dialog above another modal.
  const [idToRemove, setIdToRemove] = useState<string | null>(null);
  const index = photoIds.indexOf(photoId);
  const title = t("files.photoPosition", { position: index + 1, total: photoIds.length });
  const selectNeighbour = (offset: number): void => onSelect(photoIds[index + offset] ?? photoId);

  async function removePhoto(): Promise<void> {
    // `onRemove` may open the app's dialog.
    onSelect(null);
    await waitForModalDismissal();
    onRemove?.(photoId);
  }

  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={() => onSelect(null)}
    >
      <GestureHandlerRootView style={{ flex: 1 }}>
        <StatusBar style="light" />
        <View className="flex-1 bg-main" style={{ paddingTop: insets.top, paddingBottom: insets.bottom }}>
          <View className="flex-row items-center gap-3 p-4">
            <Text variant="heading" color="card" className="flex-1">
              {idToRemove === photoId ? t("files.removeQuestion") : title}
            </Text>
            {onRemove && (
              <IconButton
                icon="delete-outline"
                tone="danger"
                label={t("files.removePhoto")}
                onPress={() => setIdToRemove(photoId)}
              />
            )}
            <IconButton
              icon="close"
              tone="neutral"
              label={t("common.close")}
              onPress={() => onSelect(null)}
            />
          </View>
          <ZoomView key={photoId} onSwipe={selectNeighbour}>
            <StoredImage fileId={photoId} size="full" label={title} />
          </ZoomView>
          <View className="min-h-[84px] w-full max-w-form flex-row items-center justify-center gap-4 self-center p-4">
            {idToRemove === photoId ? (
              <>
                <Button
                  className="flex-1"
                  variant="soft"
                  label={t("common.cancel")}
                  onPress={() => setIdToRemove(null)}
                />
                <Button
                  className="flex-1"
                  variant="danger"
                  label={t("common.remove")}
                  onPress={removePhoto}
                />
              </>
            ) : (
              photoIds.length > 1 && (
                <>
                  <IconButton
                    icon="chevron-left"
                    tone="neutral"
                    label={t("files.previousPhoto")}
                    isDisabled={index === 0}
                    onPress={() => selectNeighbour(-1)}
                  />
                  <IconButton
                    icon="chevron-right"
                    tone="neutral"
                    label={t("files.nextPhoto")}
                    isDisabled={index === photoIds.length - 1}
                    onPress={() => selectNeighbour(1)}
                  />
                </>
              )
            )}
          </View>
        </View>
      </GestureHandlerRootView>
    </Modal>
  );
}
