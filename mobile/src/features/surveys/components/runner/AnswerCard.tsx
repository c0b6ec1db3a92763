import type { Answer } from "@crewpost/core/surveys/answers";
import type { Question } from "@crewpost/core/surveys/questions";
import type { ReactNode, Ref } from "react";
import { View } from "react-native";
import TextField from "../../../../shared/forms/TextField";
import { joinDetails } from "../../../../shared/i18n/format";
import { useTranslate } from "../../../../shared/i18n/translation";
import Button from "../../../../shared/ui/Button";
import Card from "../../../../shared/ui/Card";
import OptionRow from "../../../../shared/ui/OptionRow";
import Text from "../../../../shared/ui/Text";
import RatingInput from "./RatingInput";

interface AnswerCardProps {
  question: Question;
  number: number;
  value: Answer["value"] | null | undefined;
  onChange(value: Answer["value"] | null): void;
  error?: string;
  /** Lets the form bring the first invalid answer into view. */
  inputRef?: Ref<View>;
}

export default function AnswerCard({
  question: { type, text, required, choices },
  number,
  value,
  onChange,
  error,
  inputRef
}: AnswerCardProps): ReactNode {
  const t = useTranslate();
  const isText = type === "text";
  return (
    <Card>
      <View className="gap-1">
        <Text variant="badge" color={error ? "danger" : "accent"}>
          {joinDetails(t("surveys.questionNumber", { number }), !required && t("surveys.runner.optional"))}
        </Text>
        <Text role="heading" aria-level={2} variant="heading">
          {text}
        </Text>
      </View>
      <View ref={inputRef} tabIndex={-1} role={isText ? "group" : "radiogroup"} aria-label={text}>
        {type === "rating" && <RatingInput value={Number(value ?? 0)} onChange={onChange} />}
        {choices.map((choice) => (
          <OptionRow
            key={choice}
            role="radio"
            label={choice}
            isChecked={choice === value}
            onPress={() => onChange(choice)}
          />
        ))}
        {isText && (
          <TextField
            kind="multiline"
            label={t("surveys.runner.yourAnswer")}
            value={value?.toString()}
            onChange={onChange}
            error={error}
          />
        )}
      </View>
      {!isText && !!error && (
        <Text role="alert" variant="caption" color="danger">
          {error}
        </Text>
      )}
      {!isText && !required && value != null && (
        <Button
          variant="plain"
          size="small"
          className="self-end"
          label={t("surveys.runner.clear")}
          onPress={() => onChange(null)}
        />
      )}
    </Card>
  );
}
