import type { ReactNode } from "react";
import { useTranslate } from "../../../shared/i18n/translation";
import { useAppNavigation } from "../../../shared/registry/navigation";
import ListRow from "../../../shared/ui/ListRow";
import { useUnreadMessages } from "../api/useInbox";

export default function InboxLink(): ReactNode {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const count = useUnreadMessages().length;
  return (
    <ListRow
      icon={count > 0 ? "mark-email-unread" : "inbox"}
      title={t("messages.inbox.title")}
      subtitle={count > 0 ? t("messages.inbox.unreadCount", { count }) : null}
      onPress={() => navigation.navigate("Inbox")}
    />
  );
}
