import type { ReactNode } from "react";
import { describeError, hasStatus, NetworkError } from "../api/errors";
import { useTranslate } from "../i18n/translation";
import Button from "./Button";
import EmptyState from "./EmptyState";

interface ErrorStateProps {
  error: unknown;
  onRetry(): void;
}

export default function ErrorState({ error, onRetry }: ErrorStateProps): ReactNode {
  const t = useTranslate();
  if (hasStatus(error, 403, 404)) return <EmptyState icon="lock-outline" title={describeError(error)} />;
  const isOffline = error instanceof NetworkError;
  return (
    <EmptyState
      icon={isOffline ? "cloud-off" : "error-outline"}
      tone="warning"
      title={t(isOffline ? "common.needsConnection" : "common.loadFailed")}
      message={describeError(error)}
    >
      <Button variant="soft" icon="refresh" label={t("common.retry")} onPress={onRetry} />
    </EmptyState>
  );
}
