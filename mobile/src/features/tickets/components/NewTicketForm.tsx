import { emptyTicketContent, ticketContentSchema } from "@crewpost/core/tickets/schemas";
import type { ReactNode } from "react";
import { FormProvider } from "react-hook-form";
import FormField from "../../../shared/forms/FormField";
import FormScreen from "../../../shared/forms/FormScreen";
import SelectField from "../../../shared/forms/SelectField";
import { useDraftForm } from "../../../shared/forms/useDraftForm";
import { useTranslate } from "../../../shared/i18n/translation";
import { useEnqueueWrite } from "../../../shared/offline/useQueue";
import { useWriteIdentity } from "../../../shared/offline/useWriteIdentity";
import { useAppNavigation } from "../../../shared/registry/navigation";
import { useMembership } from "../../../shared/session/useMembership";
import { createJobChoiceSchema } from "../../jobs/api/createJobChoiceSchema";
import type { JobChoice } from "../../jobs/components/JobOptionsGate";
import { ticketCreateWrite } from "../api/ticketWrites";
import ChargeFields from "./ChargeFields";
import DetailFields from "./DetailFields";

interface NewTicketFormProps extends JobChoice {
  title: string;
  billable: boolean;
}

export default function NewTicketForm({
  title,
  billable,
  jobs,
  defaultJobId
}: NewTicketFormProps): ReactNode {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const membership = useMembership();
  const enqueueWrite = useEnqueueWrite();
  const createWriteIdentity = useWriteIdentity();
  const draftId = billable ? "newBillableTicket" : "newTicket";
  const form = useDraftForm({
    draftId,
    schema: ticketContentSchema.extend({ job: createJobChoiceSchema(jobs) }),
    defaultValues: { ...emptyTicketContent, billable, job: defaultJobId },
    async onSubmit({ job, ...content }) {
      const identity = createWriteIdentity();
      await enqueueWrite(
        ticketCreateWrite,
        { body: { ...identity, ...content, jobId: job.id, status: billable ? "draft" : "open" } },
        {
          metadata: {
            jobName: job.name,
            timezone: job.timezone,
            createdBy: membership.id,
            createdByName: membership.name
          }
        }
      );
      navigation.replace("Ticket", { ticketId: identity.id });
    }
  });
  return (
    <FormScreen form={form} title={title}>
      <FormProvider {...form}>
        <DetailFields draftId={draftId}>
          <FormField form={form} name="job" component={SelectField} label={t("tickets.job")} options={jobs} />
        </DetailFields>
        {billable && <ChargeFields />}
      </FormProvider>
    </FormScreen>
  );
}
