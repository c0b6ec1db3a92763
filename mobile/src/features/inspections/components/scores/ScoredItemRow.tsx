import type { ItemAnswer } from "@crewpost/core/inspections/inspectionDraft";
import { calculateOverallPct } from "@crewpost/core/inspections/scoring";
import type { ReactNode } from "react";
import { View } from "react-native";
import PhotoStrip from "../../../../shared/files/PhotoStrip";
import { joinDetails } from "../../../../shared/i18n/format";
import { useTranslate } from "../../../../shared/i18n/translation";
import Text from "../../../../shared/ui/Text";
import PctTile from "./PctTile";

interface ScoredItemRowProps {
  item: ItemAnswer & { area: string; text: string };
  showsArea?: boolean;
}

export default function ScoredItemRow({ item, showsArea }: ScoredItemRowProps): ReactNode {
  const t = useTranslate();
  const details = joinDetails(showsArea && item.area, item.comment);
  return (
    <View className="flex-row items-start gap-3">
      <PctTile
        pct={calculateOverallPct([item])}
        label={String(item.score ?? t("inspections.notApplicable"))}
      />
      <View className="flex-1 gap-1 pt-1">
        <Text>{item.text}</Text>
        {!!details && (
          <Text variant="caption" selectable>
            {details}
          </Text>
        )}
        {!!item.photo && <PhotoStrip photoIds={[item.photo]} />}
      </View>
    </View>
  );
}
