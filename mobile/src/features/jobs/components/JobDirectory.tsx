import { sortByDistance } from "@crewpost/core/clock/clockState";
import { jobRoutes } from "@crewpost/core/jobs/routes";
import { searchJobs } from "@crewpost/core/jobs/searchJobs";
import { calculateDistanceMeters, getCoordinates } from "@crewpost/core/location/geofence";
import { type ReactNode, useState } from "react";
import { useLocationPreview } from "../../../shared/device/useLocation";
import { useTranslate } from "../../../shared/i18n/translation";
import ListScreen from "../../../shared/layout/ListScreen";
import { useAppNavigation } from "../../../shared/registry/navigation";
import Slot from "../../../shared/registry/Slot";
import { useHasAccess } from "../../../shared/session/useMembership";
import Button from "../../../shared/ui/Button";
import EmptyState from "../../../shared/ui/EmptyState";
import Notice from "../../../shared/ui/Notice";
import PillGroup from "../../../shared/ui/PillGroup";
import SearchField from "../../../shared/ui/SearchField";
import { useJobSummaries } from "../api/useJobSummaries";
import JobRow from "./JobRow";

const sortOrders = ["name", "nearest"] as const;
type SortOrder = (typeof sortOrders)[number];

/** Other features' sections follow a list of up to this many jobs. Below a longer list nobody would find them. */
const maxShortListLength = 8;

export default function JobDirectory(): ReactNode {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const canCreateJob = useHasAccess(jobRoutes.createJob.access);
  const query = useJobSummaries();
  const [searchText, setSearchText] = useState("");
  const [sortOrder, setSortOrder] = useState<SortOrder>("name");
  const isNearestFirst = sortOrder === "nearest";
  const { reading, requestPermission } = useLocationPreview(isNearestFirst);
  const position = isNearestFirst ? getCoordinates(reading) : null;
  const jobs = query.data?.items ?? [];
  const matches = searchJobs(jobs, searchText);
  const isShortList = jobs.length <= maxShortListLength;
  const sections = searchText === "" && (!!query.data || !!query.error) && <Slot name="jobs" />;

  function changeSortOrder(order: SortOrder): void {
    setSortOrder(order);
    if (order === "nearest" && !getCoordinates(reading)) void requestPermission();
  }

  const noJobsState = canCreateJob ? (
    <EmptyState icon="apartment" title={t("jobs.admin.empty")} message={t("jobs.admin.emptyHint")}>
      <Button icon="add" label={t("jobs.editor.add")} onPress={() => navigation.navigate("JobEditor")} />
    </EmptyState>
  ) : (
    <EmptyState icon="apartment" title={t("jobs.admin.empty")} message={t("clock.noJobsHint")} />
  );

  return (
    <ListScreen
      title={t("common.tabs.Jobs")}
      subtitle={query.data && t("jobs.list.count", { count: matches.length })}
      query={query}
      items={position ? sortByDistance(matches, position) : matches}
      renderItem={(job) => (
        <JobRow
          job={job}
          distanceMeters={position && calculateDistanceMeters(position, job)}
          onPress={() => navigation.navigate("JobDetail", { jobId: job.id })}
        />
      )}
      listFooter={isShortList && sections}
      emptyState={
        jobs.length === 0 ? (
          noJobsState
        ) : (
          <EmptyState icon="search-off" title={t("common.noMatches")} message={t("common.noMatchesHint")} />
        )
      }
    >
      {jobs.length > 0 && <SearchField placeholder={t("jobs.list.search")} onSearch={setSearchText} />}
      {!isShortList && sections}
      {jobs.length > 1 && (
        <PillGroup
          label={t("jobs.list.sort")}
          options={sortOrders.map((value) => ({ value, label: t(`jobs.list.sortOrders.${value}`) }))}
          value={sortOrder}
          onChange={changeSortOrder}
        />
      )}
      {isNearestFirst && !position && (
        <Notice
          tone={reading?.locationError ? "warning" : "accent"}
          icon={reading?.locationError ? "location-off" : "my-location"}
          text={t(
            reading?.locationError
              ? `clock.locationReasons.${reading.locationError}`
              : "clock.presence.checking"
          )}
        />
      )}
    </ListScreen>
  );
}
