import { maxChoiceCount } from "@crewpost/core/surveys/questions";
import type { ReactNode } from "react";
import { useController } from "react-hook-form";
import { View } from "react-native";
import TextField from "../../../../shared/forms/TextField";
import { useTranslate } from "../../../../shared/i18n/translation";
import Button from "../../../../shared/ui/Button";
import IconButton from "../../../../shared/ui/IconButton";
import Text from "../../../../shared/ui/Text";
import type { BuilderForm } from "./builderForm";

const blankChoices = ["", ""];

interface ChoicesEditorProps {
  form: BuilderForm;
  questionIndex: number;
}

export default function ChoicesEditor({ form, questionIndex }: ChoicesEditorProps): ReactNode {
  const t = useTranslate();
  const name = `questions.${questionIndex}.choices` as const;
  const {
    field: { value, onChange: setChoices },
    fieldState: { error }
  } = useController({ control: form.control, name });
  const choices = value?.length ? value : blankChoices;
  return (
    <>
      {choices.map((choice, index) => (
        <View key={index} className="flex-row gap-2">
          <View className="flex-1">
            <TextField
              label={t("surveys.builder.choice", { number: index + 1 })}
              value={choice}
              error={form.getFieldState(`${name}.${index}`).error?.message}
              onChange={(text) =>
                setChoices(choices.map((other, otherIndex) => (otherIndex === index ? text : other)))
              }
            />
          </View>
          {choices.length > blankChoices.length && (
            <View className="pt-7">
              <IconButton
                icon="close"
                tone="neutral"
                label={t("surveys.builder.removeChoice", { number: index + 1 })}
                onPress={() => setChoices(choices.filter((_other, otherIndex) => otherIndex !== index))}
              />
            </View>
          )}
        </View>
      ))}
      {!!error?.message && (
        <Text role="alert" variant="caption" color="danger">
          {error.message}
        </Text>
      )}
      {choices.length < maxChoiceCount && (
        <Button
          variant="plain"
          size="small"
          icon="add"
          className="self-start"
          label={t("surveys.builder.addChoice")}
          onPress={() => setChoices([...choices, ""])}
        />
      )}
    </>
  );
}
