import type { ReactNode } from "react";
import { View } from "react-native";
import { useStore } from "zustand";
import { useTranslate } from "../i18n/translation";
import { useServices } from "../services";
import { tones } from "../theme/theme";
import Icon from "../ui/Icon";
import ProgressBar from "../ui/ProgressBar";

interface UploadIndicatorProps {
  fileId: string;
}

/** Lies over a thumbnail while its upload is waiting, running or refused. */
export default function UploadIndicator({ fileId }: UploadIndicatorProps): ReactNode {
  const t = useTranslate();
  const { store } = useServices().queue;
  const write = useStore(store, ({ writes }) => writes.find(({ id }) => id === fileId));
  const fraction = useStore(store, ({ upload }) => (upload?.writeId === fileId ? upload.fraction : null));
  if (!write) return null;
  const { foreground, backgroundClass } = tones[write.refusal ? "danger" : "warning"];
  return (
    <View className="absolute inset-x-1.5 bottom-1.5">
      {fraction === null ? (
        <View className={`self-start rounded-full p-1 ${backgroundClass}`}>
          <Icon name={write.refusal ? "error-outline" : "schedule"} color={foreground} size={14} />
        </View>
      ) : (
        <ProgressBar label={t("files.uploading")} fraction={fraction} />
      )}
    </View>
  );
}
