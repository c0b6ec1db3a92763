import type { ReactNode } from "react";
import { useTranslate } from "../../../shared/i18n/translation";
import { useAppNavigation } from "../../../shared/registry/navigation";
import ListRow from "../../../shared/ui/ListRow";
import type { TimeClock } from "../api/useTimeClock";
import { describeScheduledTime, describeWorkedTime } from "../i18n/describeWorkPeriod";

interface CurrentShiftLinkProps {
  timeClock: TimeClock;
}

export default function CurrentShiftLink({ timeClock }: CurrentShiftLinkProps): ReactNode {
  const t = useTranslate();
  const navigation = useAppNavigation();
  if (timeClock.state.kind === "clocked_out" || timeClock.isClockOutOverdue) return null;
  const lines = [describeScheduledTime(timeClock, t), describeWorkedTime(timeClock, t)];
  return (
    <ListRow
      icon="schedule"
      title={t("clock.shift.title")}
      subtitle={lines.filter(Boolean).join("\n")}
      onPress={() => navigation.navigate("CurrentShift")}
    />
  );
}
