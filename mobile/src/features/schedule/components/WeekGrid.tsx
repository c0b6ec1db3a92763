import type { ShiftSummary } from "@crewpost/core/schedule/schemas";
import { groupShiftsByDay } from "@crewpost/core/schedule/shiftTimes";
import { groupBy } from "@crewpost/core/values/groupBy";
import type { ReactNode } from "react";
import { Pressable, View } from "react-native";
import { formatDate } from "../../../shared/i18n/format";
import { useTranslate } from "../../../shared/i18n/translation";
import Card from "../../../shared/ui/Card";
import Icon from "../../../shared/ui/Icon";
import Text from "../../../shared/ui/Text";
import { formatTotalHours } from "../i18n/describeShift";
import DateTile from "./DateTile";
import ShiftChip from "./ShiftChip";

const nameColumnClass = "w-[16%] justify-center";

interface WeekGridProps {
  weekStart: string;
  shifts: readonly ShiftSummary[];
  /** Undefined for a reader who may not add shifts. */
  onAdd?(cell: { date: string; employeeId: string | undefined }): void;
}

/** A week as a table of people by day, for a wide window. Open shifts are the first row. */
export default function WeekGrid({ weekStart, shifts, onAdd }: WeekGridProps): ReactNode {
  const t = useTranslate();
  const rows = [...groupBy(shifts, ({ employeeId }) => employeeId).values()].sort(([left], [right]) =>
    (left.employeeName ?? "").localeCompare(right.employeeName ?? "")
  );
  return (
    <Card>
      <View className="flex-row gap-1">
        <View className={nameColumnClass} />
        {groupShiftsByDay([], weekStart).map(({ date }) => (
          <View key={date} className="flex-1">
            <DateTile date={date} />
          </View>
        ))}
      </View>
      {rows.map((rowShifts) => {
        const { employeeId, employeeName } = rowShifts[0];
        const name = employeeName ?? t("schedule.openShift");
        return (
          <View key={employeeId} className="flex-row gap-1 border-t border-hairline pt-3">
            <View className={nameColumnClass}>
              <Text variant="label">{name}</Text>
              <Text variant="caption">{formatTotalHours(rowShifts)}</Text>
            </View>
            {groupShiftsByDay(rowShifts, weekStart).map(({ date, shifts: cellShifts }) => (
              <View key={date} className="flex-1 gap-1">
                {cellShifts.map((shift) => (
                  <ShiftChip key={shift.id} shift={shift} name={name} />
                ))}
                {cellShifts.length === 0 && onAdd && (
                  <Pressable
                    role="button"
                    aria-label={t("schedule.addShiftFor", { name, date: formatDate(date) })}
                    onPress={() => onAdd({ date, employeeId: employeeId ?? undefined })}
                    className="min-h-control items-center justify-center rounded-tile border border-dashed border-border opacity-50 hover:opacity-100 active:bg-page"
                  >
                    <Icon name="add" size={18} />
                  </Pressable>
                )}
              </View>
            ))}
          </View>
        );
      })}
    </Card>
  );
}
