import { membershipRoutes } from "@crewpost/core/memberships/routes";
import { scheduleRoutes } from "@crewpost/core/schedule/routes";
import type { ReactNode } from "react";
import { View } from "react-native";
import { useCompleteList } from "../../../shared/api/useApiQuery";
import SelectField from "../../../shared/forms/SelectField";
import { useTranslate } from "../../../shared/i18n/translation";
import QueryView from "../../../shared/layout/QueryView";
import Screen from "../../../shared/layout/Screen";
import { useAppNavigation, useScreenParams } from "../../../shared/registry/navigation";
import { useCurrentWeekStart } from "../../../shared/session/useCurrentWeekStart";
import { useHasAccess, useMembership } from "../../../shared/session/useMembership";
import { useSelectedWeek } from "../../../shared/session/useSelectedWeek";
import { useIsWideLayout } from "../../../shared/theme/theme";
import Button from "../../../shared/ui/Button";
import EmptyState from "../../../shared/ui/EmptyState";
import WeekPicker from "../../../shared/ui/WeekPicker";
import { useJobOptions } from "../../jobs/api/useJobOptions";
import HorizonNotice from "../components/HorizonNotice";
import JobWeekAgenda from "../components/JobWeekAgenda";
import NoJobsScreen from "../components/NoJobsScreen";
import WeekGrid from "../components/WeekGrid";
import { describeWeek } from "../i18n/describeShift";

export default function JobScheduleScreen(): ReactNode {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const isWide = useIsWideLayout();
  const { role } = useMembership();
  const canEdit = useHasAccess(scheduleRoutes.createShift.access);
  const jobs = useJobOptions();
  const jobId = useScreenParams<"JobSchedule">().jobId ?? jobs.options[0]?.id;
  const [weekStart, setWeekStart] = useSelectedWeek();
  const isCurrentWeek = weekStart === useCurrentWeekStart();
  const query = useCompleteList(scheduleRoutes.listShifts, jobId ? { query: { jobId, weekStart } } : null);
  const staffInput = jobId && canEdit && isWide ? { query: { jobId } } : null;
  const staff = useCompleteList(membershipRoutes.listStaffOptions, staffInput).data?.items ?? [];
  if (!jobId) return <NoJobsScreen query={jobs.query} />;

  const addShift = (cell: { date?: string; employeeId?: string }): void =>
    navigation.navigate("ShiftEditor", { jobId, ...cell });
  return (
    <Screen
      isWide={isWide}
      title={t("schedule.title")}
      subtitle={query.data && describeWeek(query.data.items, t)}
      footer={
        canEdit && (
          <Button
            icon="add"
            label={t("schedule.addShift")}
            onPress={() => addShift(isCurrentWeek ? {} : { date: weekStart })}
          />
        )
      }
    >
      <View className={`gap-3.5 ${isWide ? "flex-row items-end" : ""}`}>
        <View className={isWide ? "flex-1" : ""}>
          <SelectField
            label={t("site.jobLabel", { context: role })}
            options={jobs.options}
            value={jobId}
            onChange={(value) => navigation.setParams({ jobId: value })}
          />
        </View>
        <View className={isWide ? "flex-1" : ""}>
          <WeekPicker weekStart={weekStart} onChange={setWeekStart} />
        </View>
      </View>
      <HorizonNotice weekStart={weekStart} />
      <QueryView query={query}>
        {({ items }) => {
          if (items.length === 0 && staff.length === 0)
            return (
              <EmptyState
                icon="calendar-month"
                title={t("schedule.emptyWeek")}
                message={t(canEdit ? "schedule.emptyWeekHint" : "schedule.otherWeekHint")}
              />
            );
          return isWide ? (
            <WeekGrid
              weekStart={weekStart}
              shifts={items}
              staff={staff}
              onAdd={canEdit ? addShift : undefined}
            />
          ) : (
            <JobWeekAgenda weekStart={weekStart} shifts={items} />
          );
        }}
      </QueryView>
    </Screen>
  );
}
