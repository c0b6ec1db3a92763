import { customerRoutes } from "@crewpost/core/customers/routes";
import type { ReactNode } from "react";
import { useCompleteList } from "../../../shared/api/useApiQuery";
import { useTranslate } from "../../../shared/i18n/translation";
import ListScreen from "../../../shared/layout/ListScreen";
import { useAppNavigation } from "../../../shared/registry/navigation";
import Button from "../../../shared/ui/Button";
import EmptyState from "../../../shared/ui/EmptyState";
import ListRow from "../../../shared/ui/ListRow";

export default function CustomerListScreen(): ReactNode {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const query = useCompleteList(customerRoutes.listCustomerAccounts, { query: {} });
  return (
    <ListScreen
      title={t("customers.title")}
      subtitle={t("customers.subtitle")}
      query={query}
      items={query.data?.items}
      renderItem={({ id, name, jobCount }) => (
        <ListRow
          icon="storefront"
          title={name}
          subtitle={t("customers.jobCount", { count: jobCount })}
          onPress={() => navigation.navigate("CustomerEditor", { customerAccountId: id })}
        />
      )}
      emptyState={
        <EmptyState icon="storefront" title={t("customers.empty")} message={t("customers.emptyHint")} />
      }
      footer={
        <Button icon="add" label={t("customers.add")} onPress={() => navigation.navigate("CustomerEditor")} />
      }
    />
  );
}
