import type { ReactNode } from "react";
import { View } from "react-native";
import { type ColorName, colors } from "../theme/theme";

interface ProgressBarProps {
  label: string;
  /** From 0 to 1. */
  fraction: number;
  color?: ColorName;
}

export default function ProgressBar({ label, fraction, color = "accent" }: ProgressBarProps): ReactNode {
  const percent = Math.round(Math.min(1, Math.max(0, fraction)) * 100);
  return (
    <View
      role="progressbar"
      aria-label={label}
      aria-valuenow={percent}
      className="h-2.5 overflow-hidden rounded-full bg-hairline"
    >
      <View
        className="h-full rounded-full"
        style={{ width: `${percent}%`, backgroundColor: colors[color] }}
      />
    </View>
  );
}
