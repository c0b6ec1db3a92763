import { findResolution } from "@crewpost/core/deficiencies/deficiencyRules";
import type { Deficiency } from "@crewpost/core/deficiencies/schemas";
import { type ReactNode, useState } from "react";
import { View } from "react-native";
import PhotoStrip from "../../../shared/files/PhotoStrip";
import { useTranslate } from "../../../shared/i18n/translation";
import Card from "../../../shared/ui/Card";
import Text from "../../../shared/ui/Text";

interface BeforeAfterCardProps {
  deficiency: Deficiency;
}

export default function BeforeAfterCard({ deficiency }: BeforeAfterCardProps): ReactNode {
  const t = useTranslate();
  const [columnWidth, setColumnWidth] = useState(120);
  const columns = [
    { label: t("deficiencies.before"), photoIds: deficiency.beforePhotoId ? [deficiency.beforePhotoId] : [] },
    { label: t("deficiencies.after"), photoIds: findResolution(deficiency)?.photoIds ?? [] }
  ];
  if (columns.every(({ photoIds }) => photoIds.length === 0)) return null;
  return (
    <Card>
      <View className="flex-row gap-3">
        {columns.map(({ label, photoIds }) => (
          <View
            key={label}
            className="flex-1 gap-2"
            onLayout={({ nativeEvent }) => setColumnWidth(Math.floor(nativeEvent.layout.width))}
          >
            <Text variant="heading">{label}</Text>
            <PhotoStrip photoIds={photoIds} size={columnWidth} />
            {photoIds.length === 0 && (
              <View className="aspect-square items-center justify-center rounded-tile bg-page p-2">
                <Text variant="caption">{t("deficiencies.noPhoto")}</Text>
              </View>
            )}
          </View>
        ))}
      </View>
    </Card>
  );
}
