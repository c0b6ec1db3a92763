import { customerRoutes } from "@crewpost/core/customers/routes";
import { filterBySearch } from "@crewpost/core/values/text";
import { type ReactNode, useState } from "react";
import { useCompleteList } from "../../../shared/api/useApiQuery";
import { useTranslate } from "../../../shared/i18n/translation";
import ListScreen from "../../../shared/layout/ListScreen";
import { useAppNavigation } from "../../../shared/registry/navigation";
import Button from "../../../shared/ui/Button";
import EmptyState from "../../../shared/ui/EmptyState";
import ListRow from "../../../shared/ui/ListRow";
import SearchField from "../../../shared/ui/SearchField";

export default function CustomerListScreen(): ReactNode {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const [searchText, setSearchText] = useState("");
  const query = useCompleteList(customerRoutes.listCustomerAccounts, { query: {} });
  return (
    <ListScreen
      isWide
      title={t("customers.title")}
      subtitle={t("customers.subtitle")}
      query={query}
      items={filterBySearch(query.data?.items ?? [], searchText, ({ name }) => name)}
      renderItem={({ id, name, jobCount }) => (
        <ListRow
          icon="storefront"
          title={name}
          subtitle={t("customers.jobCount", { count: jobCount })}
          onPress={() => navigation.navigate("CustomerEditor", { customerAccountId: id })}
        />
      )}
      emptyState={
        <EmptyState
          icon="storefront"
          title={t(searchText ? "common.noMatches" : "customers.empty")}
          message={t(searchText ? "common.noMatchesHint" : "customers.emptyHint")}
        />
      }
      footer={
        <Button icon="add" label={t("customers.add")} onPress={() => navigation.navigate("CustomerEditor")} />
      }
    >
      <SearchField onSearch={setSearchText} />
    </ListScreen>
  );
}
