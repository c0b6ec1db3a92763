import { getWeekday } from "@crewpost/core/time/dates";
import type { ReactNode } from "react";
import { formatWeekday } from "../../../shared/i18n/format";
import { useTranslate } from "../../../shared/i18n/translation";
import { useToday } from "../../../shared/session/useCurrentWeekStart";
import CalendarTile from "../../../shared/ui/CalendarTile";

interface DateTileProps {
  date: string;
}

/** A weekday above its day of the month. Today's is filled. */
export default function DateTile({ date }: DateTileProps): ReactNode {
  const t = useTranslate();
  const isToday = date === useToday();
  const label = isToday ? t("common.tabs.Today") : formatWeekday(getWeekday(date), "short");
  return <CalendarTile date={date} label={label} isHighlighted={isToday} />;
}
