import { nextRequestStatuses } from "@crewpost/core/requests/requestRules";
import { requestRoutes } from "@crewpost/core/requests/routes";
import type { TargetRequestStatus, WorkRequest } from "@crewpost/core/requests/schemas";
import type { ReactNode } from "react";
import { useAction } from "../../../shared/api/useApiWrite";
import PhotoStrip from "../../../shared/files/PhotoStrip";
import { useFinishEditing } from "../../../shared/forms/useFinishEditing";
import { useTranslate } from "../../../shared/i18n/translation";
import Screen from "../../../shared/layout/Screen";
import { useAppNavigation } from "../../../shared/registry/navigation";
import { useHasAccess } from "../../../shared/session/useMembership";
import Badge from "../../../shared/ui/Badge";
import Button from "../../../shared/ui/Button";
import Card from "../../../shared/ui/Card";
import Text from "../../../shared/ui/Text";
import WrapRow from "../../../shared/ui/WrapRow";
import RefusedWriteList from "../../sync/components/RefusedWriteList";
import { useChangeRequestStatus } from "../api/useChangeRequestStatus";
import RequestBadges from "./RequestBadges";
import RequestHistoryCard from "./RequestHistoryCard";

interface RequestDetailsProps {
  request: WorkRequest;
}

export default function RequestDetails({ request }: RequestDetailsProps): ReactNode {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const changeRequestStatus = useChangeRequestStatus();
  const finishEditing = useFinishEditing();
  const isStaff = useHasAccess(requestRoutes.changeRequestStatus.access);
  const [nextStatus, ...laterStatuses] = isStaff ? nextRequestStatuses[request.status] : [];
  const selectStatus = useAction(async (status: TargetRequestStatus) => {
    if (status === "declined") return navigation.navigate("RequestDecline", { requestId: request.id });
    await changeRequestStatus(request, status);
    // Leaving keeps a double tap off the next status's button; a change cannot be undone.
    finishEditing(t(`requests.statuses.${status}`));
  });

  return (
    <Screen
      title={t(`requests.kinds.${request.kind}`)}
      subtitle={request.jobName}
      footer={
        nextStatus && (
          <Button label={t(`requests.actions.${nextStatus}`)} onPress={() => selectStatus.run(nextStatus)} />
        )
      }
    >
      <RefusedWriteList recordId={request.id} />
      <Card>
        <WrapRow>
          <RequestBadges request={request} />
          {isStaff && (
            <Badge label={t(request.customerAccountId ? "requests.fromCustomer" : "requests.internal")} />
          )}
        </WrapRow>
        <Text variant="strong" selectable>
          {request.description}
        </Text>
        <PhotoStrip photoIds={request.photos} />
      </Card>
      <RequestHistoryCard request={request} />
      <WrapRow>
        {laterStatuses.map((status) => (
          <Button
            key={status}
            className="grow"
            size="small"
            variant={status === "declined" ? "dangerSoft" : "soft"}
            label={t(`requests.actions.${status}`)}
            onPress={() => selectStatus.run(status)}
          />
        ))}
      </WrapRow>
    </Screen>
  );
}
