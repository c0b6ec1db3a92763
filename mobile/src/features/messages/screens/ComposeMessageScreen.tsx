import { messageRoutes } from "@crewpost/core/messages/routes";
import type { ReactNode } from "react";
import { useCompleteList } from "../../../shared/api/useApiQuery";
import { useTranslate } from "../../../shared/i18n/translation";
import QueryScreen from "../../../shared/layout/QueryScreen";
import MessageForm from "../components/MessageForm";

export default function ComposeMessageScreen(): ReactNode {
  const t = useTranslate();
  const query = useCompleteList(messageRoutes.listMessageContacts, { query: {} });
  return (
    <QueryScreen title={t("messages.compose.title")} query={query}>
      {({ items }) => <MessageForm contacts={items} />}
    </QueryScreen>
  );
}
