import { allowStaff } from "@crewpost/core/api/access";
import { formatCoordinates } from "@crewpost/core/jobs/formatCoordinates";
import type { JobSummary } from "@crewpost/core/jobs/schemas";
import { getCoordinates } from "@crewpost/core/location/geofence";
import * as Clipboard from "expo-clipboard";
import type { ReactNode } from "react";
import { View } from "react-native";
import { useAction } from "../../../shared/api/useApiWrite";
import { openExternalUrl } from "../../../shared/device/openExternalUrl";
import { useLocationPreview } from "../../../shared/device/useLocation";
import { useNow } from "../../../shared/device/useNow";
import { formatDistance, formatTime, joinDetails } from "../../../shared/i18n/format";
import { useTranslate } from "../../../shared/i18n/translation";
import { buildMapsAppUrl } from "../../../shared/map/buildMapsAppUrl";
import GeofenceMap from "../../../shared/map/GeofenceMap";
import { useHasAccess } from "../../../shared/session/useMembership";
import Button from "../../../shared/ui/Button";
import Card from "../../../shared/ui/Card";
import IconButton from "../../../shared/ui/IconButton";
import Text from "../../../shared/ui/Text";
import { showSuccessToast } from "../../../shared/ui/toasts";
import JobDistance from "./JobDistance";

/** Beyond the geofence. */
const walkingDistanceMeters = 1500;

interface JobLocationCardProps {
  job: JobSummary;
}

/** Where a job is. A customer's position is never read. */
export default function JobLocationCard({ job }: JobLocationCardProps): ReactNode {
  const t = useTranslate();
  const now = useNow();
  const isStaff = useHasAccess(allowStaff());
  const location = useLocationPreview(isStaff);
  const position = getCoordinates(location.reading);
  const copyAddress = useAction(async () => {
    if (!(await Clipboard.setStringAsync(job.address))) throw new Error("clipboard write was refused");
    showSuccessToast(t("jobs.location.copied"));
  });
  return (
    <Card>
      <GeofenceMap
        geofence={job}
        positions={
          position
            ? [{ ...position, accuracyM: location.reading?.accuracyM, label: t("jobs.location.you") }]
            : []
        }
        maxFitDistanceMeters={job.geofenceMeters + walkingDistanceMeters}
      />
      <View className="gap-0.5">
        <Text variant="heading" selectable>
          {job.address}
        </Text>
        <Text variant="caption" selectable>
          {formatCoordinates(job)}
        </Text>
        <Text variant="caption">
          {joinDetails(
            t("jobs.location.localTime", { time: formatTime(now, job.timezone) }),
            t("jobs.location.geofence", { distance: formatDistance(job.geofenceMeters) })
          )}
        </Text>
      </View>
      {isStaff && (
        <View className="items-start">
          <JobDistance job={job} location={location} />
        </View>
      )}
      <View className="flex-row items-center gap-2">
        <Button
          size="small"
          icon="directions"
          className="flex-1"
          label={t("jobs.location.openInMaps")}
          onPress={() => openExternalUrl(buildMapsAppUrl(job, job.name))}
        />
        <IconButton icon="content-copy" label={t("jobs.location.copy")} onPress={copyAddress.run} />
      </View>
    </Card>
  );
}
