import { isUnattended } from "@crewpost/core/attendance/liveAttendance";
import type { AttendanceRecord, AttendanceStatus, JobAttendance } from "@crewpost/core/attendance/schemas";
import type { ReactNode } from "react";
import { View } from "react-native";
import { formatPhone } from "../../../shared/i18n/format";
import { useTranslate } from "../../../shared/i18n/translation";
import Slot from "../../../shared/registry/Slot";
import { type Tone, useIsWideLayout } from "../../../shared/theme/theme";
import Badge from "../../../shared/ui/Badge";
import type { IconName } from "../../../shared/ui/Icon";
import ListRow from "../../../shared/ui/ListRow";
import Text from "../../../shared/ui/Text";
import WrapRow from "../../../shared/ui/WrapRow";
import { useOpenShiftDetail } from "../../schedule/api/useOpenShiftDetail";
import { describeRecordTimes } from "../i18n/describeAttendance";
import CallButton from "./CallButton";

const statusStyles: Record<AttendanceStatus, { tone: Tone; icon: IconName }> = {
  absent: { tone: "danger", icon: "error-outline" },
  uncovered: { tone: "danger", icon: "error-outline" },
  late: { tone: "warning", icon: "schedule" },
  missing_out: { tone: "warning", icon: "warning-amber" },
  open: { tone: "warning", icon: "event-busy" },
  clocked_in: { tone: "success", icon: "check-circle" },
  on_break: { tone: "accent", icon: "free-breakfast" },
  scheduled: { tone: "neutral", icon: "event" },
  clocked_out: { tone: "neutral", icon: "logout" }
};

interface AttendanceRowProps {
  job: JobAttendance;
  record: AttendanceRecord;
  now: string;
  /** For a list that mixes jobs. */
  showsJob?: boolean;
}

export default function AttendanceRow({ job, record, now, showsJob }: AttendanceRowProps): ReactNode {
  const t = useTranslate();
  const { status, reliefName } = record;
  const { phone, shift, arrivedLate } = record.staffDetails ?? {};
  const name = record.name ?? t("schedule.openShift");
  const isWide = useIsWideLayout();
  const timesText = describeRecordTimes(record, job.timezone, now, t).join(isWide ? " · " : "\n");
  const badges = (
    <>
      <Badge {...statusStyles[status]} label={t(`attendance.statuses.${status}`)} />
      {arrivedLate && <Badge tone="warning" label={t("attendance.arrivedLate")} />}
      {reliefName !== null && <Badge tone="accent" label={t("schedule.coveredBy", { name: reliefName })} />}
    </>
  );
  // A desktop cannot dial, so it shows the number.
  const wideColumns = (
    <View className="flex-[1.4] flex-row items-center gap-3">
      <View className="flex-1">
        <WrapRow>{badges}</WrapRow>
      </View>
      {!!phone && <Text variant="caption">{formatPhone(phone)}</Text>}
    </View>
  );
  return (
    <View className="gap-2.5 border-t border-hairline pt-3">
      <View className="flex-row items-center gap-2">
        <View className="flex-1">
          <ListRow
            isPlain
            title={name}
            subtitle={showsJob ? `${job.name}\n${timesText}` : timesText}
            accessory={isWide ? wideColumns : <View />}
            onPress={useOpenShiftDetail(shift?.id)}
          >
            {!isWide && badges}
          </ListRow>
        </View>
        <View className={isWide ? "w-[44px]" : ""}>
          <CallButton name={name} phone={phone} />
        </View>
      </View>
      {shift && (status === "open" || isUnattended(record, now)) && (
        <View className={isWide ? "self-start" : ""}>
          <Slot name="shiftActions" shift={shift} />
        </View>
      )}
    </View>
  );
}
