import { isNeededByPast, isRequestOpen } from "@crewpost/core/requests/requestRules";
import type { RequestStatus, WorkRequest } from "@crewpost/core/requests/schemas";
import type { ReactNode } from "react";
import { useNow } from "../../../shared/device/useNow";
import { formatDate } from "../../../shared/i18n/format";
import { useTranslate } from "../../../shared/i18n/translation";
import QueuedBadge from "../../../shared/offline/QueuedBadge";
import type { Tone } from "../../../shared/theme/theme";
import Badge from "../../../shared/ui/Badge";
import type { IconName } from "../../../shared/ui/Icon";

export const requestAppearances: Record<RequestStatus, { tone: Tone; icon: IconName }> = {
  submitted: { tone: "warning", icon: "send" },
  acknowledged: { tone: "accent", icon: "visibility" },
  scheduled: { tone: "accent", icon: "event-available" },
  completed: { tone: "success", icon: "check-circle" },
  declined: { tone: "danger", icon: "block" }
};

interface RequestBadgesProps {
  request: WorkRequest;
}

export default function RequestBadges({ request }: RequestBadgesProps): ReactNode {
  const t = useTranslate();
  const now = useNow();
  const { id, status, neededBy, timezone } = request;
  const isOverdue = isRequestOpen(request) && isNeededByPast(neededBy, now, timezone);
  return (
    <>
      <Badge tone={requestAppearances[status].tone} label={t(`requests.statuses.${status}`)} />
      <Badge
        tone={isOverdue ? "danger" : "neutral"}
        label={t(isOverdue ? "requests.overdueSince" : "requests.neededByDate", {
          date: formatDate(neededBy, "short")
        })}
      />
      <QueuedBadge recordId={id} />
    </>
  );
}
