import type { RequestKind, WorkRequest } from "@crewpost/core/requests/schemas";
import type { ReactNode } from "react";
import { joinDetails } from "../../../shared/i18n/format";
import { useTranslate } from "../../../shared/i18n/translation";
import { useAppNavigation } from "../../../shared/registry/navigation";
import type { IconName } from "../../../shared/ui/Icon";
import ListRow from "../../../shared/ui/ListRow";
import RequestBadges, { requestAppearances } from "./RequestBadges";

const iconsByKind: Record<RequestKind, IconName> = {
  extra_work: "cleaning-services",
  coverage: "group-add",
  supplies: "inventory-2",
  other: "chat-bubble-outline"
};

/** About two lines: at most 50 characters, cut between words where possible. */
function summarizeDescription(description: string): string {
  const text = description.replace(/\s+/g, " ");
  return text.replace(/^(?=.{51})(.{20,50}(?= )|.{50}).*/u, "$1…");
}

interface RequestRowProps {
  request: WorkRequest;
  isPlain?: boolean;
}

export default function RequestRow({ request, isPlain }: RequestRowProps): ReactNode {
  const t = useTranslate();
  const navigation = useAppNavigation();
  return (
    <ListRow
      isPlain={isPlain}
      icon={iconsByKind[request.kind]}
      tone={requestAppearances[request.status].tone}
      title={summarizeDescription(request.description)}
      subtitle={joinDetails(t(`requests.kinds.${request.kind}`), request.jobName)}
      onPress={() => navigation.navigate("Request", { requestId: request.id })}
    >
      <RequestBadges request={request} />
    </ListRow>
  );
}
