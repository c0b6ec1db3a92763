import type { ReactNode } from "react";
import { useTranslate } from "../../../shared/i18n/translation";
import QueryScreen from "../../../shared/layout/QueryScreen";
import { useRecord } from "../../../shared/records/useRecords";
import { useScreenParams } from "../../../shared/registry/navigation";
import { requestCollection } from "../api/requestWrites";
import RequestDetails from "../components/RequestDetails";

export default function RequestScreen(): ReactNode {
  const t = useTranslate();
  const query = useRecord(requestCollection, useScreenParams<"Request">().requestId);
  return (
    <QueryScreen title={t("requests.request")} query={query}>
      {(request) => <RequestDetails request={request} />}
    </QueryScreen>
  );
}
