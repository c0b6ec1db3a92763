import { type Answer, findAnswerValue } from "@crewpost/core/surveys/answers";
import type { SurveyResponse } from "@crewpost/core/surveys/schemas";
import type { ReactNode } from "react";
import { View } from "react-native";
import { useTranslate } from "../../../shared/i18n/translation";
import SignatureView from "../../../shared/signatures/SignatureView";
import Card from "../../../shared/ui/Card";
import Text from "../../../shared/ui/Text";
import RatingStars from "./RatingStars";
import RespondentRow from "./RespondentRow";

interface ResponseDetailsProps {
  response: SurveyResponse;
}

export default function ResponseDetails({ response }: ResponseDetailsProps): ReactNode {
  const t = useTranslate();
  const { description, questions, answers, signature, timezone } = response;

  function renderAnswer(value: Answer["value"] | undefined): ReactNode {
    if (value === undefined) return <Text color="muted">{t("surveys.response.noAnswer")}</Text>;
    if (typeof value === "string") return <Text selectable>{value}</Text>;
    return (
      <View className="flex-row items-center gap-2">
        <RatingStars value={value} />
        <Text>{t("surveys.rating", { rating: value })}</Text>
      </View>
    );
  }

  return (
    <>
      <RespondentRow response={response} />
      <Card>
        {!!description && <Text color="muted">{description}</Text>}
        {questions.map(({ id, text }, index) => (
          <View
            key={id}
            className={`gap-1 ${index > 0 || description ? "border-t border-hairline pt-3" : ""}`}
          >
            <Text variant="strong">{text}</Text>
            {renderAnswer(findAnswerValue(answers, id))}
          </View>
        ))}
      </Card>
      {signature && (
        <Card title={t("surveys.response.signature")}>
          <SignatureView signature={signature} timeZone={timezone} />
        </Card>
      )}
    </>
  );
}
