import type { ArchivePreview } from "@crewpost/core/jobs/schemas";
import { getLocalDate } from "@crewpost/core/time/zones";
import type { ReactNode } from "react";
import { formatDate, formatTimeRange, joinDetails } from "../../../shared/i18n/format";
import { useTranslate } from "../../../shared/i18n/translation";
import Card from "../../../shared/ui/Card";
import ListRow from "../../../shared/ui/ListRow";
import Notice from "../../../shared/ui/Notice";
import Text from "../../../shared/ui/Text";

interface ArchivePreviewCardProps {
  preview: ArchivePreview;
  timeZone: string;
}

export default function ArchivePreviewCard({
  preview: { shiftCount, employeeCount, nextShifts },
  timeZone
}: ArchivePreviewCardProps): ReactNode {
  const t = useTranslate();
  if (shiftCount === 0) return <Notice tone="success" text={t("jobs.archive.noShifts")} />;
  return (
    <Card
      title={t("jobs.archive.shiftCount", { count: shiftCount })}
      subtitle={employeeCount > 0 ? t("jobs.archive.employeeCount", { count: employeeCount }) : undefined}
    >
      {nextShifts.map(({ id, start, end, employeeName }) => (
        <ListRow
          key={id}
          isPlain
          icon="event-busy"
          tone="danger"
          title={employeeName ?? t("jobs.archive.openShift")}
          subtitle={joinDetails(
            formatDate(getLocalDate(start, timeZone)),
            formatTimeRange(start, end, timeZone)
          )}
        />
      ))}
      {shiftCount > nextShifts.length && (
        <Text variant="caption" className="text-center">
          {t("jobs.archive.moreShifts", { count: shiftCount - nextShifts.length })}
        </Text>
      )}
    </Card>
  );
}
