import type { SurveyResponseSummary } from "@crewpost/core/surveys/schemas";
import type { PropsWithChildren, ReactNode } from "react";
import { formatInstant, joinDetails } from "../../../shared/i18n/format";
import { useTranslate } from "../../../shared/i18n/translation";
import QueuedBadge from "../../../shared/offline/QueuedBadge";
import ListRow from "../../../shared/ui/ListRow";
import SignatureStatus from "./SignatureStatus";

interface RespondentRowProps extends PropsWithChildren {
  response: SurveyResponseSummary;
  onPress?(): void;
}

export default function RespondentRow({ response, onPress, children }: RespondentRowProps): ReactNode {
  const t = useTranslate();
  const { id, respondentName, isCustomer, jobName, submittedAt, timezone } = response;
  return (
    <ListRow
      icon={isCustomer ? "storefront" : "person"}
      title={respondentName}
      subtitle={`${joinDetails(isCustomer && t("common.roles.customer"), jobName)}\n${formatInstant(submittedAt, timezone)}`}
      onPress={onPress}
    >
      {children}
      <SignatureStatus response={response} />
      <QueuedBadge recordId={id} />
    </ListRow>
  );
}
