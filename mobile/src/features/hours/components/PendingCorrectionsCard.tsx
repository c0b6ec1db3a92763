import { hoursRoutes } from "@crewpost/core/hours/routes";
import type { ReactNode } from "react";
import { useApiQuery } from "../../../shared/api/useApiQuery";
import { useTranslate } from "../../../shared/i18n/translation";
import { useAppNavigation } from "../../../shared/registry/navigation";
import Card from "../../../shared/ui/Card";
import ListRow from "../../../shared/ui/ListRow";
import Text from "../../../shared/ui/Text";
import { describeCorrection } from "../i18n/describeTime";

/** The oldest unanswered corrections, whichever week they concern. */
export default function PendingCorrectionsCard(): ReactNode {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const page = useApiQuery(hoursRoutes.listPendingCorrections, { query: { limit: 3 } }).data;
  if (!page?.items.length) return null;
  return (
    <Card title={t("hours.correction.toAnswer")}>
      {page.items.map((correction) => (
        <ListRow
          key={correction.id}
          isPlain
          icon="more-time"
          tone="warning"
          title={correction.employeeName}
          subtitle={describeCorrection(correction, t).subtitle}
          onPress={() =>
            navigation.navigate("TimesheetDay", { employeeId: correction.employeeId, date: correction.date })
          }
        />
      ))}
      {page.nextCursor !== null && <Text variant="caption">{t("hours.correction.moreToAnswer")}</Text>}
    </Card>
  );
}
