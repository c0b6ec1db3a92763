import { useRoute } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslate } from "../../../shared/i18n/translation";
import { type ScreenName, useScreenParams } from "../../../shared/registry/navigation";
import JobOptionsGate from "../../jobs/components/JobOptionsGate";
import NewTicketForm from "../components/NewTicketForm";

export default function NewTicketScreen(): ReactNode {
  const t = useTranslate();
  const { jobId } = useScreenParams<"NewTicket">();
  const billable = useRoute().name === ("NewBillableTicket" satisfies ScreenName);
  const title = t(billable ? "tickets.newBillable" : "tickets.new");
  return (
    <JobOptionsGate title={title} preferredJobId={jobId}>
      {(jobChoice) => <NewTicketForm {...jobChoice} title={title} billable={billable} />}
    </JobOptionsGate>
  );
}
