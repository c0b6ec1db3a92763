import { maxPhotosPerRecord } from "@crewpost/core/files/schemas";
import type { ReactNode } from "react";
import { View } from "react-native";
import FieldFrame, { type FieldProps } from "../forms/FieldFrame";
import { useTranslate } from "../i18n/translation";
import Button from "../ui/Button";
import WrapRow from "../ui/WrapRow";
import PhotoStrip from "./PhotoStrip";
import { usePhotoPicker } from "./usePhotoPicker";

interface PhotoFieldProps extends FieldProps<string[]> {
  /** Identifies the field, also after a restart. */
  recoveryKey: string;
  maxCount?: number;
}

export default function PhotoField({
  value,
  onChange,
  recoveryKey,
  maxCount = maxPhotosPerRecord,
  hint,
  ...frameProps
}: PhotoFieldProps): ReactNode {
  const t = useTranslate();
  const photoIds = value ?? [];
  const remainingCount = maxCount - photoIds.length;
  const { takePhoto, choosePhotos, isBusy } = usePhotoPicker({
    recoveryKey,
    remainingCount,
    onPicked: (pickedIds) => onChange([...photoIds, ...pickedIds])
  });
  const buttonProps = { className: "grow", variant: "soft", size: "small", isLoading: isBusy } as const;
  return (
    <FieldFrame
      {...frameProps}
      hint={photoIds.length > 0 ? t("files.photoCount", { used: photoIds.length, limit: maxCount }) : hint}
    >
      <View className="gap-2">
        <PhotoStrip
          photoIds={photoIds}
          onRemove={(photoId) => onChange(photoIds.filter((id) => id !== photoId))}
        />
        {remainingCount > 0 && (
          <WrapRow>
            <Button {...buttonProps} icon="photo-camera" label={t("files.takePhoto")} onPress={takePhoto} />
            <Button
              {...buttonProps}
              icon="photo-library"
              label={t("files.choosePhotos")}
              onPress={choosePhotos}
            />
          </WrapRow>
        )}
      </View>
    </FieldFrame>
  );
}
