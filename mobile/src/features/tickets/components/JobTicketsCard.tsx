import { isActionApplicable } from "@crewpost/core/tickets/ticketChanges";
import type { ReactNode } from "react";
import { useTranslate } from "../../../shared/i18n/translation";
import PreviewCard from "../../../shared/ui/PreviewCard";
import { useRecordList } from "../../../shared/records/useRecords";
import { useAppNavigation } from "../../../shared/registry/navigation";
import type { SlotProps } from "../../../shared/registry/sections";
import { ticketCollection } from "../api/ticketWrites";
import TicketRow from "./TicketRow";

export default function JobTicketsCard({ job }: SlotProps["jobDetail"]): ReactNode {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const { data: tickets } = useRecordList(ticketCollection, { jobId: job.id });
  return (
    <PreviewCard
      title={t("tickets.openTickets")}
      showAllLabel={t("tickets.showAll")}
      onShowAll={() => navigation.navigate("TicketList", { jobId: job.id })}
    >
      {tickets
        ?.filter(({ status }) => isActionApplicable("complete", status))
        .map((ticket) => (
          <TicketRow key={ticket.id} ticket={ticket} isPlain />
        ))}
    </PreviewCard>
  );
}
