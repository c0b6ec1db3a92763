import type { PropsWithChildren, ReactNode } from "react";
import { useTranslate } from "../../../shared/i18n/translation";
import RecordListScreen from "../../../shared/records/RecordListScreen";
import { useScreenParams } from "../../../shared/registry/navigation";
import EmptyState from "../../../shared/ui/EmptyState";
import { ticketCollection } from "../api/ticketWrites";
import NewTicketButtons from "../components/NewTicketButtons";
import TicketRow from "../components/TicketRow";

export default function TicketListScreen({ children }: PropsWithChildren): ReactNode {
  const t = useTranslate();
  const { jobId } = useScreenParams<"TicketList">();
  return (
    <RecordListScreen
      title={t("common.tabs.Tickets")}
      collection={ticketCollection}
      jobId={jobId}
      filterLabel={t("tickets.filter")}
      getStatusLabel={(status) => t(`tickets.statuses.${status}`)}
      renderItem={(ticket) => <TicketRow ticket={ticket} />}
      renderEmptyState={(isFiltered) => (
        <EmptyState
          icon="assignment"
          title={t(isFiltered ? "tickets.emptyFiltered" : "tickets.empty")}
          message={t(isFiltered ? "tickets.emptyFilteredHint" : "tickets.emptyHint")}
        />
      )}
      footer={<NewTicketButtons jobId={jobId} />}
    >
      {children}
    </RecordListScreen>
  );
}
