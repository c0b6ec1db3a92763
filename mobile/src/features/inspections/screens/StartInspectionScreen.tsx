import type { ReactNode } from "react";
import { useTranslate } from "../../../shared/i18n/translation";
import { useScreenParams } from "../../../shared/registry/navigation";
import JobOptionsGate from "../../jobs/components/JobOptionsGate";
import TemplatePicker from "../components/TemplatePicker";

export default function StartInspectionScreen(): ReactNode {
  const t = useTranslate();
  const { jobId } = useScreenParams<"StartInspection">();
  return (
    <JobOptionsGate title={t("inspections.start.title")} preferredJobId={jobId}>
      {(jobChoice) => <TemplatePicker {...jobChoice} />}
    </JobOptionsGate>
  );
}
