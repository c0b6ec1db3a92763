import { calculateDistanceMeters, getCoordinates } from "@crewpost/core/location/geofence";
import { type ReactNode, useState } from "react";
import { View } from "react-native";
import { formatDistance, formatTime, joinDetails } from "../../../shared/i18n/format";
import { useTranslate } from "../../../shared/i18n/translation";
import Button from "../../../shared/ui/Button";
import Card from "../../../shared/ui/Card";
import OptionSheet from "../../../shared/ui/OptionSheet";
import Text from "../../../shared/ui/Text";
import type { TimeClock } from "../api/useTimeClock";
import ElapsedTimer from "./ElapsedTimer";
import LocationStatus from "./LocationStatus";

interface ClockCardProps {
  timeClock: TimeClock;
}

/** The clock's state, its timer, the job and whether the employee is there. */
export default function ClockCard({
  timeClock: { state, job, availableJobs, selectJob, location }
}: ClockCardProps): ReactNode {
  const t = useTranslate();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  if (!job) return <Card title={t("clock.noJobs")} subtitle={t("clock.noJobsHint")} />;

  const position = getCoordinates(location.reading);
  const changeJobButton = state.kind !== "working" && availableJobs.length > 1 && (
    <Button
      variant="plain"
      size="small"
      className="-mx-3 -my-2 max-w-[60%] self-start"
      icon="swap-horiz"
      label={t("clock.changeJob")}
      onPress={() => setIsPickerOpen(true)}
    />
  );
  return (
    <Card
      isLead
      title={t(`clock.states.${state.kind}`)}
      subtitle={
        state.kind === "clocked_out"
          ? undefined
          : t("clock.since", { time: formatTime(state.lastPunch.at, job.timezone) })
      }
      accessory={state.kind === "clocked_out" ? changeJobButton : <ElapsedTimer since={state.lastPunch.at} />}
    >
      <View className="gap-0.5">
        <Text variant="figure">{job.name}</Text>
        <Text variant="caption">{job.address}</Text>
      </View>
      {state.kind !== "clocked_out" && changeJobButton}
      <LocationStatus job={job} location={location} />
      {isPickerOpen && (
        <OptionSheet
          title={t("clock.changeJob")}
          options={availableJobs.map((option) => ({
            value: option.id,
            label: option.name,
            description: joinDetails(
              position && formatDistance(calculateDistanceMeters(position, option)),
              option.address
            )
          }))}
          selectedValues={[job.id]}
          onSelect={selectJob}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </Card>
  );
}
