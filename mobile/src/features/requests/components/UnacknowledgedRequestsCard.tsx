import type { ReactNode } from "react";
import { useTranslate } from "../../../shared/i18n/translation";
import { useUnacknowledgedRequests } from "../api/useUnacknowledgedRequests";
import RequestPreviewCard from "./RequestPreviewCard";

export default function UnacknowledgedRequestsCard(): ReactNode {
  const t = useTranslate();
  return <RequestPreviewCard title={t("requests.unacknowledged")} requests={useUnacknowledgedRequests()} />;
}
