import { clockRoutes } from "@crewpost/core/clock/routes";
import type { ReactNode } from "react";
import { useCompleteList } from "../../../shared/api/useApiQuery";
import { useTranslate } from "../../../shared/i18n/translation";
import QueryScreen from "../../../shared/layout/QueryScreen";
import { useScreenParams } from "../../../shared/registry/navigation";
import { useSelectedWeek } from "../../../shared/session/useSelectedWeek";
import { useOwnTimesheet } from "../api/useOwnTimesheet";
import CorrectionForm from "../components/CorrectionForm";

export default function TimeCorrectionScreen(): ReactNode {
  const t = useTranslate();
  const { rowId } = useScreenParams<"TimeCorrection">();
  const [weekStart] = useSelectedWeek();
  const timesheetQuery = useOwnTimesheet(weekStart);
  const jobs = useCompleteList(clockRoutes.listClockJobs, { query: {} }).data?.items ?? [];
  if (!rowId) return <CorrectionForm row={undefined} jobs={jobs} />;
  return (
    <QueryScreen title={t("hours.correction.title")} query={timesheetQuery}>
      {({ rows }) => <CorrectionForm row={rows.find(({ id }) => id === rowId)} jobs={jobs} />}
    </QueryScreen>
  );
}
