import type { InboxMessage } from "@crewpost/core/messages/schemas";
import type { ReactNode } from "react";
import { formatInstant, joinDetails } from "../../../shared/i18n/format";
import { useTranslate } from "../../../shared/i18n/translation";
import { useAppNavigation } from "../../../shared/registry/navigation";
import { useMembership } from "../../../shared/session/useMembership";
import ListRow from "../../../shared/ui/ListRow";
import Text from "../../../shared/ui/Text";

interface InboxRowProps {
  message: InboxMessage;
  /** For a card that already says its messages are unread. */
  isPlain?: boolean;
}

export default function InboxRow({ message, isPlain }: InboxRowProps): ReactNode {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const { timezone } = useMembership().organisation;
  const isUnread = message.readAt === null;
  return (
    <ListRow
      isPlain={isPlain}
      icon={isUnread ? "mark-email-unread" : "drafts"}
      tone={isUnread ? "accent" : "neutral"}
      title={message.senderName}
      subtitle={joinDetails(
        isUnread && !isPlain && t("messages.inbox.unread"),
        formatInstant(message.sentAt, timezone)
      )}
      onPress={() => navigation.navigate("InboxMessage", { messageId: message.id })}
    >
      <Text numberOfLines={2} color={isUnread ? "main" : "muted"} className="w-full">
        {message.body}
      </Text>
    </ListRow>
  );
}
