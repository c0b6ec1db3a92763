import { sumPaidSeconds } from "@crewpost/core/hours/paidTime";
import type { ReactNode } from "react";
import { formatHours, formatTimeRange } from "../../../shared/i18n/format";
import { useTranslate } from "../../../shared/i18n/translation";
import Card from "../../../shared/ui/Card";
import Text from "../../../shared/ui/Text";
import { describeGap, describeRowTimes, isPunchFlag } from "../i18n/describeTime";
import ConflictActions from "./ConflictActions";
import EntryActions from "./EntryActions";
import NoPunchActions from "./NoPunchActions";
import RowBadges from "./RowBadges";
import RowEvidence from "./RowEvidence";
import type { RowReviewProps } from "./rowReviewProps";

const actionComponents = { entry: EntryActions, conflict: ConflictActions, no_punch: NoPunchActions };

export default function RowReviewCard({ day, row }: RowReviewProps): ReactNode {
  const t = useTranslate();
  // A correction has a card of its own.
  if (row.kind === "correction") return null;
  const Actions = actionComponents[row.kind];
  const gapText = describeGap(row, t);
  return (
    <Card
      title={describeRowTimes(row, t)}
      subtitle={row.jobName ?? t("hours.otherJob")}
      accessory={
        row.paidUntil !== null && (
          <Text variant="heading" color="accent-strong">
            {formatHours(sumPaidSeconds([row]))}
          </Text>
        )
      }
    >
      <RowBadges row={row} />
      {row.scheduled && (
        <Text variant="label">
          {t("hours.review.scheduled", {
            times: formatTimeRange(row.scheduled.start, row.scheduled.end, row.timezone)
          })}
        </Text>
      )}
      {row.exceptions.map(
        (exception) =>
          !isPunchFlag(exception) && <Text key={exception}>{t(`hours.exceptionHints.${exception}`)}</Text>
      )}
      {gapText !== null && <Text variant="label">{gapText}</Text>}
      {row.kind === "entry" && row.paidUntil === null && (
        <Text variant="caption">{t("hours.review.openEntryHint")}</Text>
      )}
      {row.jobId ? (
        <Actions day={day} row={row} />
      ) : (
        <Text variant="caption">{t("hours.review.otherJobHint")}</Text>
      )}
      <RowEvidence day={day} row={row} />
    </Card>
  );
}
