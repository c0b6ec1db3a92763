import { inspectionTemplateRoutes } from "@crewpost/core/inspectionTemplates/routes";
import type { InspectionTemplate, TemplateFields } from "@crewpost/core/inspectionTemplates/schemas";
import { buildAreaOutlines, templateOutlineSchema } from "@crewpost/core/inspectionTemplates/templateOutline";
import type { ReactNode } from "react";
import { FormProvider } from "react-hook-form";
import { useApiWrite } from "../../../shared/api/useApiWrite";
import FormField from "../../../shared/forms/FormField";
import FormScreen from "../../../shared/forms/FormScreen";
import MultiSelectField from "../../../shared/forms/MultiSelectField";
import TextField from "../../../shared/forms/TextField";
import { useFinishEditing } from "../../../shared/forms/useFinishEditing";
import { useSchemaForm } from "../../../shared/forms/useSchemaForm";
import { useTranslate } from "../../../shared/i18n/translation";
import Card from "../../../shared/ui/Card";
import { generateId } from "../../../shared/utils/generateId";
import { useJobOptions } from "../../jobs/api/useJobOptions";
import AreaListEditor from "./AreaListEditor";
import TemplateActions from "./TemplateActions";

interface TemplateFormProps {
  initialFields: TemplateFields;
  /** The template that gets a new version. Without it, the form creates one. */
  template?: InspectionTemplate;
}

export default function TemplateForm({
  initialFields: { name, items, jobIds = [] },
  template
}: TemplateFormProps): ReactNode {
  const t = useTranslate();
  const sendWrite = useApiWrite();
  const finishEditing = useFinishEditing();
  const jobOptions = useJobOptions().options;
  const form = useSchemaForm({
    schema: templateOutlineSchema,
    defaultValues: { id: template?.id ?? generateId(), name, jobIds, areas: buildAreaOutlines(items) },
    async onSubmit(body) {
      if (template)
        await sendWrite(inspectionTemplateRoutes.updateTemplate, { params: { id: template.id }, body });
      else await sendWrite(inspectionTemplateRoutes.createTemplate, { body });
      finishEditing();
    }
  });
  return (
    <FormScreen
      form={form}
      title={t(template ? "inspectionTemplates.edit" : "inspectionTemplates.add")}
      subtitle={template && t("inspectionTemplates.version", { version: template.version })}
    >
      <Card>
        <FormField form={form} name="name" component={TextField} label={t("inspectionTemplates.name")} />
        <FormField
          form={form}
          name="jobIds"
          component={MultiSelectField}
          options={jobOptions}
          label={t("common.tabs.Jobs")}
          placeholder={t("inspectionTemplates.allJobs")}
          hint={t("inspectionTemplates.jobsHint")}
        />
      </Card>
      <FormProvider {...form}>
        <AreaListEditor />
      </FormProvider>
      {template && <TemplateActions template={template} />}
    </FormScreen>
  );
}
