import { getLocalDate } from "@crewpost/core/time/zones";
import type { ReactNode } from "react";
import { useNow } from "../../../shared/device/useNow";
import { formatDate } from "../../../shared/i18n/format";
import { useTranslate } from "../../../shared/i18n/translation";
import Badge from "../../../shared/ui/Badge";

interface DueBadgeProps {
  dueDate: string;
  /** The job's zone, in which the due date ends. */
  timeZone: string;
}

export default function DueBadge({ dueDate, timeZone }: DueBadgeProps): ReactNode {
  const t = useTranslate();
  const today = getLocalDate(useNow(60_000), timeZone);
  const date = formatDate(dueDate, "short");
  if (dueDate < today)
    return <Badge tone="danger" icon="error-outline" label={t("inspectionTemplates.due.past", { date })} />;
  if (dueDate === today)
    return <Badge tone="warning" icon="today" label={t("inspectionTemplates.due.today")} />;
  return <Badge icon="event" label={t("inspectionTemplates.due.future", { date })} />;
}
