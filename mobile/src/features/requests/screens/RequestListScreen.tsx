import type { PropsWithChildren, ReactNode } from "react";
import { useTranslate } from "../../../shared/i18n/translation";
import RecordListScreen from "../../../shared/records/RecordListScreen";
import { useAppNavigation, useScreenParams } from "../../../shared/registry/navigation";
import Button from "../../../shared/ui/Button";
import EmptyState from "../../../shared/ui/EmptyState";
import { requestCollection } from "../api/requestWrites";
import RequestRow from "../components/RequestRow";

export default function RequestListScreen({ children }: PropsWithChildren): ReactNode {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const params = useScreenParams<"RequestList">();
  return (
    <RecordListScreen
      title={t("common.tabs.Requests")}
      collection={requestCollection}
      jobId={params.jobId}
      filterLabel={t("requests.status")}
      getStatusLabel={(status) => t(`requests.statuses.${status}`)}
      renderItem={(request) => <RequestRow request={request} />}
      renderEmptyState={(isFiltered) => (
        <EmptyState
          icon="post-add"
          title={t(isFiltered ? "requests.emptyFiltered" : "requests.empty")}
          message={t(isFiltered ? "requests.emptyFilteredHint" : "requests.emptyHint")}
        />
      )}
      footer={
        <Button
          icon="add"
          label={t("requests.new")}
          onPress={() => navigation.navigate("NewRequest", params)}
        />
      }
    >
      {children}
    </RecordListScreen>
  );
}
