import type { ReactNode } from "react";
import { useTranslate } from "../i18n/translation";
import Badge from "../ui/Badge";
import { useQueuedWrites } from "./useQueue";

interface QueuedBadgeProps {
  /** A write's id or order key. */
  recordId: string;
}

/** Shows "Queued" while a write to the record is unsent. */
export default function QueuedBadge({ recordId }: QueuedBadgeProps): ReactNode {
  const t = useTranslate();
  const writes = useQueuedWrites(({ id, orderKey }) => id === recordId || orderKey === recordId);
  return writes.length > 0 && <Badge tone="warning" icon="schedule" label={t("common.queued")} />;
}
