import { hoursRoutes } from "@crewpost/core/hours/routes";
import type { ReactNode } from "react";
import { useApiQuery } from "../../../shared/api/useApiQuery";
import { useTranslate } from "../../../shared/i18n/translation";
import QueryScreen from "../../../shared/layout/QueryScreen";
import { useScreenParams } from "../../../shared/registry/navigation";
import EntryEditorForm from "../components/EntryEditorForm";

export default function TimeEntryEditorScreen(): ReactNode {
  const t = useTranslate();
  const { employeeId, date, rowId } = useScreenParams<"TimeEntryEditor">();
  const input = employeeId && date ? { params: { employeeId }, query: { date } } : null;
  const query = useApiQuery(hoursRoutes.getTimesheetDay, input, { requiresFreshData: true });
  if (!input) return <EntryEditorForm />;
  return (
    <QueryScreen title={t("hours.timekeeping.title")} query={query}>
      {(day) => <EntryEditorForm day={day} row={day.rows.find(({ id }) => id === rowId)} />}
    </QueryScreen>
  );
}
