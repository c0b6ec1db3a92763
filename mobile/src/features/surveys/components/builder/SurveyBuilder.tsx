import { surveyRoutes } from "@crewpost/core/surveys/routes";
import { type Survey, surveyInputSchema } from "@crewpost/core/surveys/schemas";
import { type ReactNode, useState } from "react";
import { useApiWrite } from "../../../../shared/api/useApiWrite";
import CheckboxField from "../../../../shared/forms/CheckboxField";
import DateTimeField from "../../../../shared/forms/DateTimeField";
import FormField from "../../../../shared/forms/FormField";
import FormScreen from "../../../../shared/forms/FormScreen";
import TextField from "../../../../shared/forms/TextField";
import { useFinishEditing } from "../../../../shared/forms/useFinishEditing";
import { useSchemaForm } from "../../../../shared/forms/useSchemaForm";
import { joinDetails } from "../../../../shared/i18n/format";
import { useTranslate } from "../../../../shared/i18n/translation";
import Card from "../../../../shared/ui/Card";
import LabelledValue from "../../../../shared/ui/LabelledValue";
import Notice from "../../../../shared/ui/Notice";
import { generateId } from "../../../../shared/utils/generateId";
import { blankSurvey } from "./builderForm";
import QuestionListEditor from "./QuestionListEditor";
import RecipientsCard from "./RecipientsCard";

/** With neither, it starts a blank survey. */
interface SurveyBuilderProps {
  editedSurvey?: Survey;
  copiedSurvey?: Survey;
}

export default function SurveyBuilder({ editedSurvey, copiedSurvey }: SurveyBuilderProps): ReactNode {
  const t = useTranslate();
  const sendWrite = useApiWrite();
  const finishEditing = useFinishEditing();
  // Decided once, so that a first response that arrives now does not hide what the admin has typed.
  const [fixedQuestions] = useState(editedSurvey?.responseCount ? editedSurvey.questions : null);
  const form = useSchemaForm({
    schema: surveyInputSchema,
    defaultValues: editedSurvey ?? { ...blankSurvey, ...copiedSurvey, id: generateId(), closesOn: "" },
    async onSubmit(body) {
      if (editedSurvey) await sendWrite(surveyRoutes.updateSurvey, { params: { id: body.id }, body });
      else await sendWrite(surveyRoutes.createSurvey, { body });
      finishEditing(editedSurvey ? undefined : t("surveys.builder.sent"));
    }
  });

  return (
    <FormScreen
      form={form}
      title={t(editedSurvey ? "surveys.builder.edit" : "surveys.builder.create")}
      submitLabel={editedSurvey ? undefined : t("surveys.builder.send")}
    >
      <Card>
        <FormField form={form} name="title" component={TextField} label={t("surveys.builder.title")} />
        <FormField
          form={form}
          name="description"
          component={TextField}
          kind="multiline"
          isOptional
          label={t("surveys.builder.description")}
        />
      </Card>
      {fixedQuestions ? (
        <Card title={t("surveys.builder.questions")}>
          <Notice tone="neutral" icon="lock-outline" text={t("surveys.builder.questionsFixed")} />
          {fixedQuestions.map(({ id, type, text }, index) => (
            <LabelledValue
              key={id}
              label={joinDetails(
                t("surveys.questionNumber", { number: index + 1 }),
                t(`surveys.builder.types.${type}`)
              )}
              value={text}
            />
          ))}
        </Card>
      ) : (
        <QuestionListEditor form={form} />
      )}
      <RecipientsCard form={form} />
      <Card title={t("surveys.builder.options")}>
        <FormField
          form={form}
          name="closesOn"
          component={DateTimeField}
          mode="date"
          isOptional
          label={t("surveys.builder.closesOn")}
          hint={t("surveys.builder.closesOnHint")}
        />
        <FormField
          form={form}
          name="requiresSignature"
          component={CheckboxField}
          label={t("surveys.builder.requiresSignature")}
          hint={t("surveys.builder.requiresSignatureHint")}
        />
      </Card>
    </FormScreen>
  );
}
