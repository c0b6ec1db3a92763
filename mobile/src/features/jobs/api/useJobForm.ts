import { coordinateTextSchema } from "@crewpost/core/jobs/coordinateText";
import { formatCoordinates } from "@crewpost/core/jobs/formatCoordinates";
import { jobRoutes } from "@crewpost/core/jobs/routes";
import { defaultGeofenceMeters, type Job, jobInputSchema } from "@crewpost/core/jobs/schemas";
import { moneySchema } from "@crewpost/core/values/numbers";
import type { UseFormReturn } from "react-hook-form";
import { z } from "zod";
import { useApiWrite } from "../../../shared/api/useApiWrite";
import { useFinishEditing } from "../../../shared/forms/useFinishEditing";
import { type FormSubmission, useSchemaForm } from "../../../shared/forms/useSchemaForm";
import { formatPhone } from "../../../shared/i18n/format";
import { generateId } from "../../../shared/utils/generateId";

/** A cleared amount is 0. */
const amountTextSchema = z
  .string()
  .transform((text) => text.trim() || "0")
  .pipe(moneySchema)
  .optional();

const jobFormSchema = jobInputSchema
  .omit({ lat: true, lng: true })
  .extend({
    coordinates: coordinateTextSchema,
    budgetAmount: amountTextSchema,
    actualCost: amountTextSchema,
    billedAmount: amountTextSchema
  })
  .transform(({ coordinates, ...fields }) => ({ ...fields, ...coordinates }));

export type JobFormState = UseFormReturn<
  z.input<typeof jobFormSchema>,
  unknown,
  z.output<typeof jobFormSchema>
> &
  FormSubmission;

const blankJob = {
  customerAccountId: "",
  name: "",
  jobNumber: "",
  address: "",
  coordinates: "",
  geofenceMeters: defaultGeofenceMeters,
  timezone: null,
  accessNotes: "",
  contacts: [],
  budgetAmount: "",
  actualCost: "",
  billedAmount: ""
};

function convertToFormValues(job: Job): z.input<typeof jobFormSchema> {
  return {
    ...job,
    coordinates: formatCoordinates(job),
    contacts: job.contacts.map((contact) => ({ ...contact, phone: formatPhone(contact.phone ?? "") }))
  };
}

/** The form that saves `job`, or a new job if it is undefined. */
export function useJobForm(job: Job | undefined): JobFormState {
  const sendWrite = useApiWrite();
  const finishEditing = useFinishEditing();
  return useSchemaForm({
    schema: jobFormSchema,
    defaultValues: job ? convertToFormValues(job) : { ...blankJob, id: generateId() },
    async onSubmit(body) {
      if (job) await sendWrite(jobRoutes.updateJob, { params: { id: job.id }, body });
      else await sendWrite(jobRoutes.createJob, { body });
      finishEditing();
    }
  });
}
