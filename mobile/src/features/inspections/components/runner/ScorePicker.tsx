import { getScoreGrade } from "@crewpost/core/inspections/scoring";
import type { ReactNode } from "react";
import { Pressable, View } from "react-native";
import { useTranslate } from "../../../../shared/i18n/translation";
import { colors } from "../../../../shared/theme/theme";
import Text from "../../../../shared/ui/Text";
import { gradeTones } from "../scores/gradeTones";

const scores = [0, 1, 2, 3, 4, 5, null];

interface ScorePickerProps {
  label: string;
  /** Null is N/A, and undefined is not scored. */
  value: number | null | undefined;
  onChange(score: number | null): void;
}

/** The seven targets touch each other, so that each is 44 points wide within 308. */
export default function ScorePicker({ label, value, onChange }: ScorePickerProps): ReactNode {
  const t = useTranslate();
  return (
    <View role="radiogroup" aria-label={label} className="flex-row">
      {scores.map((score) => {
        const isSelected = score === value;
        const color = colors[score === null ? "muted" : gradeTones[getScoreGrade(score)].foreground];
        return (
          <Pressable
            key={String(score)}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(score)}
            className="flex-1 p-0.5 active:opacity-70"
          >
            <View
              className="h-12 items-center justify-center rounded-tile border"
              style={{
                backgroundColor: isSelected ? color : colors.field,
                borderColor: isSelected ? color : colors.border
              }}
            >
              <Text
                variant={score === null ? "badge" : "heading"}
                color={isSelected ? "card" : "main"}
                maxFontSizeMultiplier={1.4}
              >
                {String(score ?? t("inspections.notApplicable"))}
              </Text>
            </View>
          </Pressable>
        );
      })}
    </View>
  );
}
