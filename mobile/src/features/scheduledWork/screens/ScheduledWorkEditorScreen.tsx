import { jobRoutes } from "@crewpost/core/jobs/routes";
import type { ReactNode } from "react";
import { useApiQuery } from "../../../shared/api/useApiQuery";
import { useTranslate } from "../../../shared/i18n/translation";
import QueryScreen from "../../../shared/layout/QueryScreen";
import { useScreenParams } from "../../../shared/registry/navigation";
import ScheduledWorkForm from "../components/ScheduledWorkForm";

export default function ScheduledWorkEditorScreen(): ReactNode {
  const t = useTranslate();
  const { jobId, scheduledWorkId } = useScreenParams<"ScheduledWorkEditor">();
  const query = useApiQuery(jobRoutes.getJob, { params: { id: jobId } }, { requiresFreshData: true });
  return (
    <QueryScreen title={t("scheduledWork.title")} query={query}>
      {(job) => (
        <ScheduledWorkForm job={job} work={job.scheduledWork.find(({ id }) => id === scheduledWorkId)} />
      )}
    </QueryScreen>
  );
}
