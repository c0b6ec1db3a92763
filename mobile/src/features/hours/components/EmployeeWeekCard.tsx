import type { TimesheetListItem } from "@crewpost/core/hours/schemas";
import type { ReactNode } from "react";
import { View } from "react-native";
import { formatHours, joinDetails } from "../../../shared/i18n/format";
import { useTranslate } from "../../../shared/i18n/translation";
import { useAppNavigation } from "../../../shared/registry/navigation";
import Card from "../../../shared/ui/Card";
import Text from "../../../shared/ui/Text";
import TimesheetRowItem from "./TimesheetRowItem";

interface EmployeeWeekCardProps {
  timesheet: TimesheetListItem;
}

export default function EmployeeWeekCard({ timesheet }: EmployeeWeekCardProps): ReactNode {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const { employeeId, employeeName, employeeNumber, paidSeconds, overtimeSeconds, rows } = timesheet;
  return (
    <Card
      title={employeeName}
      subtitle={joinDetails(
        employeeNumber && `#${employeeNumber}`,
        t("hours.timekeeping.weekTotal", { duration: formatHours(paidSeconds) })
      )}
      accessory={
        overtimeSeconds > 0 && (
          <View className="items-end">
            <Text variant="label" color="warning">
              {formatHours(overtimeSeconds)}
            </Text>
            <Text variant="caption">{t("hours.timekeeping.overtime")}</Text>
          </View>
        )
      }
    >
      <View className="-mb-2">
        {rows.map((row) => (
          <TimesheetRowItem
            key={row.id}
            showsDate
            row={row}
            workweek={timesheet}
            onPress={() => navigation.navigate("TimesheetDay", { employeeId, date: row.date })}
          />
        ))}
      </View>
    </Card>
  );
}
