import { maxQuestionCount } from "@crewpost/core/surveys/questions";
import type { ReactNode } from "react";
import { useFieldArray } from "react-hook-form";
import { View } from "react-native";
import { useTranslate } from "../../../../shared/i18n/translation";
import Button from "../../../../shared/ui/Button";
import Card from "../../../../shared/ui/Card";
import { confirmAction } from "../../../../shared/ui/confirmAction";
import IconButton from "../../../../shared/ui/IconButton";
import { blankQuestion, type BuilderForm } from "./builderForm";
import QuestionFields from "./QuestionFields";

interface QuestionListEditorProps {
  form: BuilderForm;
}

export default function QuestionListEditor({ form }: QuestionListEditorProps): ReactNode {
  const t = useTranslate();
  const { fields, append, move, remove } = useFieldArray({ control: form.control, name: "questions" });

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

  const renderButtons = (index: number): ReactNode => (
    <View className="flex-row gap-1">
      <IconButton
        icon="arrow-upward"
        tone="neutral"
        label={t("surveys.builder.moveUp")}
        isDisabled={index === 0}
        onPress={() => move(index, index - 1)}
      />
      <IconButton
        icon="arrow-downward"
        tone="neutral"
        label={t("surveys.builder.moveDown")}
        isDisabled={index === fields.length - 1}
        onPress={() => move(index, index + 1)}
      />
      <IconButton
        icon="delete-outline"
        tone="danger"
        label={t("surveys.builder.removeQuestion")}
        onPress={() => removeQuestion(index)}
      />
    </View>
  );

  return (
    <>
      {fields.map(({ id }, index) => {
        const title = t("surveys.questionNumber", { number: index + 1 });
        return (
          <View key={id} role="group" aria-label={title}>
            <Card title={title} accessory={fields.length > 1 && renderButtons(index)}>
              <QuestionFields form={form} index={index} />
            </Card>
          </View>
        );
      })}
      {fields.length < maxQuestionCount && (
        <Button
          variant="soft"
          icon="add"
          label={t("surveys.builder.addQuestion")}
          onPress={() => append(blankQuestion, { focusName: `questions.${fields.length}.text` })}
        />
      )}
    </>
  );
}
