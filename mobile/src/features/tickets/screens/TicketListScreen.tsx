import { customerVisibleStatuses, ticketStaffAccess } from "@crewpost/core/tickets/permissions";
import type { PropsWithChildren, ReactNode } from "react";
import { useTranslate } from "../../../shared/i18n/translation";
import RecordListScreen from "../../../shared/records/RecordListScreen";
import { useScreenParams } from "../../../shared/registry/navigation";
import { useHasAccess } from "../../../shared/session/useMembership";
import EmptyState from "../../../shared/ui/EmptyState";
import { ticketCollection } from "../api/ticketWrites";
import NewTicketButtons from "../components/NewTicketButtons";
import TicketRow from "../components/TicketRow";

export default function TicketListScreen({ children }: PropsWithChildren): ReactNode {
  const t = useTranslate();
  const { jobId } = useScreenParams<"TicketList">();
  const isStaff = useHasAccess(ticketStaffAccess);
  const emptyHintKey = isStaff ? "tickets.emptyHint" : "tickets.customerEmptyHint";
  return (
    <RecordListScreen
      title={t("common.tabs.Tickets")}
      collection={ticketCollection}
      jobId={jobId}
      filterLabel={t("tickets.filter")}
      statuses={isStaff ? undefined : customerVisibleStatuses}
      getStatusLabel={(status) => t(`tickets.statuses.${status}`)}
      renderItem={(ticket) => <TicketRow ticket={ticket} />}
      renderEmptyState={(isFiltered) => (
        <EmptyState
          icon="assignment"
          title={t(isFiltered ? "tickets.emptyFiltered" : "tickets.empty")}
          message={t(isFiltered ? "tickets.emptyFilteredHint" : emptyHintKey)}
        />
      )}
      footer={isStaff && <NewTicketButtons jobId={jobId} />}
    >
      {children}
    </RecordListScreen>
  );
}
