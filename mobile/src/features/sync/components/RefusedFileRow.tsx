import type { ReactNode } from "react";
import { View } from "react-native";
import { useAction } from "../../../shared/api/useApiWrite";
import PhotoStrip from "../../../shared/files/PhotoStrip";
import { useTranslate } from "../../../shared/i18n/translation";
import { useServices } from "../../../shared/services";
import Button from "../../../shared/ui/Button";
import { confirmAction } from "../../../shared/ui/confirmAction";

interface RefusedFileRowProps {
  fileId: string;
}

export default function RefusedFileRow({ fileId }: RefusedFileRowProps): ReactNode {
  const t = useTranslate();
  const { uploadQueue } = useServices();
  const dropFile = useAction(async () => {
    const isConfirmed = await confirmAction({
      title: t("sync.dropPhoto.title"),
      message: t("sync.dropPhoto.message"),
      confirmLabel: t("sync.dropPhoto.confirm")
    });
    if (isConfirmed) await uploadQueue.dropFile(fileId);
  });
  return (
    <View className="flex-row items-center gap-2">
      <PhotoStrip photoIds={[fileId]} size={56} />
      <Button className="flex-1" size="small" label={t("sync.dropPhoto.action")} onPress={dropFile.run} />
    </View>
  );
}
