import { jobRoutes } from "@crewpost/core/jobs/routes";
import { defaultGeofenceMeters, type Job, jobInputSchema } from "@crewpost/core/jobs/schemas";
import type { ReactNode } from "react";
import { useApiWrite } from "../../../shared/api/useApiWrite";
import FormField from "../../../shared/forms/FormField";
import FormScreen from "../../../shared/forms/FormScreen";
import TextField from "../../../shared/forms/TextField";
import TimeZoneField from "../../../shared/forms/TimeZoneField";
import { useFinishEditing } from "../../../shared/forms/useFinishEditing";
import { useSchemaForm } from "../../../shared/forms/useSchemaForm";
import { useTranslate } from "../../../shared/i18n/translation";
import Card from "../../../shared/ui/Card";
import { generateId } from "../../../shared/utils/generateId";
import CustomerAccountField from "../../customers/components/CustomerAccountField";

const blankJob = {
  customerAccountId: "",
  name: "",
  jobNumber: "",
  address: "",
  lat: "",
  lng: "",
  geofenceMeters: defaultGeofenceMeters,
  timezone: null
};

interface JobFormProps {
  /** Undefined creates a job. */
  job: Job | undefined;
}

export default function JobForm({ job }: JobFormProps): ReactNode {
  const t = useTranslate();
  const sendWrite = useApiWrite();
  const finishEditing = useFinishEditing();
  const form = useSchemaForm({
    schema: jobInputSchema,
    defaultValues: job ?? { ...blankJob, id: generateId() },
    async onSubmit(body) {
      if (job) await sendWrite(jobRoutes.updateJob, { params: { id: job.id }, body });
      else await sendWrite(jobRoutes.createJob, { body });
      finishEditing();
    }
  });
  return (
    <FormScreen form={form} title={t(job ? "jobs.editor.edit" : "jobs.editor.add")} subtitle={job?.name}>
      <Card title={t("jobs.editor.site")}>
        <FormField form={form} name="name" component={TextField} kind="name" label={t("jobs.editor.name")} />
        <FormField
          form={form}
          name="customerAccountId"
          component={CustomerAccountField}
          label={t("jobs.editor.customer")}
        />
        <FormField
          form={form}
          name="jobNumber"
          component={TextField}
          kind="identifier"
          isOptional
          label={t("jobs.editor.jobNumber")}
        />
        <FormField
          form={form}
          name="address"
          component={TextField}
          kind="name"
          label={t("jobs.editor.address")}
        />
      </Card>
      <Card title={t("jobs.editor.location")}>
        <FormField
          form={form}
          name="lat"
          component={TextField}
          kind="signedDecimal"
          label={t("jobs.editor.lat")}
        />
        <FormField
          form={form}
          name="lng"
          component={TextField}
          kind="signedDecimal"
          label={t("jobs.editor.lng")}
        />
        <FormField
          form={form}
          name="geofenceMeters"
          component={TextField}
          kind="integer"
          label={t("jobs.editor.geofence")}
          hint={t("jobs.editor.geofenceHint")}
        />
        <FormField
          form={form}
          name="timezone"
          component={TimeZoneField}
          label={t("jobs.editor.timeZone")}
          placeholder={t("jobs.editor.timeZoneAutomatic")}
        />
      </Card>
    </FormScreen>
  );
}
