import type { ReactNode } from "react";
import { useTranslate } from "../../../shared/i18n/translation";
import { useScreenParams } from "../../../shared/registry/navigation";
import JobOptionsGate from "../../jobs/components/JobOptionsGate";
import RequestForm from "../components/RequestForm";

export default function NewRequestScreen(): ReactNode {
  const t = useTranslate();
  const { jobId } = useScreenParams<"NewRequest">();
  return (
    <JobOptionsGate title={t("requests.new")} preferredJobId={jobId}>
      {(jobChoice) => <RequestForm {...jobChoice} />}
    </JobOptionsGate>
  );
}
