import type { WorkRequest } from "@crewpost/core/requests/schemas";
import type { ReactNode } from "react";
import { useTranslate } from "../../../shared/i18n/translation";
import PreviewCard from "../../../shared/ui/PreviewCard";
import { type ScreenParams, useAppNavigation } from "../../../shared/registry/navigation";
import RequestRow from "./RequestRow";

interface RequestPreviewCardProps {
  title: string;
  requests: readonly WorkRequest[];
  listParams?: ScreenParams["RequestList"];
}

export default function RequestPreviewCard({
  title,
  requests,
  listParams
}: RequestPreviewCardProps): ReactNode {
  const t = useTranslate();
  const navigation = useAppNavigation();
  return (
    <PreviewCard
      title={title}
      showAllLabel={t("requests.showAll")}
      onShowAll={() => navigation.navigate("RequestList", listParams)}
    >
      {requests.map((request) => (
        <RequestRow key={request.id} request={request} isPlain />
      ))}
    </PreviewCard>
  );
}
