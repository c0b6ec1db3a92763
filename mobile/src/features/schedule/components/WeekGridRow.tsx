import type { ShiftSummary } from "@crewpost/core/schedule/schemas";
import { groupShiftsByDay } from "@crewpost/core/schedule/shiftTimes";
import type { ReactNode } from "react";
import { Pressable, View } from "react-native";
import { formatDate } from "../../../shared/i18n/format";
import { useTranslate } from "../../../shared/i18n/translation";
import Icon from "../../../shared/ui/Icon";
import Text from "../../../shared/ui/Text";
import { formatTotalHours } from "../i18n/describeShift";
import ShiftChip from "./ShiftChip";

export const nameColumnClass = "w-[16%] justify-center";

export interface GridCell {
  date: string;
  employeeId: string | undefined;
}

interface WeekGridRowProps extends Pick<ShiftSummary, "employeeId" | "employeeName"> {
  weekStart: string;
  shifts: readonly ShiftSummary[];
  onAdd?(cell: GridCell): void;
}

export default function WeekGridRow({
  weekStart,
  employeeId,
  employeeName,
  shifts,
  onAdd
}: WeekGridRowProps): ReactNode {
  const t = useTranslate();
  const name = employeeName ?? t("schedule.openShift");
  return (
    <View className="flex-row gap-1 border-t border-hairline pt-3">
      <View className={nameColumnClass}>
        <Text variant="label">{name}</Text>
        <Text variant="caption">{formatTotalHours(shifts)}</Text>
      </View>
      {groupShiftsByDay(shifts, weekStart).map(({ date, shifts: cellShifts }) => (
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
}
