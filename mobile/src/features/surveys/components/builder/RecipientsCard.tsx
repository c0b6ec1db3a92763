import { surveyRoutes } from "@crewpost/core/surveys/routes";
import { surveyAudiences } from "@crewpost/core/surveys/schemas";
import type { ReactNode } from "react";
import { useWatch } from "react-hook-form";
import { useApiQuery } from "../../../../shared/api/useApiQuery";
import FormField from "../../../../shared/forms/FormField";
import MultiSelectField from "../../../../shared/forms/MultiSelectField";
import PillField from "../../../../shared/forms/PillField";
import { useTranslate } from "../../../../shared/i18n/translation";
import Button from "../../../../shared/ui/Button";
import Card from "../../../../shared/ui/Card";
import Notice from "../../../../shared/ui/Notice";
import { useJobOptions } from "../../../jobs/api/useJobOptions";
import type { BuilderForm } from "./builderForm";

interface RecipientsCardProps {
  form: BuilderForm;
}

export default function RecipientsCard({ form }: RecipientsCardProps): ReactNode {
  const t = useTranslate();
  const { options: jobOptions } = useJobOptions();
  const [audience, jobIds] = useWatch({ control: form.control, name: ["audience", "jobIds"] });
  const counts = useApiQuery(
    surveyRoutes.countSurveyRecipients,
    jobIds.length > 0 ? { body: { audience, jobIds } } : null,
    {
      keepsPreviousData: true
    }
  ).data;
  const hasAllJobs = jobIds.length >= jobOptions.length;

  function toggleAllJobs(): void {
    form.setValue("jobIds", hasAllJobs ? [] : jobOptions.map(({ id }) => id), {
      shouldDirty: true,
      shouldValidate: !hasAllJobs
    });
  }

  return (
    <Card title={t("surveys.builder.recipients")}>
      <FormField
        form={form}
        name="audience"
        component={PillField}
        label={t("surveys.builder.audience")}
        options={surveyAudiences.map((value) => ({ value, label: t(`surveys.audiences.${value}`) }))}
      />
      <FormField
        form={form}
        name="jobIds"
        component={MultiSelectField}
        label={t("surveys.builder.jobs")}
        options={jobOptions}
      />
      {jobOptions.length > 1 && (
        <Button
          variant="plain"
          size="small"
          icon={hasAllJobs ? "remove-done" : "done-all"}
          className="self-start"
          label={t(hasAllJobs ? "surveys.builder.clearJobs" : "surveys.builder.selectAllJobs")}
          onPress={toggleAllJobs}
        />
      )}
      {counts && (
        <Notice
          icon="groups"
          tone={counts.recipientCount > 0 ? "accent" : "warning"}
          text={t("surveys.builder.recipientCount", { count: counts.recipientCount })}
        />
      )}
      {!!counts?.ungrantedCount && (
        <Notice tone="warning" text={t("surveys.builder.ungrantedCount", { count: counts.ungrantedCount })} />
      )}
    </Card>
  );
}
