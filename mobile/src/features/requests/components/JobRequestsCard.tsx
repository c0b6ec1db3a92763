import { isRequestOpen } from "@crewpost/core/requests/requestRules";
import type { ReactNode } from "react";
import { useTranslate } from "../../../shared/i18n/translation";
import { useRecordList } from "../../../shared/records/useRecords";
import type { SlotProps } from "../../../shared/registry/sections";
import { requestCollection } from "../api/requestWrites";
import RequestPreviewCard from "./RequestPreviewCard";

export default function JobRequestsCard({ job }: SlotProps["jobDetail"]): ReactNode {
  const t = useTranslate();
  const filter = { jobId: job.id };
  const { data: requests = [] } = useRecordList(requestCollection, filter);
  return (
    <RequestPreviewCard
      title={t("requests.openRequests")}
      requests={requests.filter(isRequestOpen)}
      listParams={filter}
    />
  );
}
