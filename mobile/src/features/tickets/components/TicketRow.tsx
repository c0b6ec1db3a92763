import type { WorkTicket } from "@crewpost/core/tickets/schemas";
import { countTasks } from "@crewpost/core/tickets/ticketChanges";
import type { ReactNode } from "react";
import { joinDetails } from "../../../shared/i18n/format";
import { useTranslate } from "../../../shared/i18n/translation";
import { useAppNavigation } from "../../../shared/registry/navigation";
import Badge from "../../../shared/ui/Badge";
import ListRow from "../../../shared/ui/ListRow";
import TicketBadges, { ticketAppearances } from "./TicketBadges";

interface TicketRowProps {
  ticket: WorkTicket;
  isPlain?: boolean;
}

export default function TicketRow({ ticket, isPlain }: TicketRowProps): ReactNode {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const { id, number, title, jobName, status, tasks } = ticket;
  return (
    <ListRow
      {...ticketAppearances[status]}
      isPlain={isPlain}
      title={title}
      subtitle={joinDetails(number === null ? t("tickets.numberPending") : `#${number}`, jobName)}
      onPress={() => navigation.navigate("Ticket", { ticketId: id })}
    >
      <TicketBadges ticket={ticket} />
      {status === "open" && tasks.length > 0 && (
        <Badge label={t("tickets.taskProgress", countTasks(tasks))} />
      )}
    </ListRow>
  );
}
