import { membershipRoutes } from "@crewpost/core/memberships/routes";
import { type ReactNode, useState } from "react";
import { usePagedList } from "../../../shared/api/useApiQuery";
import { useTranslate } from "../../../shared/i18n/translation";
import ListScreen from "../../../shared/layout/ListScreen";
import { useAppNavigation } from "../../../shared/registry/navigation";
import Button from "../../../shared/ui/Button";
import EmptyState from "../../../shared/ui/EmptyState";
import PillGroup from "../../../shared/ui/PillGroup";
import SearchField from "../../../shared/ui/SearchField";
import PersonRow from "../components/PersonRow";

const filters = {
  active: { active: true },
  customer: { active: true, role: "customer" },
  inactive: { active: false }
} as const;
type FilterName = keyof typeof filters;

export default function PersonListScreen(): ReactNode {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const [search, setSearch] = useState("");
  const [filterName, setFilterName] = useState<FilterName>("active");
  const query = usePagedList(
    membershipRoutes.listMemberships,
    { query: { ...filters[filterName], search } },
    { keepsPreviousData: true }
  );
  const filterOptions = (Object.keys(filters) as FilterName[]).map((value) => ({
    value,
    label: t(`memberships.filters.${value}`)
  }));
  return (
    <ListScreen
      isWide
      title={t("memberships.title")}
      subtitle={t("memberships.subtitle")}
      query={query}
      items={query.data?.items}
      renderItem={(person) => <PersonRow person={person} />}
      emptyState={
        <EmptyState
          icon="person-search"
          title={t("memberships.empty")}
          message={t("memberships.emptyHint")}
        />
      }
      footer={
        <Button
          icon="person-add"
          label={t("memberships.add")}
          onPress={() => navigation.navigate("PersonEditor")}
        />
      }
    >
      <SearchField onSearch={setSearch} placeholder={t("memberships.searchPlaceholder")} />
      <PillGroup
        label={t("memberships.filter")}
        options={filterOptions}
        value={filterName}
        onChange={setFilterName}
      />
    </ListScreen>
  );
}
