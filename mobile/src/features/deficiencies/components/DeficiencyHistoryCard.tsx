import { findResolution } from "@crewpost/core/deficiencies/deficiencyRules";
import type { Deficiency, DeficiencyEvent } from "@crewpost/core/deficiencies/schemas";
import type { ReactNode } from "react";
import { View } from "react-native";
import PhotoStrip from "../../../shared/files/PhotoStrip";
import { formatInstant } from "../../../shared/i18n/format";
import { useTranslate } from "../../../shared/i18n/translation";
import type { Tone } from "../../../shared/theme/theme";
import Card from "../../../shared/ui/Card";
import type { IconName } from "../../../shared/ui/Icon";
import IconTile from "../../../shared/ui/IconTile";
import Text from "../../../shared/ui/Text";

const appearances: Record<DeficiencyEvent["kind"], { icon: IconName; tone: Tone }> = {
  created: { icon: "flag", tone: "warning" },
  assigned: { icon: "person", tone: "neutral" },
  started: { icon: "play-arrow", tone: "accent" },
  resolved: { icon: "task-alt", tone: "success" },
  reopened: { icon: "replay", tone: "danger" }
};

interface DeficiencyHistoryCardProps {
  deficiency: Deficiency;
}

/** Newest first. The current resolution's photos are left out, because they stand beside the before photo. */
export default function DeficiencyHistoryCard({ deficiency }: DeficiencyHistoryCardProps): ReactNode {
  const t = useTranslate();
  const resolutionId = findResolution(deficiency)?.id;
  return (
    <Card title={t("deficiencies.history")}>
      {[...deficiency.history].reverse().map(({ id, kind, actorName, assigneeName, note, photoIds, at }) => (
        <View key={id} className="flex-row gap-3">
          <IconTile {...appearances[kind]} />
          <View className="flex-1 gap-0.5">
            <Text variant="strong">{t(`deficiencies.events.${kind}`, { name: actorName })}</Text>
            <Text variant="caption">{formatInstant(at, deficiency.timezone)}</Text>
            {!!assigneeName && (
              <Text variant="caption">{t("deficiencies.assignedTo", { name: assigneeName })}</Text>
            )}
            {!!note && <Text selectable>{note}</Text>}
            {id !== resolutionId && <PhotoStrip photoIds={photoIds} />}
          </View>
        </View>
      ))}
    </Card>
  );
}
