import { listLatestWorkPeriod } from "@crewpost/core/clock/clockState";
import { listEntryPunches } from "@crewpost/core/clock/timeEntries";
import type { ReactNode } from "react";
import { useTranslate } from "../../../shared/i18n/translation";
import { useAppNavigation } from "../../../shared/registry/navigation";
import Button from "../../../shared/ui/Button";
import Card from "../../../shared/ui/Card";
import type { TimeClock } from "../api/useTimeClock";
import { describeWorkedTime } from "../i18n/describeWorkPeriod";
import PunchRow from "./PunchRow";

interface WorkPeriodCardProps {
  timeClock: TimeClock;
}

/** The punches of the current or latest working day, followed by any that were refused during it. */
export default function WorkPeriodCard({ timeClock }: WorkPeriodCardProps): ReactNode {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const { status, state } = timeClock;
  const entries = listLatestWorkPeriod(status.punches);
  const periodStart = entries[0]?.inPunch.at ?? "";
  const refusedPunches = status.punches.filter(
    (punch) =>
      (punch.status === "conflict" || punch.status === "duplicate") && punch.receivedAt >= periodStart
  );
  const punches = [...listEntryPunches(entries), ...refusedPunches];
  if (punches.length === 0) return null;

  const hasSeveralJobs = new Set(punches.map(({ jobId }) => jobId)).size > 1;
  return (
    <Card title={t("clock.shift.punches")} subtitle={describeWorkedTime(timeClock, t)}>
      {punches.map((punch) => (
        <PunchRow
          key={punch.id}
          punch={punch}
          job={status.jobs.find(({ id }) => id === punch.jobId)}
          showsJobName={hasSeveralJobs}
        />
      ))}
      {state.kind === "working" && (
        <Button
          variant="soft"
          size="small"
          icon="history"
          label={t("clock.forgotten.leftEarlier")}
          onPress={() => navigation.navigate("ReportClockOut")}
        />
      )}
    </Card>
  );
}
