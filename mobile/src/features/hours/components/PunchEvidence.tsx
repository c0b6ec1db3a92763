import type { ReviewedPunch } from "@crewpost/core/hours/schemas";
import { addMilliseconds, secondMs } from "@crewpost/core/time/durations";
import type { ReactNode } from "react";
import { View } from "react-native";
import { formatDistance, formatInstant, formatTime } from "../../../shared/i18n/format";
import { useTranslate } from "../../../shared/i18n/translation";
import Text from "../../../shared/ui/Text";
import PresenceBadge from "../../clock/components/PresenceBadge";
import { describeLocationProblem } from "../../clock/i18n/describeLocationProblem";

interface PunchEvidenceProps {
  punch: ReviewedPunch;
  timeZone: string;
}

export default function PunchEvidence({ punch, timeZone }: PunchEvidenceProps): ReactNode {
  const t = useTranslate();
  const { flags, distanceMeters, accuracyM, correctedAt, isManual } = punch;
  const isTapped = !isManual && !flags.includes("self_reported");
  const phoneTime = addMilliseconds(punch.deviceTime, -(punch.clockOffsetSeconds ?? 0) * secondMs);
  const facts = [
    ["distance", distanceMeters !== null && formatDistance(distanceMeters)],
    ["accuracy", accuracyM !== null && `±${formatDistance(Math.max(0, accuracyM))}`],
    ["phoneTime", isTapped && formatInstant(phoneTime, timeZone)],
    ["received", !isManual && formatInstant(punch.receivedAt, timeZone)],
    ["correctedTime", correctedAt !== null && formatInstant(correctedAt, timeZone)]
  ] as const;
  const noteText = isTapped
    ? describeLocationProblem(flags, punch, t)
    : t(isManual ? "hours.evidence.manual" : "hours.evidence.typed");
  return (
    <View className="gap-1 rounded-control border border-hairline bg-field p-3">
      <View className="flex-row flex-wrap items-center justify-between gap-2 pb-1">
        <Text variant="strong">{`${t(`clock.punches.${punch.outReason ?? "in"}`)} ${formatTime(punch.at, timeZone)}`}</Text>
        {isTapped && <PresenceBadge result={punch} />}
      </View>
      {noteText !== null && <Text variant="caption">{noteText}</Text>}
      {facts.map(
        ([name, value]) =>
          value !== false && (
            <View key={name} className="flex-row flex-wrap justify-between gap-x-2">
              <Text variant="caption">{t(`hours.evidence.${name}`)}</Text>
              <Text variant="caption" color="main">
                {value}
              </Text>
            </View>
          )
      )}
    </View>
  );
}
