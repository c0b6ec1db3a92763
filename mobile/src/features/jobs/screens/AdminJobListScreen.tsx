import { jobRoutes } from "@crewpost/core/jobs/routes";
import { searchJobs } from "@crewpost/core/jobs/searchJobs";
import { type ReactNode, useState } from "react";
import { useCompleteList } from "../../../shared/api/useApiQuery";
import { useTranslate } from "../../../shared/i18n/translation";
import ListScreen from "../../../shared/layout/ListScreen";
import { useAppNavigation } from "../../../shared/registry/navigation";
import Button from "../../../shared/ui/Button";
import EmptyState from "../../../shared/ui/EmptyState";
import PillGroup from "../../../shared/ui/PillGroup";
import SearchField from "../../../shared/ui/SearchField";
import { useJobSummaries } from "../api/useJobSummaries";
import JobRow from "../components/JobRow";

const filters = ["active", "archived"] as const;

const emptyStates = {
  active: { icon: "apartment", titleKey: "jobs.admin.empty" },
  archived: { icon: "archive", titleKey: "jobs.admin.noArchived" },
  search: { icon: "search-off", titleKey: "common.noMatches" }
} as const;

export default function AdminJobListScreen(): ReactNode {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const [searchText, setSearchText] = useState("");
  const [filter, setFilter] = useState<(typeof filters)[number]>("active");
  const activeQuery = useJobSummaries();
  const archivedQuery = useCompleteList(
    jobRoutes.listJobs,
    filter === "archived" ? { query: { archived: true } } : null
  );
  const query = filter === "archived" ? archivedQuery : activeQuery;
  const { icon, titleKey } = emptyStates[searchText ? "search" : filter];
  return (
    <ListScreen
      isWide
      title={t("common.tabs.Jobs")}
      subtitle={t("jobs.admin.subtitle")}
      query={query}
      items={searchJobs(query.data?.items ?? [], searchText)}
      renderItem={(job) => (
        <JobRow job={job} onPress={() => navigation.navigate("JobEditor", { jobId: job.id })} />
      )}
      emptyState={<EmptyState icon={icon} title={t(titleKey)} message={t(`${titleKey}Hint`)} />}
      footer={
        <Button icon="add" label={t("jobs.editor.add")} onPress={() => navigation.navigate("JobEditor")} />
      }
    >
      <SearchField placeholder={t("jobs.list.search")} onSearch={setSearchText} />
      <PillGroup
        label={t("jobs.admin.filter")}
        options={filters.map((value) => ({ value, label: t(`jobs.admin.filters.${value}`) }))}
        value={filter}
        onChange={setFilter}
      />
    </ListScreen>
  );
}
