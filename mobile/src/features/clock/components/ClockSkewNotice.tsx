import { exceedsSkewThreshold } from "@crewpost/core/clock/clockOffset";
import { getElapsedMs } from "@crewpost/core/time/durations";
import type { ReactNode } from "react";
import { useStore } from "zustand";
import { formatHours } from "../../../shared/i18n/format";
import { useTranslate } from "../../../shared/i18n/translation";
import { useServices } from "../../../shared/services";
import Notice from "../../../shared/ui/Notice";
import type { TimeClock } from "../api/useTimeClock";

interface ClockSkewNoticeProps {
  timeClock: TimeClock;
}

export default function ClockSkewNotice({ timeClock: { state, now } }: ClockSkewNoticeProps): ReactNode {
  const t = useTranslate();
  const { offsetSeconds } = useStore(useServices().clock.store);
  // An empty battery can reset the clock. Offline the offset is unknown, and a new punch would be a conflict.
  const secondsBeforeLastPunch = Math.max(0, getElapsedMs(now, state.lastPunch?.at ?? now) / 1000);
  if (exceedsSkewThreshold(secondsBeforeLastPunch))
    return <Notice tone="danger" text={t("clock.clockBehind")} />;
  if (!exceedsSkewThreshold(offsetSeconds)) return null;
  return (
    <Notice tone="warning" text={t("clock.clockSkew", { duration: formatHours(Math.abs(offsetSeconds)) })} />
  );
}
