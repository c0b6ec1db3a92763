import type { ReactNode } from "react";
import { useTranslate } from "../../../shared/i18n/translation";
import QueryView from "../../../shared/layout/QueryView";
import Screen from "../../../shared/layout/Screen";
import { useScreenParams } from "../../../shared/registry/navigation";
import { useInboxMessage } from "../api/useInbox";
import InboxMessageCard from "../components/InboxMessageCard";

export default function InboxMessageScreen(): ReactNode {
  const t = useTranslate();
  const query = useInboxMessage(useScreenParams<"InboxMessage">().messageId);
  return (
    <Screen title={t("messages.message")}>
      <QueryView query={query}>{(message) => <InboxMessageCard message={message} />}</QueryView>
    </Screen>
  );
}
