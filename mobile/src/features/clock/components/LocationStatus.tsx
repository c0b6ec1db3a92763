import type { ClockJob } from "@crewpost/core/clock/schemas";
import { evaluateGeofence } from "@crewpost/core/location/geofence";
import type { ReactNode } from "react";
import { Linking, Platform, View } from "react-native";
import type { LocationPreview } from "../../../shared/device/useLocation";
import { formatDistance } from "../../../shared/i18n/format";
import { useTranslate } from "../../../shared/i18n/translation";
import Button from "../../../shared/ui/Button";
import Text from "../../../shared/ui/Text";
import { describeLocationProblem } from "../i18n/describeLocationProblem";
import PresenceBadge from "./PresenceBadge";

const panelClass = "gap-2 rounded-control bg-card";

interface LocationStatusProps {
  job: ClockJob;
  location: LocationPreview;
}

/** What a punch at `job` would record right now. Before the system's prompt, it explains why location is needed. */
export default function LocationStatus({
  job,
  location: { permission, reading, requestPermission }
}: LocationStatusProps): ReactNode {
  const t = useTranslate();
  if (permission === "requestable") {
    return (
      <View className={`items-start p-3 ${panelClass}`}>
        <Text variant="label">{t("clock.permission.title")}</Text>
        <Text variant="caption">{t("clock.permission.explanation")}</Text>
        <Button
          variant="soft"
          size="small"
          icon="my-location"
          label={t("clock.permission.allow")}
          onPress={requestPermission}
        />
      </View>
    );
  }

  const result = reading && evaluateGeofence(job, reading);
  const isBlockedOnWeb = permission === "blocked" && Platform.OS === "web";
  const sentences = result?.flags.length
    ? [
        describeLocationProblem(result.flags, reading ?? {}, t),
        isBlockedOnWeb && t("clock.permission.browserHint"),
        t("clock.presence.stillCounts")
      ]
    : [t("clock.presence.distance", { distance: formatDistance(result?.distanceMeters ?? 0) })];
  return (
    <View
      className={`${result?.flags.length ? "items-start p-3" : "flex-row flex-wrap items-center p-1.5"} ${panelClass}`}
    >
      <PresenceBadge result={result} />
      {result && <Text variant="caption">{sentences.filter(Boolean).join(" ")}</Text>}
      {permission === "blocked" && !isBlockedOnWeb && (
        <Button
          variant="soft"
          size="small"
          label={t("clock.permission.openSettings")}
          onPress={() => Linking.openSettings()}
        />
      )}
    </View>
  );
}
