import { listLatestWorkPeriod } from "@crewpost/core/clock/clockState";
import { listEntryPunches } from "@crewpost/core/clock/timeEntries";
import { getElapsedMs } from "@crewpost/core/time/durations";
import type { ReactNode } from "react";
import { formatHours } from "../../../shared/i18n/format";
import { useTranslate } from "../../../shared/i18n/translation";
import { useAppNavigation } from "../../../shared/registry/navigation";
import Button from "../../../shared/ui/Button";
import Card from "../../../shared/ui/Card";
import type { TimeClock } from "../api/useTimeClock";
import PunchRow from "./PunchRow";

interface WorkPeriodCardProps {
  timeClock: TimeClock;
}

/** The punches of the current or latest working day, followed by any that were refused during it. */
export default function WorkPeriodCard({
  timeClock: { status, state, now }
}: WorkPeriodCardProps): ReactNode {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const entries = listLatestWorkPeriod(status.punches);
  const periodStart = entries[0]?.inPunch.at ?? "";
  const refusedPunches = status.punches.filter(
    (punch) =>
      (punch.status === "conflict" || punch.status === "duplicate") && punch.receivedAt >= periodStart
  );
  const punches = [...listEntryPunches(entries), ...refusedPunches];
  if (punches.length === 0) return null;

  const workedMs = entries.reduce(
    (sum, { inPunch, outPunch }) => sum + Math.max(0, getElapsedMs(inPunch.at, outPunch?.at ?? now)),
    0
  );
  return (
    <Card
      title={t("clock.shift.punches")}
      subtitle={t("clock.shift.worked", { duration: formatHours(workedMs / 1000) })}
    >
      {punches.map((punch) => (
        <PunchRow key={punch.id} punch={punch} jobs={status.jobs} />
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
