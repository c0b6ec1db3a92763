import type { ReactNode } from "react";
import { useTranslate } from "../../../shared/i18n/translation";
import { useAppNavigation } from "../../../shared/registry/navigation";
import Button from "../../../shared/ui/Button";
import Card from "../../../shared/ui/Card";
import { useUnreadMessages } from "../api/useInbox";
import InboxRow from "./InboxRow";

const maxRowCount = 3;

export default function UnreadMessagesCard(): ReactNode {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const messages = useUnreadMessages();
  if (messages.length === 0) return null;
  return (
    <Card title={t("messages.inbox.unreadCount", { count: messages.length })}>
      {messages.slice(0, maxRowCount).map((message) => (
        <InboxRow key={message.id} isPlain message={message} />
      ))}
      {messages.length > maxRowCount && (
        <Button
          variant="soft"
          size="small"
          label={t("messages.inbox.open")}
          onPress={() => navigation.navigate("Inbox")}
        />
      )}
    </Card>
  );
}
