import { ratings } from "@crewpost/core/surveys/questions";
import type { ReactNode } from "react";
import { Pressable, View } from "react-native";
import { useTranslate } from "../../../../shared/i18n/translation";
import Icon from "../../../../shared/ui/Icon";
import Text from "../../../../shared/ui/Text";

interface RatingInputProps {
  /** 0 while there is no rating. */
  value: number;
  onChange(rating: number): void;
}

export default function RatingInput({ value, onChange }: RatingInputProps): ReactNode {
  const t = useTranslate();
  return (
    <View className="gap-1.5">
      <View className="flex-row gap-1.5">
        {ratings.map((rating) => (
          <Pressable
            key={rating}
            role="radio"
            aria-label={t("surveys.rating", { rating })}
            aria-checked={rating === value}
            onPress={() => onChange(rating)}
            className={`flex-1 items-center rounded-tile border py-2 active:opacity-70 ${rating === value ? "border-accent bg-accent-soft" : "border-border bg-field"}`}
          >
            <Icon
              size={28}
              name={rating <= value ? "star" : "star-border"}
              color={rating <= value ? "accent" : "muted"}
            />
            <Text variant="label" color={rating === value ? "accent-strong" : "muted"}>
              {rating}
            </Text>
          </Pressable>
        ))}
      </View>
      <View className="flex-row justify-between px-1">
        <Text variant="caption">{t("surveys.runner.lowestRating")}</Text>
        <Text variant="caption">{t("surveys.runner.highestRating")}</Text>
      </View>
    </View>
  );
}
