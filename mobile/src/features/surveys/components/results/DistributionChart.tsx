import { calculateSharePct, type QuestionResult } from "@crewpost/core/surveys/results";
import type { ReactNode } from "react";
import { View } from "react-native";
import { useTranslate } from "../../../../shared/i18n/translation";
import Icon from "../../../../shared/ui/Icon";
import ProgressBar from "../../../../shared/ui/ProgressBar";
import Text from "../../../../shared/ui/Text";

interface DistributionChartProps {
  result: QuestionResult;
}

/** One bar for each rating or choice. A rating stands beside its bar; a choice, which can be long, above it. */
export default function DistributionChart({
  result: { distribution, answerCount }
}: DistributionChartProps): ReactNode {
  const t = useTranslate();
  return (
    <View className="gap-2">
      {distribution.map(({ value, count }) => {
        const isRating = typeof value === "number";
        const sharePct = calculateSharePct(count, answerCount);
        return (
          <View key={value}>
            {!isRating && <Text variant="label">{value}</Text>}
            <View className="flex-row items-center gap-2">
              {isRating && (
                <View className="min-w-7 flex-row items-center justify-between">
                  <Text variant="label">{value}</Text>
                  <Icon name="star" size={15} />
                </View>
              )}
              <View className="flex-1">
                <ProgressBar
                  label={isRating ? t("surveys.rating", { rating: value }) : value}
                  fraction={sharePct / 100}
                />
              </View>
              <Text
                variant="caption"
                className={`text-right ${answerCount < 100 ? "min-w-[68px]" : "min-w-[84px]"}`}
              >
                {`${sharePct}% (${count})`}
              </Text>
            </View>
          </View>
        );
      })}
    </View>
  );
}
