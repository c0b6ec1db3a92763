import { complianceRoutes } from "@crewpost/core/compliance/routes";
import { type ReactNode, useState } from "react";
import { usePagedList } from "../../../shared/api/useApiQuery";
import { useTranslate } from "../../../shared/i18n/translation";
import ListScreen from "../../../shared/layout/ListScreen";
import EmptyState from "../../../shared/ui/EmptyState";
import SearchField from "../../../shared/ui/SearchField";
import EmployeeComplianceCard from "../components/EmployeeComplianceCard";

export default function ComplianceScreen(): ReactNode {
  const t = useTranslate();
  const [search, setSearch] = useState("");
  const query = usePagedList(
    complianceRoutes.listCompliance,
    { query: { search } },
    { keepsPreviousData: true }
  );
  return (
    <ListScreen
      isWide
      title={t("compliance.title")}
      subtitle={t("compliance.subtitle")}
      query={query}
      items={query.data?.items}
      renderItem={(employee) => <EmployeeComplianceCard employee={employee} />}
      emptyState={
        <EmptyState icon="person-search" title={t("common.noMatches")} message={t("common.noMatchesHint")} />
      }
    >
      <SearchField onSearch={setSearch} placeholder={t("compliance.searchPlaceholder")} />
    </ListScreen>
  );
}
