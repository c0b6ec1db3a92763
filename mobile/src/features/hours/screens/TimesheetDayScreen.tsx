import { hoursRoutes } from "@crewpost/core/hours/routes";
import { canManageTimeOf } from "@crewpost/core/hours/timeRecords";
import type { ReactNode } from "react";
import { useApiQuery } from "../../../shared/api/useApiQuery";
import { formatDate } from "../../../shared/i18n/format";
import { useTranslate } from "../../../shared/i18n/translation";
import QueryScreen from "../../../shared/layout/QueryScreen";
import Screen from "../../../shared/layout/Screen";
import { useAppNavigation, useScreenParams } from "../../../shared/registry/navigation";
import { useToday } from "../../../shared/session/useCurrentWeekStart";
import { useMembership } from "../../../shared/session/useMembership";
import EmptyState from "../../../shared/ui/EmptyState";
import IconButton from "../../../shared/ui/IconButton";
import Notice from "../../../shared/ui/Notice";
import CorrectionActions from "../components/CorrectionActions";
import CorrectionCard from "../components/CorrectionCard";
import HistoryCard from "../components/HistoryCard";
import RowReviewCard from "../components/RowReviewCard";

export default function TimesheetDayScreen(): ReactNode {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const membership = useMembership();
  const today = useToday();
  const { employeeId, date = today } = useScreenParams<"TimesheetDay">();
  const query = useApiQuery(hoursRoutes.getTimesheetDay, { params: { employeeId }, query: { date } });
  const canManage = canManageTimeOf(membership, employeeId);
  const addButton = (
    <IconButton
      icon="add"
      label={t("hours.form.addTitle")}
      onPress={() => navigation.navigate("TimeEntryEditor", { employeeId, date })}
    />
  );
  return (
    <QueryScreen title={t("hours.timekeeping.title")} query={query}>
      {(day) => (
        <Screen isWide title={day.employeeName} subtitle={formatDate(date)} actions={canManage && addButton}>
          {!canManage && <Notice text={t("hours.review.ownTime")} />}
          {day.corrections.map((correction) => (
            <CorrectionCard key={correction.id} correction={correction}>
              {correction.status === "pending" && <CorrectionActions correction={correction} />}
            </CorrectionCard>
          ))}
          {day.rows.length === 0 && (
            <EmptyState
              icon="event-busy"
              title={t("hours.review.empty")}
              message={t("hours.review.emptyHint")}
            />
          )}
          {day.rows.map((row) => (
            <RowReviewCard key={row.id} day={day} row={row} />
          ))}
          <HistoryCard title={t("hours.history.title")} changes={day.history} />
        </Screen>
      )}
    </QueryScreen>
  );
}
