import { evaluateGeofence, type Geofence, getPresence } from "@crewpost/core/location/geofence";
import type { ReactNode } from "react";
import type { LocationPreview } from "../../../shared/device/useLocation";
import { formatDistance } from "../../../shared/i18n/format";
import { useTranslate } from "../../../shared/i18n/translation";
import Badge from "../../../shared/ui/Badge";
import Button from "../../../shared/ui/Button";

const distanceKeys = { on_site: "onSite", off_site: "distance", unverified: "approximateDistance" } as const;

interface JobDistanceProps {
  job: Geofence;
  location: LocationPreview;
}

/** How far the user is from a job, or why that is not known. */
export default function JobDistance({
  job,
  location: { permission, reading, requestPermission }
}: JobDistanceProps): ReactNode {
  const t = useTranslate();
  if (permission === "requestable") {
    return (
      <Button
        size="small"
        variant="soft"
        icon="my-location"
        label={t("jobs.location.showPosition")}
        onPress={requestPermission}
      />
    );
  }
  if (!reading) return <Badge icon="my-location" label={t("clock.presence.checking")} />;

  const { distanceMeters, flags } = evaluateGeofence(job, reading);
  if (distanceMeters === null)
    return (
      <Badge icon="location-off" label={t(`clock.locationReasons.${reading.locationError ?? "timeout"}`)} />
    );
  const presence = getPresence(flags);
  return (
    <Badge
      tone={presence === "on_site" ? "success" : "accent"}
      icon="near-me"
      label={t(`jobs.location.${distanceKeys[presence]}`, { distance: formatDistance(distanceMeters) })}
    />
  );
}
