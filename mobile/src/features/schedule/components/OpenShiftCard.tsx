import type { ShiftSummary } from "@crewpost/core/schedule/schemas";
import { getLocalDate } from "@crewpost/core/time/zones";
import type { ReactNode } from "react";
import { View } from "react-native";
import { useNow } from "../../../shared/device/useNow";
import { formatDate, formatTimeRange } from "../../../shared/i18n/format";
import { useTranslate } from "../../../shared/i18n/translation";
import Slot from "../../../shared/registry/Slot";
import { useIsWideLayout } from "../../../shared/theme/theme";
import Badge from "../../../shared/ui/Badge";
import Card from "../../../shared/ui/Card";
import ListRow from "../../../shared/ui/ListRow";
import { useOpenShiftDetail } from "../api/useOpenShiftDetail";

interface OpenShiftCardProps {
  shift: ShiftSummary;
}

export default function OpenShiftCard({ shift }: OpenShiftCardProps): ReactNode {
  const t = useTranslate();
  const now = useNow();
  const isWide = useIsWideLayout();
  const { id, jobName, start, end, timezone } = shift;
  return (
    <Card>
      <View className={isWide ? "flex-row items-center gap-4" : "gap-3"}>
        <View className={isWide ? "flex-1" : ""}>
          <ListRow
            isPlain
            icon="event-busy"
            tone="warning"
            title={jobName}
            subtitle={`${formatDate(getLocalDate(start, timezone))}\n${formatTimeRange(start, end, timezone)}`}
            onPress={useOpenShiftDetail(id)}
          >
            {start <= now && <Badge tone="danger" label={t("schedule.openShifts.started")} />}
          </ListRow>
        </View>
        <Slot name="shiftActions" shift={shift} />
      </View>
    </Card>
  );
}
