import { ratings } from "@crewpost/core/surveys/questions";
import type { ReactNode } from "react";
import { View } from "react-native";
import Icon from "../../../shared/ui/Icon";

interface RatingStarsProps {
  value: number;
}

/** Decorative, to the nearest half star: the number is written beside it. */
export default function RatingStars({ value }: RatingStarsProps): ReactNode {
  const starCount = Math.round(value * 2) / 2;
  return (
    <View className="flex-row">
      {ratings.map((rating) => (
        <Icon
          key={rating}
          color="accent"
          name={rating <= starCount ? "star" : rating - 0.5 === starCount ? "star-half" : "star-border"}
        />
      ))}
    </View>
  );
}
