import type { ReactNode } from "react";
import { useTranslate } from "../../../shared/i18n/translation";
import QueryScreen from "../../../shared/layout/QueryScreen";
import { useRecord } from "../../../shared/records/useRecords";
import { useScreenParams } from "../../../shared/registry/navigation";
import { requestCollection } from "../api/requestWrites";
import DeclineForm from "../components/DeclineForm";

export default function RequestDeclineScreen(): ReactNode {
  const t = useTranslate();
  const query = useRecord(requestCollection, useScreenParams<"RequestDecline">().requestId);
  return (
    <QueryScreen title={t("requests.decline.title")} query={query}>
      {(request) => <DeclineForm request={request} />}
    </QueryScreen>
  );
}
