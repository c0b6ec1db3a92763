import { type AreaScore, formatPct } from "@crewpost/core/inspections/scoring";
import type { ReactNode } from "react";
import { View } from "react-native";
import Card from "../../../../shared/ui/Card";
import ProgressBar from "../../../../shared/ui/ProgressBar";
import Text from "../../../../shared/ui/Text";
import { getPctTone } from "./gradeTones";

interface AreaScoresCardProps {
  title: string;
  areas: readonly AreaScore[];
}

export default function AreaScoresCard({ title, areas }: AreaScoresCardProps): ReactNode {
  return (
    <Card title={title}>
      {areas.map(({ area, pct }) => (
        <View key={area} className="gap-1">
          <View className="flex-row gap-3">
            <Text className="flex-1">{area}</Text>
            <Text variant="strong">{formatPct(pct)}</Text>
          </View>
          <ProgressBar label={area} fraction={(pct ?? 0) / 100} color={getPctTone(pct).foreground} />
        </View>
      ))}
    </Card>
  );
}
