import { jobRoutes } from "@crewpost/core/jobs/routes";
import type { ReactNode } from "react";
import { useApiQuery } from "../../../shared/api/useApiQuery";
import { useTranslate } from "../../../shared/i18n/translation";
import QueryScreen from "../../../shared/layout/QueryScreen";
import { useScreenParams } from "../../../shared/registry/navigation";
import JobForm from "../components/JobForm";

export default function JobEditorScreen(): ReactNode {
  const t = useTranslate();
  const { jobId: id, section } = useScreenParams<"JobEditor">();
  const query = useApiQuery(jobRoutes.getJob, id ? { params: { id } } : null, { requiresFreshData: true });
  if (!id) return <JobForm job={undefined} />;
  return (
    <QueryScreen title={t("jobs.editor.edit")} query={query}>
      {(job) => <JobForm job={job} startsWithLocation={section === "location"} />}
    </QueryScreen>
  );
}
