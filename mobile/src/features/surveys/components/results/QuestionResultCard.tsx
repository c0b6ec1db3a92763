import type { ComponentProps, ReactNode } from "react";
import { View } from "react-native";
import { joinDetails } from "../../../../shared/i18n/format";
import { useTranslate } from "../../../../shared/i18n/translation";
import Card from "../../../../shared/ui/Card";
import Text from "../../../../shared/ui/Text";
import RatingStars from "../RatingStars";
import DistributionChart from "./DistributionChart";
import TextAnswers from "./TextAnswers";

type QuestionResultCardProps = ComponentProps<typeof TextAnswers>;

export default function QuestionResultCard(props: QuestionResultCardProps): ReactNode {
  const t = useTranslate();
  const { question, answerCount, average, isCurrent } = props.result;
  return (
    <Card
      title={question.text}
      subtitle={joinDetails(
        t("surveys.results.answerCount", { count: answerCount }),
        !isCurrent && t("surveys.results.earlierVersion")
      )}
    >
      {average !== null && (
        <View className="flex-row items-center gap-3">
          <Text variant="display">{average.toFixed(1)}</Text>
          <View className="flex-1">
            <RatingStars value={average} />
            <Text variant="caption">{t("surveys.results.average")}</Text>
          </View>
        </View>
      )}
      {question.type === "text" ? <TextAnswers {...props} /> : <DistributionChart result={props.result} />}
    </Card>
  );
}
