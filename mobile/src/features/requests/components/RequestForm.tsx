import { requireNeededByNotPast } from "@crewpost/core/requests/requestRules";
import { requestInputSchema, requestKinds } from "@crewpost/core/requests/schemas";
import type { ReactNode } from "react";
import PhotoField from "../../../shared/files/PhotoField";
import DateTimeField from "../../../shared/forms/DateTimeField";
import FormField from "../../../shared/forms/FormField";
import FormScreen from "../../../shared/forms/FormScreen";
import PillField from "../../../shared/forms/PillField";
import SelectField from "../../../shared/forms/SelectField";
import TextField from "../../../shared/forms/TextField";
import { useDraftForm } from "../../../shared/forms/useDraftForm";
import { useFinishEditing } from "../../../shared/forms/useFinishEditing";
import { useTranslate } from "../../../shared/i18n/translation";
import { useEnqueueWrite } from "../../../shared/offline/useQueue";
import { useWriteIdentity } from "../../../shared/offline/useWriteIdentity";
import { useMembership } from "../../../shared/session/useMembership";
import Card from "../../../shared/ui/Card";
import { createJobChoiceSchema } from "../../jobs/api/createJobChoiceSchema";
import type { JobChoice } from "../../jobs/components/JobOptionsGate";
import { requestCreateWrite } from "../api/requestWrites";

const draftId = "newRequest";
const enteredFieldsSchema = requestInputSchema.omit({ id: true, jobId: true, deviceTime: true });

export default function RequestForm({ jobs, defaultJobId }: JobChoice): ReactNode {
  const t = useTranslate();
  const { id, name, role, customerAccountId } = useMembership();
  const enqueueWrite = useEnqueueWrite();
  const createWriteIdentity = useWriteIdentity();
  const finishEditing = useFinishEditing();
  const form = useDraftForm({
    draftId,
    schema: enteredFieldsSchema.extend({ job: createJobChoiceSchema(jobs) }),
    defaultValues: {
      job: defaultJobId,
      kind: customerAccountId ? "extra_work" : "supplies",
      description: "",
      neededBy: "",
      photos: []
    },
    async onSubmit({ job, ...fields }) {
      const body = { ...createWriteIdentity(), ...fields, jobId: job.id };
      requireNeededByNotPast(body.neededBy, body.deviceTime, job.timezone);
      const metadata = { jobName: job.name, timezone: job.timezone, customerAccountId, member: { id, name } };
      await enqueueWrite(requestCreateWrite, { body }, { metadata });
      finishEditing();
    }
  });
  const kindOptions = requestKinds.map((value) => ({ value, label: t(`requests.kinds.${value}`) }));
  return (
    <FormScreen form={form} title={t("requests.new")} submitLabel={t("requests.submit")}>
      <Card>
        <FormField
          form={form}
          name="job"
          component={SelectField}
          label={t("site.jobLabel", { context: role })}
          options={jobs}
        />
        <FormField
          form={form}
          name="kind"
          component={PillField}
          label={t("requests.kind")}
          options={kindOptions}
        />
        <FormField
          form={form}
          name="description"
          component={TextField}
          kind="multiline"
          label={t("requests.description")}
          placeholder={t("requests.descriptionPlaceholder")}
        />
        <FormField
          form={form}
          name="neededBy"
          component={DateTimeField}
          mode="date"
          label={t("requests.neededBy")}
        />
        <FormField
          form={form}
          name="photos"
          component={PhotoField}
          isOptional
          label={t("requests.photos")}
          recoveryKey={draftId}
        />
      </Card>
    </FormScreen>
  );
}
