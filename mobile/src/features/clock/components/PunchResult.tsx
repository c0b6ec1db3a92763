import { getPunchErrorCode } from "@crewpost/core/clock/applyPunch";
import type { Punch } from "@crewpost/core/clock/schemas";
import type { ReactNode } from "react";
import { useTranslate } from "../../../shared/i18n/translation";
import QueuedBadge from "../../../shared/offline/QueuedBadge";
import { useQueuedWrites } from "../../../shared/offline/useQueue";
import Badge from "../../../shared/ui/Badge";
import Text from "../../../shared/ui/Text";
import { describeLocationProblem } from "../i18n/describeLocationProblem";
import PresenceBadge from "./PresenceBadge";

const timeFlags = ["late", "clock_skew", "self_reported"] as const;

interface PunchResultProps {
  punch: Punch;
}

/** Whether one of the employee's own punches is sent, where it was made, and its flags. Render it in a wrapping row. */
export default function PunchResult({ punch }: PunchResultProps): ReactNode {
  const t = useTranslate();
  const [queuedWrite] = useQueuedWrites(({ id }) => id === punch.id);
  const errorCode = getPunchErrorCode(punch);
  if (errorCode) {
    return (
      <>
        <QueuedBadge recordId={punch.id} />
        <Text variant="label" color="danger" className="w-full">
          {t(`clock.errors.${errorCode}`)}
        </Text>
      </>
    );
  }

  const isAwaitingFix = queuedWrite?.holdUntilMs !== undefined;
  const isSelfReported = punch.flags.includes("self_reported");
  const problemText = !isSelfReported && !isAwaitingFix && describeLocationProblem(punch.flags, punch, t);
  return (
    <>
      {queuedWrite ? (
        <QueuedBadge recordId={punch.id} />
      ) : (
        <Badge tone="success" icon="cloud-done" label={t("clock.sent")} />
      )}
      {!isSelfReported && <PresenceBadge result={isAwaitingFix ? undefined : punch} />}
      {timeFlags.map(
        (flag) =>
          punch.flags.includes(flag) && <Badge key={flag} tone="warning" label={t(`clock.flags.${flag}`)} />
      )}
      {!!problemText && (
        <Text variant="caption" className="w-full px-1">
          {problemText}
        </Text>
      )}
    </>
  );
}
