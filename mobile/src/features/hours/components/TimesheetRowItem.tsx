import { sumPaidSeconds } from "@crewpost/core/hours/paidTime";
import type { TimesheetRow } from "@crewpost/core/hours/schemas";
import type { Interval } from "@crewpost/core/schedule/shiftTimes";
import type { ReactNode } from "react";
import { Pressable, View } from "react-native";
import { formatDate, formatHours, joinDetails } from "../../../shared/i18n/format";
import { useTranslate } from "../../../shared/i18n/translation";
import { useIsWideLayout } from "../../../shared/theme/theme";
import Icon from "../../../shared/ui/Icon";
import Text from "../../../shared/ui/Text";
import { describeGap, describeRowTimes } from "../i18n/describeTime";
import RowBadges from "./RowBadges";

interface TimesheetRowItemProps {
  row: TimesheetRow;
  workweek: Interval;
  /** For a list of several days, which becomes a table in a wide window. */
  showsDate?: boolean;
  onPress(): void;
}

export default function TimesheetRowItem({
  row,
  workweek,
  showsDate,
  onPress
}: TimesheetRowItemProps): ReactNode {
  const t = useTranslate();
  const isTableRow = useIsWideLayout() && showsDate;
  const totalSeconds = sumPaidSeconds([row]);
  const weekSeconds = sumPaidSeconds([row], workweek);
  const noteText = joinDetails(
    describeGap(row, t),
    weekSeconds < totalSeconds && t("hours.weekShare", { duration: formatHours(totalSeconds) })
  );
  const note = noteText !== "" && <Text variant="caption">{noteText}</Text>;
  const hours = row.paidUntil !== null && <Text variant="strong">{formatHours(weekSeconds)}</Text>;
  const chevron = <Icon name="chevron-right" size={20} />;
  return (
    <Pressable
      role="button"
      onPress={() => onPress()}
      className="min-h-target flex-row border-t border-hairline py-2.5 active:opacity-70"
    >
      {isTableRow ? (
        <View className="flex-1 flex-row items-center gap-4">
          <Text variant="strong" className="w-24">
            {formatDate(row.date)}
          </Text>
          <Text className="flex-1">{row.jobName}</Text>
          <View className="flex-1">
            <Text>{describeRowTimes(row, t)}</Text>
            {note}
          </View>
          <View className="flex-[1.3]">
            <RowBadges row={row} />
          </View>
          <View className="w-24 items-end">{hours}</View>
          {chevron}
        </View>
      ) : (
        <View className="flex-1 gap-1.5">
          <View className="gap-0.5">
            <View className="flex-row flex-wrap justify-between gap-x-2">
              <Text variant="strong">{describeRowTimes(row, t)}</Text>
              {hours}
            </View>
            <Text variant="caption">{joinDetails(showsDate && formatDate(row.date), row.jobName)}</Text>
            {note}
          </View>
          <View className="flex-row items-end gap-2">
            <View className="flex-1">
              <RowBadges row={row} />
            </View>
            {chevron}
          </View>
        </View>
      )}
    </Pressable>
  );
}
