import type { RowStatus, TimesheetRow } from "@crewpost/core/hours/schemas";
import type { ReactNode } from "react";
import { useTranslate } from "../../../shared/i18n/translation";
import type { Tone } from "../../../shared/theme/theme";
import Badge from "../../../shared/ui/Badge";
import type { IconName } from "../../../shared/ui/Icon";
import WrapRow from "../../../shared/ui/WrapRow";
import { describeException } from "../i18n/describeTime";

const appearances: Record<Exclude<RowStatus, "exception">, { tone: Tone; icon?: IconName }> = {
  open: { tone: "accent", icon: "timer" },
  ready: { tone: "neutral" },
  approved: { tone: "success", icon: "check" },
  reviewed: { tone: "neutral", icon: "event-busy" }
};

interface RowBadgesProps {
  row: TimesheetRow;
}

/** A row's status, or the exceptions that stand for it. */
export default function RowBadges({
  row: { kind, status, exceptions, isLocked, lastReview }
}: RowBadgesProps): ReactNode {
  const t = useTranslate();
  const shownStatus = isLocked ? "approved" : status;
  if (!shownStatus) return null;
  return (
    <WrapRow>
      {shownStatus !== "exception" && (
        <Badge {...appearances[shownStatus]} label={t(`hours.statuses.${shownStatus}`)} />
      )}
      {exceptions.map((exception) => (
        <Badge key={exception} tone="warning" icon="flag" label={describeException(exception, t)} />
      ))}
      {kind === "entry" && lastReview && <Badge icon="edit" label={t("hours.edited")} />}
    </WrapRow>
  );
}
