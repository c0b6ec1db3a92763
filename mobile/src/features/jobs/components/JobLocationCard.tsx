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
import { formatDistance, formatTime } from "../../../shared/i18n/format";
import { useTranslate } from "../../../shared/i18n/translation";
import { buildMapsAppUrl } from "../../../shared/map/buildMapsAppUrl";
import GeofenceMap from "../../../shared/map/GeofenceMap";
import { useHasAccess } from "../../../shared/session/useMembership";
import Button from "../../../shared/ui/Button";
import Card from "../../../shared/ui/Card";
import LabelledValue from "../../../shared/ui/LabelledValue";
import Text from "../../../shared/ui/Text";
import { showSuccessToast } from "../../../shared/ui/toasts";
import WrapRow from "../../../shared/ui/WrapRow";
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
      <View className="items-start gap-2">
        <Text variant="heading" selectable className="max-w-full">
          {job.address}
        </Text>
        {isStaff && <JobDistance job={job} location={location} />}
      </View>
      <View className="flex-row flex-wrap justify-between gap-x-4 gap-y-2">
        <LabelledValue label={t("jobs.location.localTime")} value={formatTime(now, job.timezone)} />
        <LabelledValue label={t("jobs.location.geofence")} value={formatDistance(job.geofenceMeters)} />
        <LabelledValue label={t("jobs.location.coordinates")} value={formatCoordinates(job)} />
      </View>
      <WrapRow>
        <Button
          size="small"
          icon="directions"
          className="grow"
          label={t("jobs.location.openInMaps")}
          onPress={() => openExternalUrl(buildMapsAppUrl(job, job.name))}
        />
        <Button
          size="small"
          variant="soft"
          icon="content-copy"
          className="grow"
          label={t("jobs.location.copy")}
          onPress={copyAddress.run}
        />
      </WrapRow>
    </Card>
  );
}
