import { messageRoutes } from "@crewpost/core/messages/routes";
import { type ReactNode, useState } from "react";
import { useApiQuery, usePagedList } from "../../../shared/api/useApiQuery";
import { formatInstant, joinDetails } from "../../../shared/i18n/format";
import { useTranslate } from "../../../shared/i18n/translation";
import ListScreen from "../../../shared/layout/ListScreen";
import QueryScreen from "../../../shared/layout/QueryScreen";
import { useScreenParams } from "../../../shared/registry/navigation";
import { useMembership } from "../../../shared/session/useMembership";
import Card from "../../../shared/ui/Card";
import EmptyState from "../../../shared/ui/EmptyState";
import ListRow from "../../../shared/ui/ListRow";
import PillGroup from "../../../shared/ui/PillGroup";
import ProgressBar from "../../../shared/ui/ProgressBar";
import Text from "../../../shared/ui/Text";

const filters = ["unread", "read"] as const;

export default function SentMessageScreen(): ReactNode {
  const t = useTranslate();
  const { timezone } = useMembership().organisation;
  const params = { id: useScreenParams<"SentMessage">().sentMessageId };
  const [filter, setFilter] = useState<(typeof filters)[number]>("unread");
  const messageQuery = useApiQuery(messageRoutes.getSentMessage, { params });
  const recipientQuery = usePagedList(messageRoutes.listMessageRecipients, {
    params,
    query: { hasRead: filter === "read" }
  });
  return (
    <QueryScreen title={t("messages.sent.title")} query={messageQuery}>
      {({ body, sentAt, readCount, recipientCount }) => (
        <ListScreen
          title={t("messages.sent.title")}
          subtitle={formatInstant(sentAt, timezone)}
          query={recipientQuery}
          items={recipientQuery.data?.items}
          renderItem={({ name, role, readAt }) => (
            <ListRow
              icon={readAt ? "done-all" : "person-outline"}
              tone={readAt ? "success" : "neutral"}
              title={name}
              subtitle={joinDetails(t(`common.roles.${role}`), readAt && formatInstant(readAt, timezone))}
            />
          )}
          emptyState={<EmptyState icon="done-all" title={t(`messages.sent.emptyByFilter.${filter}`)} />}
        >
          <Card>
            <Text selectable>{body}</Text>
          </Card>
          <Card title={t("messages.sent.readCount", { readCount, recipientCount })}>
            <ProgressBar
              label={t("messages.sent.filters.read")}
              fraction={readCount / Math.max(recipientCount, 1)}
            />
            <PillGroup
              label={t("messages.sent.recipients")}
              options={filters.map((value) => ({ value, label: t(`messages.sent.filters.${value}`) }))}
              value={filter}
              onChange={setFilter}
            />
          </Card>
        </ListScreen>
      )}
    </QueryScreen>
  );
}
