import { formatPct } from "@crewpost/core/inspections/scoring";
import type { ReactNode } from "react";
import { View } from "react-native";
import Text from "../../../../shared/ui/Text";
import { getPctTone } from "./gradeTones";

interface PctTileProps {
  pct: number | null;
  /** Defaults to the percentage. */
  label?: string;
}

export default function PctTile({ pct, label = formatPct(pct) }: PctTileProps): ReactNode {
  const { foreground, backgroundClass } = getPctTone(pct);
  return (
    <View className={`min-w-11 items-center rounded-tile px-2 py-1.5 ${backgroundClass}`}>
      <Text variant="button" color={foreground}>
        {label}
      </Text>
    </View>
  );
}
