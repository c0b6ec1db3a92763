import type { ReactNode } from "react";
import { useTranslate } from "../../../shared/i18n/translation";
import { useAppNavigation } from "../../../shared/registry/navigation";
import PreviewCard from "../../../shared/ui/PreviewCard";
import { useUnreadMessages } from "../api/useInbox";
import InboxRow from "./InboxRow";

export default function UnreadMessagesCard(): ReactNode {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const messages = useUnreadMessages();
  return (
    <PreviewCard
      title={t("messages.inbox.unreadCount", { count: messages.length })}
      showAllLabel={t("messages.inbox.open")}
      onShowAll={() => navigation.navigate("Inbox")}
    >
      {messages.map((message) => (
        <InboxRow key={message.id} isPlain message={message} />
      ))}
    </PreviewCard>
  );
}
