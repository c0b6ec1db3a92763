import { getPunchErrorCode } from "@crewpost/core/clock/applyPunch";
import type { ClockJob, Punch } from "@crewpost/core/clock/schemas";
import type { ReactNode } from "react";
import { formatInstant } from "../../../shared/i18n/format";
import { useTranslate } from "../../../shared/i18n/translation";
import QueuedBadge from "../../../shared/offline/QueuedBadge";
import { useQueuedWrites } from "../../../shared/offline/useQueue";
import { useMembership } from "../../../shared/session/useMembership";
import Badge from "../../../shared/ui/Badge";
import ListRow from "../../../shared/ui/ListRow";
import Text from "../../../shared/ui/Text";
import { describeLocationProblem } from "../i18n/describeLocationProblem";
import PresenceBadge from "./PresenceBadge";

const icons = { in: "login", end_of_shift: "logout", break: "coffee", travel: "directions-car" } as const;
const timeFlags = ["late", "clock_skew", "self_reported"] as const;

interface PunchRowProps {
  punch: Punch;
  jobs: readonly ClockJob[];
  onPress?(): void;
}

/** One of the employee's own punches, with its result. */
export default function PunchRow({ punch, jobs, onPress }: PunchRowProps): ReactNode {
  const t = useTranslate();
  const { organisation } = useMembership();
  const isAwaitingFix =
    useQueuedWrites(({ id, holdUntilMs }) => id === punch.id && holdUntilMs !== undefined).length > 0;
  const kind = punch.outReason ?? "in";
  const errorCode = getPunchErrorCode(punch);
  const hasLocationResult = !errorCode && !punch.flags.includes("self_reported");
  const problemText = hasLocationResult && !isAwaitingFix && describeLocationProblem(punch.flags, punch, t);
  const timeZone = jobs.find(({ id }) => id === punch.jobId)?.timezone ?? organisation.timezone;
  return (
    <ListRow
      isPlain
      icon={icons[kind]}
      tone={errorCode ? "danger" : "accent"}
      title={t(`clock.punches.${kind}`)}
      subtitle={formatInstant(punch.at, timeZone)}
      onPress={onPress}
    >
      {hasLocationResult && <PresenceBadge result={isAwaitingFix ? undefined : punch} />}
      {timeFlags.map(
        (flag) =>
          !errorCode &&
          punch.flags.includes(flag) && <Badge key={flag} tone="warning" label={t(`clock.flags.${flag}`)} />
      )}
      <QueuedBadge recordId={punch.id} />
      {!!problemText && (
        <Text variant="caption" className="w-full">
          {problemText}
        </Text>
      )}
      {errorCode && (
        <Text variant="label" color="danger" className="w-full">
          {t(`clock.errors.${errorCode}`)}
        </Text>
      )}
    </ListRow>
  );
}
