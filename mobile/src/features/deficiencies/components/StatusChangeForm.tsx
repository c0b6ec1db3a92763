import { countRemainingDeficiencyPhotos } from "@crewpost/core/deficiencies/deficiencyRules";
import { type Deficiency, statusChangeFieldsSchema } from "@crewpost/core/deficiencies/schemas";
import type { ReactNode } from "react";
import PhotoField from "../../../shared/files/PhotoField";
import FormField from "../../../shared/forms/FormField";
import FormScreen from "../../../shared/forms/FormScreen";
import TextField from "../../../shared/forms/TextField";
import { useFinishEditing } from "../../../shared/forms/useFinishEditing";
import { useSchemaForm } from "../../../shared/forms/useSchemaForm";
import { useTranslate } from "../../../shared/i18n/translation";
import Card from "../../../shared/ui/Card";
import { useChangeStatus } from "../api/useChangeStatus";

interface StatusChangeFormProps {
  deficiency: Deficiency;
  status: "resolved" | "open";
}

export default function StatusChangeForm({ deficiency, status }: StatusChangeFormProps): ReactNode {
  const t = useTranslate();
  const changeStatus = useChangeStatus(deficiency);
  const finishEditing = useFinishEditing();
  const form = useSchemaForm({
    schema: statusChangeFieldsSchema,
    defaultValues: { status, note: "", photoIds: [] },
    async onSubmit(fields) {
      await changeStatus(fields);
      finishEditing();
    }
  });
  return (
    <FormScreen
      form={form}
      title={t(`deficiencies.forms.${status}.title`)}
      subtitle={deficiency.jobName}
      submitLabel={t(`deficiencies.forms.${status}.submit`)}
    >
      <Card title={deficiency.itemText} subtitle={deficiency.area}>
        <FormField
          form={form}
          name="note"
          component={TextField}
          kind="multiline"
          isOptional={status === "resolved"}
          label={t(`deficiencies.forms.${status}.note`)}
        />
        <FormField
          form={form}
          name="photoIds"
          component={PhotoField}
          isOptional
          label={t(`deficiencies.forms.${status}.photos`)}
          maxCount={countRemainingDeficiencyPhotos(deficiency)}
          recoveryKey={`deficiency.${deficiency.id}`}
        />
      </Card>
    </FormScreen>
  );
}
