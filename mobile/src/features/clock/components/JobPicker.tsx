import { calculateDistanceMeters, getCoordinates } from "@crewpost/core/location/geofence";
import { type ReactNode, useState } from "react";
import { formatDistance, joinDetails } from "../../../shared/i18n/format";
import { useTranslate } from "../../../shared/i18n/translation";
import Button from "../../../shared/ui/Button";
import OptionSheet from "../../../shared/ui/OptionSheet";
import type { TimeClock } from "../api/useTimeClock";

interface JobPickerProps {
  timeClock: TimeClock;
}

/** Changes the job of the next clock-in. */
export default function JobPicker({
  timeClock: { job, availableJobs, selectJob, location }
}: JobPickerProps): ReactNode {
  const t = useTranslate();
  const [isOpen, setIsOpen] = useState(false);
  const position = getCoordinates(location.reading);
  if (availableJobs.length < 2) return null;
  return (
    <>
      <Button
        variant="plain"
        size="small"
        className="-mx-3 -my-2 max-w-[65%] self-start"
        icon="swap-horiz"
        label={t("clock.changeJob")}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          title={t("clock.chooseJob")}
          options={availableJobs.map((option) => ({
            value: option.id,
            label: option.name,
            description: joinDetails(
              position && formatDistance(calculateDistanceMeters(position, option)),
              option.address
            )
          }))}
          selectedValues={[job?.id]}
          onSelect={selectJob}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
