import type { ReactNode } from "react";
import { View } from "react-native";
import { useAction } from "../../../shared/api/useApiWrite";
import PhotoStrip from "../../../shared/files/PhotoStrip";
import { translateErrorCode, useTranslate } from "../../../shared/i18n/translation";
import { isWriteOf, type QueuedWrite } from "../../../shared/offline/queuedWrite";
import { useOwnUploads } from "../../../shared/offline/useQueue";
import { useServices } from "../../../shared/services";
import Badge from "../../../shared/ui/Badge";
import Button from "../../../shared/ui/Button";
import Card from "../../../shared/ui/Card";
import { confirmAction } from "../../../shared/ui/confirmAction";
import Notice from "../../../shared/ui/Notice";
import Text from "../../../shared/ui/Text";
import RefusedFileRow from "./RefusedFileRow";

interface UnsentWriteCardProps {
  write: QueuedWrite;
  hasMembership: boolean;
}

export default function UnsentWriteCard({ write, hasMembership }: UnsentWriteCardProps): ReactNode {
  const t = useTranslate();
  const { uploadQueue, registry } = useServices();
  const [description] = registry.queuedWrites.flatMap((definition) =>
    isWriteOf(definition, write) ? [definition.describeWrite(write, t)] : []
  );
  const retry = useAction(() => uploadQueue.retryWrite(write));
  const discard = useAction(async () => {
    const isConfirmed = await confirmAction({
      title: t("sync.discard.title"),
      message: t("sync.discard.message"),
      confirmLabel: t("sync.discard.action")
    });
    if (isConfirmed) await uploadQueue.discardWrite(write);
  });
  const uploads = useOwnUploads(({ id }) => write.dependsOn.includes(id));
  const refusedUploads = uploads.filter((upload) => upload.refusal);
  const waitingFileIds = uploads.filter((upload) => !upload.refusal).map(({ id }) => id);
  const refusal = write.refusal ?? refusedUploads[0]?.refusal;
  const problemText = hasMembership
    ? refusal && translateErrorCode(refusal.code, "common.errors.invalid_input")
    : t("sync.membershipEnded");

  return (
    <Card
      title={description?.title ?? t("sync.title")}
      accessory={
        problemText ? (
          <Badge tone="danger" label={t("sync.notAccepted")} />
        ) : (
          <Badge tone="warning" icon="schedule" label={t("common.queued")} />
        )
      }
    >
      <Text selectable color="muted">
        {description?.lines.join("\n")}
      </Text>
      <PhotoStrip photoIds={waitingFileIds} size={56} />
      {!!problemText && (
        <>
          <Notice tone="danger" text={problemText} />
          {hasMembership && refusedUploads.map(({ id }) => <RefusedFileRow key={id} fileId={id} />)}
          <View className="flex-row gap-2">
            {hasMembership && (
              <Button
                className="flex-1"
                variant="soft"
                size="small"
                label={t("common.retry")}
                onPress={retry.run}
              />
            )}
            <Button
              className="flex-1"
              variant="dangerSoft"
              size="small"
              label={t("sync.discard.action")}
              onPress={discard.run}
            />
          </View>
        </>
      )}
    </Card>
  );
}
