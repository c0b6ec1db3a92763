import type { ShiftSummary } from "@crewpost/core/schedule/schemas";
import { groupShiftsByDay } from "@crewpost/core/schedule/shiftTimes";
import { groupBy } from "@crewpost/core/values/groupBy";
import type { ReactNode } from "react";
import { View } from "react-native";
import Card from "../../../shared/ui/Card";
import IncrementalList from "../../../shared/ui/IncrementalList";
import DateTile from "./DateTile";
import WeekGridRow, { type GridCell, nameColumnClass } from "./WeekGridRow";

interface WeekGridProps {
  weekStart: string;
  shifts: readonly ShiftSummary[];
  /** The people who get a row even without a shift. */
  staff: readonly { id: string; name: string }[];
  /** Undefined for a reader who may not add shifts. */
  onAdd?(cell: GridCell): void;
}

/** A week as a table of people by day, for a wide window. Open shifts come first, and people without a shift last. */
export default function WeekGrid({ shifts, staff, ...rowProps }: WeekGridProps): ReactNode {
  const shiftsByEmployeeId = groupBy(shifts, ({ employeeId }) => employeeId);
  const scheduledRows = [...shiftsByEmployeeId]
    .map(([employeeId, rowShifts]) => ({
      employeeId,
      employeeName: rowShifts[0].employeeName,
      shifts: rowShifts
    }))
    .sort((left, right) => (left.employeeName ?? "").localeCompare(right.employeeName ?? ""));
  return (
    <Card>
      <View className="flex-row gap-1">
        <View className={nameColumnClass} />
        {groupShiftsByDay([], rowProps.weekStart).map(({ date }) => (
          <View key={date} className="flex-1">
            <DateTile date={date} />
          </View>
        ))}
      </View>
      {scheduledRows.map((row) => (
        <WeekGridRow key={row.employeeId} {...rowProps} {...row} />
      ))}
      <IncrementalList
        items={staff.filter(({ id }) => !shiftsByEmployeeId.has(id))}
        renderItem={({ id, name }) => (
          <WeekGridRow key={id} {...rowProps} employeeId={id} employeeName={name} shifts={[]} />
        )}
      />
    </Card>
  );
}
