import type { ShiftSummary } from "@crewpost/core/schedule/schemas";
import type { ScheduleDay } from "@crewpost/core/schedule/shiftTimes";
import { Fragment, type ReactNode } from "react";
import { View } from "react-native";
import Card from "../../../shared/ui/Card";
import Text from "../../../shared/ui/Text";
import DateTile from "./DateTile";

interface WeekAgendaProps {
  days: readonly ScheduleDay[];
  emptyDayText: string;
  renderShift(shift: ShiftSummary): ReactNode;
}

/** A week as one row a day, for a phone. */
export default function WeekAgenda({ days, emptyDayText, renderShift }: WeekAgendaProps): ReactNode {
  return (
    <Card>
      {days.map((day, index) => (
        <View
          key={day.date}
          className={`flex-row items-start gap-3 ${index === 0 ? "" : "border-t border-hairline pt-3"}`}
        >
          <DateTile date={day.date} />
          <View className="min-h-target flex-1 justify-center gap-2">
            {day.shifts.length === 0 && <Text color="muted">{emptyDayText}</Text>}
            {day.shifts.map((shift) => (
              <Fragment key={shift.id}>{renderShift(shift)}</Fragment>
            ))}
          </View>
        </View>
      ))}
    </Card>
  );
}
