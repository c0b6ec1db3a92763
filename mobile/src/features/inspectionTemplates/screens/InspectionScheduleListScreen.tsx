import { filterBySearch } from "@crewpost/core/values/text";
import { type ReactNode, useState } from "react";
import { useTranslate } from "../../../shared/i18n/translation";
import ListScreen from "../../../shared/layout/ListScreen";
import { useAppNavigation } from "../../../shared/registry/navigation";
import Button from "../../../shared/ui/Button";
import EmptyState from "../../../shared/ui/EmptyState";
import SearchField from "../../../shared/ui/SearchField";
import { useInspectionSchedules } from "../api/useInspectionSchedules";
import InspectionScheduleRow from "../components/InspectionScheduleRow";

export default function InspectionScheduleListScreen(): ReactNode {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const [searchText, setSearchText] = useState("");
  const query = useInspectionSchedules();
  const schedules = filterBySearch(query.data?.items ?? [], searchText, ({ jobName }) => jobName);
  return (
    <ListScreen
      title={t("inspectionTemplates.schedule.title")}
      query={query}
      items={schedules.map((schedule) => ({ id: schedule.jobId, schedule }))}
      renderItem={({ id: jobId, schedule }) => (
        <InspectionScheduleRow
          schedule={schedule}
          onPress={() => navigation.navigate("InspectionScheduleEditor", { jobId })}
        />
      )}
      emptyState={
        <EmptyState
          icon="event-repeat"
          title={t(searchText ? "common.noMatches" : "inspectionTemplates.schedule.empty")}
          message={t(searchText ? "common.noMatchesHint" : "inspectionTemplates.schedule.emptyHint")}
        />
      }
      footer={
        <Button
          icon="add"
          label={t("inspectionTemplates.schedule.add")}
          onPress={() => navigation.navigate("InspectionScheduleEditor")}
        />
      }
    >
      <SearchField onSearch={setSearchText} />
    </ListScreen>
  );
}
