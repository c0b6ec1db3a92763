import { type Coordinates, getCoordinates, type LocationReading } from "@crewpost/core/location/geofence";
import { type ReactNode, useState } from "react";
import { useAction } from "../../../shared/api/useApiWrite";
import { useReadLocation } from "../../../shared/device/useLocation";
import { formatDistance } from "../../../shared/i18n/format";
import { useTranslate } from "../../../shared/i18n/translation";
import Button from "../../../shared/ui/Button";
import Notice from "../../../shared/ui/Notice";

/** A less accurate position may be on the wrong building. */
const maxTrustedAccuracyMeters = 30;

interface CurrentPositionButtonProps {
  onPosition(position: Coordinates): void;
}

export default function CurrentPositionButton({ onPosition }: CurrentPositionButtonProps): ReactNode {
  const t = useTranslate();
  const readLocation = useReadLocation();
  const [{ locationError, accuracyM }, setLastReading] = useState<LocationReading>({});
  const readPosition = useAction(async () => {
    const reading = await readLocation({ requestsPermission: true });
    const position = getCoordinates(reading);
    setLastReading(reading);
    if (position) onPosition(position);
  });
  return (
    <>
      <Button
        size="small"
        variant="soft"
        icon="my-location"
        label={t("jobs.editor.usePosition")}
        isLoading={readPosition.isRunning}
        onPress={readPosition.run}
      />
      {locationError && <Notice tone="warning" text={t(`clock.locationReasons.${locationError}`)} />}
      {accuracyM != null && accuracyM > maxTrustedAccuracyMeters && (
        <Notice
          tone="warning"
          text={t("jobs.editor.positionAccuracy", { accuracy: formatDistance(accuracyM) })}
        />
      )}
    </>
  );
}
