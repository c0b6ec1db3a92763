import { messageRoutes } from "@crewpost/core/messages/routes";
import type { ReactNode } from "react";
import { usePagedList } from "../../../shared/api/useApiQuery";
import { formatInstant } from "../../../shared/i18n/format";
import { useTranslate } from "../../../shared/i18n/translation";
import ListScreen from "../../../shared/layout/ListScreen";
import { useAppNavigation } from "../../../shared/registry/navigation";
import { useMembership } from "../../../shared/session/useMembership";
import Badge from "../../../shared/ui/Badge";
import Button from "../../../shared/ui/Button";
import EmptyState from "../../../shared/ui/EmptyState";
import ListRow from "../../../shared/ui/ListRow";
import Text from "../../../shared/ui/Text";
import InboxButton from "../components/InboxButton";

export default function SentMessageListScreen(): ReactNode {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const { timezone } = useMembership().organisation;
  const query = usePagedList(messageRoutes.listSentMessages, { query: {} });
  return (
    <ListScreen
      isWide
      title={t("messages.title")}
      actions={<InboxButton />}
      query={query}
      items={query.data?.items}
      renderItem={({ id, body, sentAt, readCount, recipientCount }) => (
        <ListRow
          icon="send"
          title={formatInstant(sentAt, timezone)}
          onPress={() => navigation.navigate("SentMessage", { sentMessageId: id })}
        >
          <Text numberOfLines={2} color="muted" className="w-full">
            {body}
          </Text>
          <Badge
            icon="done-all"
            tone={readCount === recipientCount ? "success" : "neutral"}
            label={t("messages.sent.readCount", { readCount, recipientCount })}
          />
        </ListRow>
      )}
      emptyState={
        <EmptyState icon="forum" title={t("messages.sent.empty")} message={t("messages.sent.emptyHint")} />
      }
      footer={
        <Button
          icon="edit"
          label={t("messages.compose.title")}
          onPress={() => navigation.navigate("ComposeMessage")}
        />
      }
    />
  );
}
