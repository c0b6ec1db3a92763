import type { WorkRequest } from "@crewpost/core/requests/schemas";
import type { ReactNode } from "react";
import { formatInstant, joinDetails } from "../../../shared/i18n/format";
import { useTranslate } from "../../../shared/i18n/translation";
import Card from "../../../shared/ui/Card";
import ListRow from "../../../shared/ui/ListRow";
import Text from "../../../shared/ui/Text";
import { requestAppearances } from "./RequestBadges";

interface RequestHistoryCardProps {
  request: WorkRequest;
}

export default function RequestHistoryCard({ request }: RequestHistoryCardProps): ReactNode {
  const t = useTranslate();
  return (
    <Card title={t("requests.history")}>
      {request.history.map(({ status, at, byName, reason }) => (
        <ListRow
          key={status}
          {...requestAppearances[status]}
          isPlain
          title={t(`requests.statuses.${status}`)}
          subtitle={joinDetails(byName, formatInstant(at, request.timezone))}
        >
          {reason !== null && (
            <Text selectable className="flex-1">
              {reason}
            </Text>
          )}
        </ListRow>
      ))}
    </Card>
  );
}
