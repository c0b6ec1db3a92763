import { scheduleRoutes } from "@crewpost/core/schedule/routes";
import type { ReactNode } from "react";
import { useCompleteList } from "../../../shared/api/useApiQuery";
import { useNow } from "../../../shared/device/useNow";
import { useTranslate } from "../../../shared/i18n/translation";
import QueryView from "../../../shared/layout/QueryView";
import { useAppNavigation } from "../../../shared/registry/navigation";
import { useToday } from "../../../shared/session/useCurrentWeekStart";
import { useHasAccess } from "../../../shared/session/useMembership";
import Button from "../../../shared/ui/Button";
import Card from "../../../shared/ui/Card";
import Text from "../../../shared/ui/Text";
import JobShiftRow from "./JobShiftRow";

const maxShiftCount = 3;

interface JobScheduleCardProps {
  jobId: string;
}

/** A job's next shifts, with a link to its week. Renders nothing for a member who may not read them. */
export default function JobScheduleCard({ jobId }: JobScheduleCardProps): ReactNode {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const now = useNow();
  const today = useToday();
  const canRead = useHasAccess(scheduleRoutes.listShifts.access);
  const query = useCompleteList(
    scheduleRoutes.listShifts,
    canRead ? { query: { jobId, weekStart: today } } : null
  );
  if (!canRead) return null;
  const nextShifts = query.data?.items.filter(({ start }) => start > now).slice(0, maxShiftCount) ?? [];
  return (
    <Card title={t("schedule.nextShifts")}>
      <QueryView query={query}>
        {() =>
          nextShifts.length > 0 ? (
            nextShifts.map((shift) => <JobShiftRow key={shift.id} shift={shift} showsDate />)
          ) : (
            <Text color="muted">{t("schedule.noNextShifts")}</Text>
          )
        }
      </QueryView>
      <Button
        variant="soft"
        size="small"
        icon="calendar-month"
        label={t("schedule.seeWeek")}
        onPress={() => navigation.navigate("JobSchedule", { jobId })}
      />
    </Card>
  );
}
