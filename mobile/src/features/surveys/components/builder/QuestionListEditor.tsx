import { createFieldError } from "@crewpost/core/api/errors";
import { maxQuestionCount } from "@crewpost/core/surveys/questions";
import type { ReactNode } from "react";
import { useFieldArray } from "react-hook-form";
import { View } from "react-native";
import { useTranslate } from "../../../../shared/i18n/translation";
import Button from "../../../../shared/ui/Button";
import Card from "../../../../shared/ui/Card";
import { confirmAction } from "../../../../shared/ui/confirmAction";
import { showErrorToast } from "../../../../shared/ui/toasts";
import OrderActions from "../../../inspectionTemplates/components/OrderActions";
import { blankQuestion, type BuilderForm, type BuilderValues } from "./builderForm";
import QuestionFields from "./QuestionFields";

interface QuestionListEditorProps {
  form: BuilderForm;
}

export default function QuestionListEditor({ form }: QuestionListEditorProps): ReactNode {
  const t = useTranslate();
  const { fields, insert, move, remove } = useFieldArray({ control: form.control, name: "questions" });

  function insertQuestion(index: number, question: BuilderValues["questions"][number]): void {
    if (fields.length < maxQuestionCount) insert(index, question, { focusName: `questions.${index}.text` });
    else
      showErrorToast(
        createFieldError("questions", "too_many_questions", `the limit is ${maxQuestionCount} questions`)
      );
  }

  async function removeQuestion(index: number): Promise<void> {
    const text = form.getValues(`questions.${index}.text`);
    const isConfirmed =
      text === "" ||
      (await confirmAction({
        title: t("surveys.builder.removeQuestionTitle"),
        message: text,
        confirmLabel: t("common.remove")
      }));
    if (isConfirmed) remove(index);
  }

  return (
    <>
      {fields.map(({ id }, index) => {
        const title = t("surveys.questionNumber", { number: index + 1 });
        return (
          <View key={id} role="group" aria-label={title}>
            <Card title={title}>
              <QuestionFields form={form} index={index} />
              <OrderActions
                index={index}
                count={fields.length}
                onMove={move}
                onDuplicate={() => insertQuestion(index + 1, form.getValues(`questions.${index}`))}
                onRemove={removeQuestion}
              />
            </Card>
          </View>
        );
      })}
      <Button
        variant="soft"
        icon="add"
        label={t("surveys.builder.addQuestion")}
        onPress={() => insertQuestion(fields.length, blankQuestion)}
      />
    </>
  );
}
