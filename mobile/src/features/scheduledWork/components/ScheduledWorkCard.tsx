import { listUpcomingWork } from "@crewpost/core/scheduledWork/dueDates";
import { getLocalDate } from "@crewpost/core/time/zones";
import { type ReactNode, useState } from "react";
import { View } from "react-native";
import { useNow } from "../../../shared/device/useNow";
import { formatDate } from "../../../shared/i18n/format";
import { useTranslate } from "../../../shared/i18n/translation";
import type { SlotProps } from "../../../shared/registry/sections";
import Button from "../../../shared/ui/Button";
import CalendarTile from "../../../shared/ui/CalendarTile";
import Card from "../../../shared/ui/Card";
import Text from "../../../shared/ui/Text";
import { describeDueDate, describeRecurrence } from "../i18n/describeWork";

const collapsedItemCount = 3;

/** A job's upcoming work, soonest first. */
export default function ScheduledWorkCard({ job }: SlotProps["jobDetail"]): ReactNode {
  const t = useTranslate();
  const [isExpanded, setIsExpanded] = useState(false);
  const items = listUpcomingWork(job.scheduledWork, getLocalDate(useNow(), job.timezone));
  const visibleItems = isExpanded ? items : items.slice(0, collapsedItemCount);
  if (items.length === 0) return null;
  return (
    <Card title={t("scheduledWork.title")}>
      {visibleItems.map((work, index) => (
        <View key={work.id} className="flex-row items-start gap-3">
          <CalendarTile
            date={work.dueDate}
            label={formatDate(work.dueDate, "month")}
            isHighlighted={index === 0}
          />
          <View className="flex-1 gap-0.5 pt-0.5">
            <Text variant="strong">{work.title}</Text>
            <Text variant="caption">
              <Text variant="badge" color={index === 0 ? "accent-strong" : "muted"}>
                {describeDueDate(work.daysUntilDue, t)}
              </Text>
              {` · ${describeRecurrence(work, t)}`}
            </Text>
            {work.notes !== null && <Text variant="caption">{work.notes}</Text>}
          </View>
        </View>
      ))}
      {visibleItems.length < items.length && (
        <Button
          size="small"
          variant="soft"
          label={t("scheduledWork.showAll", { count: items.length })}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </Card>
  );
}
