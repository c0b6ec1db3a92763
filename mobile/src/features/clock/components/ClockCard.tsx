import type { ClockJob, Punch } from "@crewpost/core/clock/schemas";
import { evaluateGeofence, getPresence } from "@crewpost/core/location/geofence";
import type { ReactNode } from "react";
import { View } from "react-native";
import type { LocationPreview } from "../../../shared/device/useLocation";
import { formatInstant, formatTime } from "../../../shared/i18n/format";
import { useTranslate } from "../../../shared/i18n/translation";
import QueuedBadge from "../../../shared/offline/QueuedBadge";
import Card from "../../../shared/ui/Card";
import Text from "../../../shared/ui/Text";
import type { TimeClock } from "../api/useTimeClock";
import ElapsedTimer from "./ElapsedTimer";
import JobPicker from "./JobPicker";
import LocationStatus from "./LocationStatus";
import PunchResult from "./PunchResult";

const maxLargeNameLength = 24;

/** Whether a clock-out now would be flagged for a reason that the clock-in's result does not already show. */
function hasNewLocationProblem(inPunch: Punch, job: ClockJob, { reading }: LocationPreview): boolean {
  if (!reading) return false;
  if (reading.locationError === "permission_denied") return true;
  const presence = getPresence(evaluateGeofence(job, reading).flags);
  return presence !== "on_site" && presence !== getPresence(inPunch.flags);
}

interface ClockCardProps {
  timeClock: TimeClock;
}

/** The clock's state, its timer and the job, with the clock-in's result or what the next one would record. */
export default function ClockCard({ timeClock }: ClockCardProps): ReactNode {
  const t = useTranslate();
  const { state, job, location } = timeClock;
  if (!job) return <Card title={t("clock.noJobs")} subtitle={t("clock.noJobsHint")} />;

  const { kind, lastPunch } = state;
  if (lastPunch && timeClock.isClockOutOverdue) {
    return (
      <Card isLead>
        <Text role="heading" aria-level={2} variant="figure">
          {t("clock.forgotten.question")}
        </Text>
        <Text>
          {t("clock.forgotten.message", { job: job.name, time: formatInstant(lastPunch.at, job.timezone) })}
        </Text>
      </Card>
    );
  }
  return (
    <Card
      isLead
      title={t(`clock.states.${kind}`)}
      subtitle={
        kind === "clocked_out"
          ? undefined
          : t("clock.since", { time: formatTime(lastPunch.at, job.timezone) })
      }
      accessory={
        kind === "clocked_out" ? <JobPicker timeClock={timeClock} /> : <ElapsedTimer since={lastPunch.at} />
      }
    >
      <View className="gap-0.5">
        <Text variant={job.name.length > maxLargeNameLength ? "subheading" : "figure"}>{job.name}</Text>
        <Text variant="caption">{job.address}</Text>
      </View>
      {(kind === "break" || kind === "travel") && (
        <View className="flex-row flex-wrap items-center justify-between gap-2">
          <JobPicker timeClock={timeClock} />
          <QueuedBadge recordId={lastPunch.id} />
        </View>
      )}
      {kind === "working" && (
        <View className="flex-row flex-wrap gap-1.5 rounded-control bg-card p-1.5">
          <PunchResult punch={lastPunch} />
        </View>
      )}
      {kind !== "working" ? (
        <LocationStatus job={job} location={location} />
      ) : (
        hasNewLocationProblem(lastPunch, job, location) && (
          <View className="gap-1.5">
            <Text variant="label">{t("clock.presence.now")}</Text>
            <LocationStatus job={job} location={location} />
          </View>
        )
      )}
    </Card>
  );
}
