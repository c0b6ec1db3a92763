import { countRemainingDeficiencyPhotos } from "@crewpost/core/deficiencies/deficiencyRules";
import { type Deficiency, statusChangeFieldsSchema } from "@crewpost/core/deficiencies/schemas";
import type { ReactNode } from "react";
import PhotoField from "../../../shared/files/PhotoField";
import FormField from "../../../shared/forms/FormField";
import FormScreen from "../../../shared/forms/FormScreen";
import TextField from "../../../shared/forms/TextField";
import { useDraftForm } from "../../../shared/forms/useDraftForm";
import { useFinishEditing } from "../../../shared/forms/useFinishEditing";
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
  const draftId = `deficiency.${deficiency.id}.${status}`;
  const form = useDraftForm({
    draftId,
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
          recoveryKey={draftId}
        />
      </Card>
    </FormScreen>
  );
}
