import type { ReactNode } from "react";
import { View } from "react-native";
import { type Tone, tones } from "../theme/theme";
import Text from "./Text";

interface FigureProps {
  label: string;
  value: string | number;
  tone?: Tone;
}

/** A tile with one number. In a `WrapRow` they stand two to a row. */
export default function Figure({ label, value, tone = "neutral" }: FigureProps): ReactNode {
  const backgroundClass =
    tone === "neutral" ? "border border-hairline bg-field" : tones[tone].backgroundClass;
  return (
    <View className={`grow basis-[45%] gap-1 rounded-control p-3 ${backgroundClass}`}>
      <Text variant="badge" color={tones[tone].foreground}>
        {label}
      </Text>
      <Text variant="figure">{value}</Text>
    </View>
  );
}
