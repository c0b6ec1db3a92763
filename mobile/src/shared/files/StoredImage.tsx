import type { ReactNode } from "react";
import { ActivityIndicator, Image, View } from "react-native";
import { describeError, isApiUnreachable } from "../api/errors";
import { colors } from "../theme/theme";
import Icon from "../ui/Icon";
import Notice from "../ui/Notice";
import { type ImageSize, useImageUri } from "./useImageUri";

interface StoredImageProps {
  fileId: string;
  /** A thumbnail is cropped to fill its parent; a full image fits inside it. */
  size: ImageSize;
  /** Omit it when a surrounding control has the label. */
  label?: string;
}

export default function StoredImage({ fileId, size, label }: StoredImageProps): ReactNode {
  const { data: uri, error } = useImageUri(fileId, size);
  if (uri) {
    return (
      <Image
        source={{ uri }}
        accessible={!!label}
        accessibilityLabel={label}
        resizeMode={size === "full" ? "contain" : "cover"}
        style={{ width: "100%", height: "100%" }}
      />
    );
  }
  const errorIcon = isApiUnreachable(error) ? "cloud-off" : "broken-image";
  return (
    <View className="flex-1 items-center justify-center p-4">
      {!error && <ActivityIndicator aria-hidden color={colors.accent} />}
      {error && size === "thumbnail" && <Icon name={errorIcon} />}
      {error && size === "full" && (
        <View className="w-full max-w-form">
          <Notice tone="neutral" icon={errorIcon} text={describeError(error)} />
        </View>
      )}
    </View>
  );
}
