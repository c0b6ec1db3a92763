import { getCoordinates, getPresence } from "@crewpost/core/location/geofence";
import { type ReactNode, useState } from "react";
import { View } from "react-native";
import { useTranslate } from "../../../shared/i18n/translation";
import GeofenceMap from "../../../shared/map/GeofenceMap";
import { useIsWideLayout } from "../../../shared/theme/theme";
import Button from "../../../shared/ui/Button";
import { isPunchFlag } from "../i18n/describeTime";
import PunchEvidence from "./PunchEvidence";
import type { RowReviewProps } from "./rowReviewProps";

/** The punches of a row and their map. On a phone, only what is in doubt opens by itself. */
export default function RowEvidence({ day, row }: RowReviewProps): ReactNode {
  const t = useTranslate();
  const isWide = useIsWideLayout();
  const [isMapRequested, setIsMapRequested] = useState(false);
  const [isExpanded, setIsExpanded] = useState(
    row.status === "exception" && (row.kind === "conflict" || row.exceptions.some(isPunchFlag))
  );
  const job = day.jobs.find(({ id }) => id === row.jobId);
  const punches = day.punches.filter(({ id, entryId }) => (entryId ?? id) === row.id);
  if (!job || punches.length === 0) return null;
  if (!isWide && !isExpanded) {
    return (
      <Button
        variant="plain"
        size="small"
        icon="expand-more"
        label={t("hours.review.showPunches")}
        onPress={() => setIsExpanded(true)}
      />
    );
  }

  const positions = punches.flatMap((punch) => {
    const coordinates = getCoordinates(punch);
    const label = t(punch.type === "in" ? "clock.punches.in" : "clock.punches.end_of_shift");
    const color = getPresence(punch.flags) === "on_site" ? "success" : "warning";
    return coordinates ? [{ ...coordinates, accuracyM: punch.accuracyM, label, color } as const] : [];
  });
  const isMapShown = isWide || isMapRequested || positions.some(({ color }) => color === "warning");
  const columnClass = isWide ? "flex-1 gap-2" : "gap-2";
  return (
    <View className={isWide ? "flex-row gap-3" : "gap-2"}>
      <View className={columnClass}>
        {punches.map((punch) => (
          <PunchEvidence key={punch.id} punch={punch} timeZone={job.timezone} />
        ))}
      </View>
      {positions.length > 0 && (
        <View className={columnClass}>
          {isMapShown ? (
            <GeofenceMap geofence={job} positions={positions} />
          ) : (
            <Button
              variant="plain"
              size="small"
              icon="map"
              label={t("hours.review.showMap")}
              onPress={() => setIsMapRequested(true)}
            />
          )}
        </View>
      )}
    </View>
  );
}
