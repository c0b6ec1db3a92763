import { budgetAccess, jobRoutes } from "@crewpost/core/jobs/routes";
import type { Job } from "@crewpost/core/jobs/schemas";
import type { ReactNode } from "react";
import { useAction, useApiWrite } from "../../../shared/api/useApiWrite";
import FormField from "../../../shared/forms/FormField";
import FormScreen from "../../../shared/forms/FormScreen";
import TextField from "../../../shared/forms/TextField";
import { useTranslate } from "../../../shared/i18n/translation";
import { useAppNavigation } from "../../../shared/registry/navigation";
import { useHasAccess } from "../../../shared/session/useMembership";
import Button from "../../../shared/ui/Button";
import Card from "../../../shared/ui/Card";
import ListRow from "../../../shared/ui/ListRow";
import Notice from "../../../shared/ui/Notice";
import { showSuccessToast } from "../../../shared/ui/toasts";
import CustomerAccountField from "../../customers/components/CustomerAccountField";
import ScheduledWorkEditorCard from "../../scheduledWork/components/ScheduledWorkEditorCard";
import { useJobForm } from "../api/useJobForm";
import ContactFields from "./ContactFields";
import LocationFields from "./LocationFields";

const amountNames = ["budgetAmount", "actualCost", "billedAmount"] as const;

interface JobFormProps {
  /** Undefined creates a job. */
  job: Job | undefined;
  startsWithLocation?: boolean;
}

export default function JobForm({ job, startsWithLocation }: JobFormProps): ReactNode {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const sendWrite = useApiWrite();
  const canViewBudget = useHasAccess(budgetAccess);
  const form = useJobForm(job);
  const restoreJob = useAction(async (id: string) => {
    await sendWrite(jobRoutes.restoreJob, { params: { id } });
    showSuccessToast(t("jobs.archive.restored"));
  });
  const locationFields = <LocationFields form={form} job={job} />;
  return (
    <FormScreen form={form} title={t(job ? "jobs.editor.edit" : "jobs.editor.add")} subtitle={job?.name}>
      {!!job?.archivedAt && (
        <Notice tone="warning" icon="archive" text={t("jobs.archive.notice")}>
          <Button
            size="small"
            variant="plain"
            label={t("jobs.archive.restore")}
            isLoading={restoreJob.isRunning}
            onPress={() => restoreJob.run(job.id)}
          />
        </Notice>
      )}
      {startsWithLocation && locationFields}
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
      {!startsWithLocation && locationFields}
      <Card title={t("jobs.accessNotes.title")}>
        <FormField
          form={form}
          name="accessNotes"
          component={TextField}
          kind="multiline"
          isOptional
          label={t("jobs.accessNotes.label")}
          hint={t("jobs.accessNotes.hint")}
        />
      </Card>
      {job && (
        <ListRow
          icon="menu-book"
          title={t("instructions.title")}
          subtitle={t("instructions.writeHint")}
          onPress={() => navigation.navigate("InstructionsEditor", { jobId: job.id })}
        />
      )}
      <ContactFields form={form} />
      {canViewBudget && (
        <Card title={t("jobs.budget.title")}>
          {amountNames.map((name) => (
            <FormField
              key={name}
              form={form}
              name={name}
              component={TextField}
              kind="decimal"
              placeholder="0.00"
              label={t(`jobs.budget.${name}`)}
            />
          ))}
        </Card>
      )}
      {job ? <ScheduledWorkEditorCard job={job} /> : <Notice text={t("jobs.editor.afterSaving")} />}
      {job?.archivedAt === null && (
        <Button
          variant="dangerSoft"
          icon="archive"
          label={t("jobs.archive.action")}
          onPress={() => navigation.navigate("JobArchive", { jobId: job.id })}
        />
      )}
    </FormScreen>
  );
}
