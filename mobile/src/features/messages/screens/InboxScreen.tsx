import type { ReactNode } from "react";
import { useTranslate } from "../../../shared/i18n/translation";
import ListScreen from "../../../shared/layout/ListScreen";
import { useMembership } from "../../../shared/session/useMembership";
import EmptyState from "../../../shared/ui/EmptyState";
import { useInbox } from "../api/useInbox";
import InboxRow from "../components/InboxRow";

export default function InboxScreen(): ReactNode {
  const t = useTranslate();
  const { organisation } = useMembership();
  const query = useInbox();
  return (
    <ListScreen
      title={t("messages.inbox.title")}
      subtitle={organisation.name}
      query={query}
      items={query.data?.items}
      renderItem={(message) => <InboxRow message={message} />}
      emptyState={
        <EmptyState
          icon="inbox"
          title={t("messages.inbox.empty")}
          message={t("messages.inbox.emptyHint", { organisation: organisation.name })}
        />
      }
    />
  );
}
