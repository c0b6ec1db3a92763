import type { ReactNode } from "react";
import { useStore } from "zustand";
import { useAction } from "../../../shared/api/useApiWrite";
import { useTranslate } from "../../../shared/i18n/translation";
import { useServices } from "../../../shared/services";
import Button from "../../../shared/ui/Button";
import Notice from "../../../shared/ui/Notice";

export default function DraftFailureBanner(): ReactNode {
  const t = useTranslate();
  const { drafts } = useServices();
  const hasFailedSave = useStore(drafts.store, ({ failedKeys }) => failedKeys.length > 0);
  const retry = useAction(drafts.retryFailedSaves);
  if (!hasFailedSave) return null;
  return (
    <Notice tone="danger" text={t("common.errors.storage_full")}>
      <Button variant="plain" size="small" label={t("common.retry")} onPress={retry.run} />
    </Notice>
  );
}
