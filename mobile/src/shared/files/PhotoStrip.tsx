import { type ReactNode, useState } from "react";
import { Pressable, View } from "react-native";
import { useTranslate } from "../i18n/translation";
import WrapRow from "../ui/WrapRow";
import PhotoViewer from "./PhotoViewer";
import StoredImage from "./StoredImage";
import UploadIndicator from "./UploadIndicator";

interface PhotoStripProps {
  photoIds: readonly string[];
  /** Adds a Remove button to the full-screen view. */
  onRemove?(photoId: string): void;
  /** A thumbnail's side in points. */
  size?: number;
}

/** Thumbnails that open a full-screen view. */
export default function PhotoStrip({ photoIds, onRemove, size = 76 }: PhotoStripProps): ReactNode {
  const t = useTranslate();
  const [openId, setOpenId] = useState<string | null>(null);
  if (photoIds.length === 0) return null;

  return (
    <WrapRow>
      {photoIds.map((photoId, index) => (
        <Pressable
          key={photoId}
          role="button"
          aria-label={t("files.photoPosition", { position: index + 1, total: photoIds.length })}
          onPress={() => setOpenId(photoId)}
          className="rounded-tile active:opacity-70"
        >
          <View className="overflow-hidden rounded-tile bg-page" style={{ width: size, height: size }}>
            <StoredImage fileId={photoId} size="thumbnail" />
            <UploadIndicator fileId={photoId} />
          </View>
        </Pressable>
      ))}
      {openId !== null && photoIds.includes(openId) && (
        <PhotoViewer photoIds={photoIds} photoId={openId} onSelect={setOpenId} onRemove={onRemove} />
      )}
    </WrapRow>
  );
}
