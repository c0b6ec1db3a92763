import { seriesHorizonDays } from "@crewpost/core/schedule/shiftTimes";
import { addDays } from "@crewpost/core/time/dates";
import type { ReactNode } from "react";
import { useTranslate } from "../../../shared/i18n/translation";
import { useToday } from "../../../shared/session/useCurrentWeekStart";
import Notice from "../../../shared/ui/Notice";

interface HorizonNoticeProps {
  weekStart: string;
}

/** Explains why a distant week lacks its weekly shifts. */
export default function HorizonNotice({ weekStart }: HorizonNoticeProps): ReactNode {
  const t = useTranslate();
  const isBeyondHorizon = addDays(weekStart, 6) > addDays(useToday(), seriesHorizonDays);
  return isBeyondHorizon && <Notice text={t("schedule.horizon", { weekCount: seriesHorizonDays / 7 })} />;
}
