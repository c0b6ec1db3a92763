import { hoursRoutes } from "@crewpost/core/hours/routes";
import { type ReactNode, useState } from "react";
import { View } from "react-native";
import { useApiQuery, usePagedList } from "../../../shared/api/useApiQuery";
import { useTranslate } from "../../../shared/i18n/translation";
import ListScreen from "../../../shared/layout/ListScreen";
import { useAppNavigation } from "../../../shared/registry/navigation";
import { useSelectedWeek } from "../../../shared/session/useSelectedWeek";
import { useIsWideLayout } from "../../../shared/theme/theme";
import EmptyState from "../../../shared/ui/EmptyState";
import IconButton from "../../../shared/ui/IconButton";
import SearchField from "../../../shared/ui/SearchField";
import WeekPicker from "../../../shared/ui/WeekPicker";
import EmployeeWeekCard from "../components/EmployeeWeekCard";
import PreviousWeekReminder from "../components/PreviousWeekReminder";
import TimekeepingFilters, { type TimekeepingFilterValues } from "../components/TimekeepingFilters";
import WeekApprovalFooter from "../components/WeekApprovalFooter";

const employeesPerPage = 25;

export default function TimekeepingScreen(): ReactNode {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const isWide = useIsWideLayout();
  const [weekStart, selectWeek] = useSelectedWeek();
  const [search, setSearch] = useState("");
  const [filters, setFilters] = useState<TimekeepingFilterValues>({ view: "exception" });
  const { view, date, jobId, exception } = filters;
  const status = view === "all" ? undefined : view;
  const query = usePagedList(hoursRoutes.listTimesheets, {
    query: { weekStart, date, jobId, exception, status, search, limit: employeesPerPage }
  });
  const summary = useApiQuery(hoursRoutes.getTimekeepingSummary, { query: { weekStart, jobId } }).data;
  const columnClass = isWide ? "flex-1" : "";

  function changeWeek(selectedWeekStart: string): void {
    setFilters({ ...filters, date: undefined });
    selectWeek(selectedWeekStart);
  }

  function reviewWeek(selectedWeekStart: string): void {
    setFilters({ view: "exception" });
    selectWeek(selectedWeekStart);
  }

  return (
    <ListScreen
      isWide
      title={t("hours.timekeeping.title")}
      subtitle={t("hours.timekeeping.subtitle")}
      actions={
        <IconButton
          icon="add"
          label={t("hours.form.addTitle")}
          onPress={() => navigation.navigate("TimeEntryEditor")}
        />
      }
      query={query}
      items={query.data?.items.map((timesheet) => ({ ...timesheet, id: timesheet.employeeId }))}
      renderItem={(timesheet) => <EmployeeWeekCard timesheet={timesheet} />}
      emptyState={
        date || jobId || exception || search ? (
          <EmptyState
            icon="search-off"
            title={t("common.noMatches")}
            message={t("hours.timekeeping.noMatchesHint")}
          />
        ) : (
          <EmptyState
            icon={view === "all" ? "timelapse" : "task-alt"}
            title={t(`hours.timekeeping.empty.${view}`)}
            message={t(`hours.timekeeping.emptyHints.${view}`)}
          >
            <PreviousWeekReminder weekStart={weekStart} onSelectWeek={reviewWeek} />
          </EmptyState>
        )
      }
      footer={summary && <WeekApprovalFooter weekStart={weekStart} jobId={jobId} summary={summary} />}
    >
      <View className={isWide ? "flex-row items-center gap-3" : "gap-3"}>
        <View className={columnClass}>
          <WeekPicker weekStart={weekStart} onChange={changeWeek} />
        </View>
        <View className={columnClass}>
          <SearchField onSearch={setSearch} placeholder={t("hours.timekeeping.searchPlaceholder")} />
        </View>
      </View>
      <TimekeepingFilters weekStart={weekStart} summary={summary} values={filters} onChange={setFilters} />
    </ListScreen>
  );
}
