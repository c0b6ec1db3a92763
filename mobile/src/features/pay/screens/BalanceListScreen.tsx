import { payRoutes } from "@crewpost/core/pay/routes";
import { type ReactNode, useState } from "react";
import { usePagedList } from "../../../shared/api/useApiQuery";
import { formatDate, joinDetails } from "../../../shared/i18n/format";
import { useTranslate } from "../../../shared/i18n/translation";
import ListScreen from "../../../shared/layout/ListScreen";
import { useAppNavigation } from "../../../shared/registry/navigation";
import Badge from "../../../shared/ui/Badge";
import Button from "../../../shared/ui/Button";
import EmptyState from "../../../shared/ui/EmptyState";
import ListRow from "../../../shared/ui/ListRow";
import SearchField from "../../../shared/ui/SearchField";

export default function BalanceListScreen(): ReactNode {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const [search, setSearch] = useState("");
  const query = usePagedList(payRoutes.listBalances, { query: { search } }, { keepsPreviousData: true });
  return (
    <ListScreen
      isWide
      title={t("pay.balances.title")}
      subtitle={t("pay.balances.subtitle")}
      query={query}
      items={query.data?.items}
      renderItem={({ id, name, employeeNumber, active, balance }) => (
        <ListRow
          icon="person"
          title={name}
          subtitle={joinDetails(
            employeeNumber && `#${employeeNumber}`,
            balance && formatDate(balance.asOf, "year"),
            !active && t("memberships.status.deactivated")
          )}
          onPress={() => navigation.navigate("BalanceEditor", { employeeId: id })}
        >
          {balance ? (
            <>
              <Badge tone="accent" label={t("pay.balances.ptoSummary", balance)} />
              <Badge tone="accent" label={t("pay.balances.sickSummary", balance)} />
            </>
          ) : (
            <Badge label={t("pay.balances.none")} />
          )}
        </ListRow>
      )}
      emptyState={
        <EmptyState icon="search-off" title={t("common.noMatches")} message={t("common.noMatchesHint")} />
      }
      footer={
        <Button
          icon="upload-file"
          label={t("pay.balances.import")}
          onPress={() => navigation.navigate("Import", { kind: "balances" })}
        />
      }
    >
      <SearchField onSearch={setSearch} placeholder={t("pay.searchPlaceholder")} />
    </ListScreen>
  );
}
