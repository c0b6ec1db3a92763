import { formatPct } from "@crewpost/core/inspections/scoring";
import type { PropsWithChildren, ReactNode } from "react";
import { View } from "react-native";
import Svg, { Circle } from "react-native-svg";
import { colors } from "../../../../shared/theme/theme";
import Text from "../../../../shared/ui/Text";
import { getPctTone } from "./gradeTones";

const size = 108;
const strokeWidth = 9;
const circle = { cx: size / 2, cy: size / 2, r: (size - strokeWidth) / 2, strokeWidth, fill: "none" };
const circumference = 2 * Math.PI * circle.r;

interface ScoreRingProps extends PropsWithChildren {
  pct: number | null;
}

/** A percentage in a ring, with `children` at its right. */
export default function ScoreRing({ pct, children }: ScoreRingProps): ReactNode {
  const label = formatPct(pct);
  return (
    <View className="flex-row items-center gap-4">
      <View className="items-center justify-center">
        <Svg width={size} height={size} aria-hidden>
          <Circle {...circle} stroke={colors.hairline} />
          <Circle
            {...circle}
            stroke={colors[getPctTone(pct).foreground]}
            strokeDasharray={[(circumference * (pct ?? 0)) / 100, circumference]}
            transform={`rotate(-90 ${circle.cx} ${circle.cy})`}
          />
        </Svg>
        <Text
          variant={label.length > "100%".length ? "heading" : "subheading"}
          className="absolute"
          maxFontSizeMultiplier={1.1}
        >
          {label}
        </Text>
      </View>
      <View className="flex-1 gap-1">{children}</View>
    </View>
  );
}
