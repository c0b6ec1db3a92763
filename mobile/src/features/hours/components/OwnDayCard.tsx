import { sumPaidSeconds } from "@crewpost/core/hours/paidTime";
import type { Timesheet, TimesheetRow } from "@crewpost/core/hours/schemas";
import type { ReactNode } from "react";
import { View } from "react-native";
import { formatDate, formatHours } from "../../../shared/i18n/format";
import { useTranslate } from "../../../shared/i18n/translation";
import { useAppNavigation } from "../../../shared/registry/navigation";
import Card from "../../../shared/ui/Card";
import Text from "../../../shared/ui/Text";
import TimesheetRowItem from "./TimesheetRowItem";

interface OwnDayCardProps {
  date: string;
  rows: readonly TimesheetRow[];
  timesheet: Timesheet;
}

export default function OwnDayCard({ date, rows, timesheet }: OwnDayCardProps): ReactNode {
  useTranslate();
  const navigation = useAppNavigation();
  return (
    <Card
      title={formatDate(date)}
      accessory={
        <Text variant="heading" color="accent-strong">
          {formatHours(sumPaidSeconds(rows, timesheet))}
        </Text>
      }
    >
      <View className="-mb-2">
        {rows.map((row) => (
          <TimesheetRowItem
            key={row.id}
            row={row}
            workweek={timesheet}
            onPress={() =>
              navigation.navigate("TimeCorrection", { weekStart: timesheet.weekStart, rowId: row.id })
            }
          />
        ))}
      </View>
    </Card>
  );
}
