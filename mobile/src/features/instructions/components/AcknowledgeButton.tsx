import type { SiteInstructions } from "@crewpost/core/instructions/schemas";
import type { ReactNode } from "react";
import { useAction } from "../../../shared/api/useApiWrite";
import { useTranslate } from "../../../shared/i18n/translation";
import { useEnqueueWrite } from "../../../shared/offline/useQueue";
import { useWriteIdentity } from "../../../shared/offline/useWriteIdentity";
import Button from "../../../shared/ui/Button";
import { showSuccessToast } from "../../../shared/ui/toasts";
import { acknowledgementWrite } from "../api/acknowledgementWrite";

interface AcknowledgeButtonProps {
  instructions: SiteInstructions;
}

export default function AcknowledgeButton({ instructions }: AcknowledgeButtonProps): ReactNode {
  const t = useTranslate();
  const createWriteIdentity = useWriteIdentity();
  const enqueueWrite = useEnqueueWrite();
  const { jobId, jobName, timezone, version } = instructions;
  const acknowledge = useAction(async () => {
    const body = { ...createWriteIdentity(), version };
    await enqueueWrite(
      acknowledgementWrite,
      { params: { jobId }, body },
      { metadata: { jobName, timezone } }
    );
    showSuccessToast(t("instructions.acknowledgement"));
  });
  return (
    <Button
      icon="check"
      label={t("instructions.acknowledge")}
      isLoading={acknowledge.isRunning}
      onPress={acknowledge.run}
    />
  );
}
