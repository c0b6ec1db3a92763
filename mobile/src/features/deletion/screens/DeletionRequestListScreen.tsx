import { type DeletionRequest, deletionRoutes, deletionStatuses } from "@crewpost/core/deletion/routes";
import { type ReactNode, useState } from "react";
import { usePagedList } from "../../../shared/api/useApiQuery";
import { useTranslate } from "../../../shared/i18n/translation";
import ListScreen from "../../../shared/layout/ListScreen";
import EmptyState from "../../../shared/ui/EmptyState";
import PillGroup from "../../../shared/ui/PillGroup";
import DeletionRequestCard from "../components/DeletionRequestCard";

export default function DeletionRequestListScreen(): ReactNode {
  const t = useTranslate();
  const [status, setStatus] = useState<DeletionRequest["status"]>("pending");
  const query = usePagedList(deletionRoutes.listDeletionRequests, { query: { status } });
  return (
    <ListScreen
      title={t("deletion.admin.title")}
      query={query}
      items={query.data?.items}
      renderItem={(request) => <DeletionRequestCard request={request} />}
      emptyState={
        <EmptyState
          icon="privacy-tip"
          title={t(`deletion.admin.empty.${status}`)}
          message={t("deletion.admin.emptyHint")}
        />
      }
    >
      <PillGroup
        label={t("deletion.admin.filter")}
        options={deletionStatuses.map((value) => ({ value, label: t(`deletion.admin.statuses.${value}`) }))}
        value={status}
        onChange={setStatus}
      />
    </ListScreen>
  );
}
