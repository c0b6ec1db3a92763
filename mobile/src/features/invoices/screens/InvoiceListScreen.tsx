import { invoiceRoutes } from "@crewpost/core/invoices/routes";
import { invoiceStatuses } from "@crewpost/core/invoices/schemas";
import { type ReactNode, useState } from "react";
import { usePagedList } from "../../../shared/api/useApiQuery";
import { useTranslate } from "../../../shared/i18n/translation";
import ListScreen from "../../../shared/layout/ListScreen";
import { useAppNavigation, useScreenParams } from "../../../shared/registry/navigation";
import { useHasAccess, useMembership } from "../../../shared/session/useMembership";
import Button from "../../../shared/ui/Button";
import EmptyState from "../../../shared/ui/EmptyState";
import FilterBar from "../../../shared/ui/FilterBar";
import SearchField from "../../../shared/ui/SearchField";
import AmountsDueCard from "../components/AmountsDueCard";
import InvoiceRow from "../components/InvoiceRow";

const filters = ["all", ...invoiceStatuses] as const;

/** A customer's Billing tab, and the list that staff open for all their jobs or for one. */
export default function InvoiceListScreen(): ReactNode {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const { role, organisation } = useMembership();
  const { jobId } = useScreenParams<"InvoiceList">();
  const canUpload = useHasAccess(invoiceRoutes.createInvoice.access);
  const [filter, setFilter] = useState<(typeof filters)[number]>("all");
  const [search, setSearch] = useState("");
  const status = filter === "all" ? undefined : filter;
  const query = usePagedList(
    invoiceRoutes.listInvoices,
    { query: { jobId, status, search } },
    { keepsPreviousData: true }
  );
  return (
    <ListScreen
      title={t(role === "customer" ? "common.tabs.Billing" : "invoices.title")}
      subtitle={(jobId && query.data?.items[0]?.jobName) ?? organisation.name}
      query={query}
      items={query.data?.items}
      renderItem={(invoice) => <InvoiceRow invoice={invoice} />}
      emptyState={
        status || search ? (
          <EmptyState icon="search-off" title={t("common.noMatches")} message={t("invoices.noMatchesHint")} />
        ) : (
          <EmptyState
            icon="receipt-long"
            title={t("invoices.empty")}
            message={t(canUpload ? "invoices.emptyAdminHint" : "invoices.emptyHint")}
          />
        )
      }
      footer={
        canUpload && (
          <Button
            icon="upload-file"
            label={t("invoices.upload")}
            onPress={() => navigation.navigate("InvoiceUpload", jobId ? { jobId } : undefined)}
          />
        )
      }
    >
      <AmountsDueCard />
      <SearchField onSearch={setSearch} placeholder={t("invoices.searchPlaceholder")} />
      <FilterBar
        label={t("invoices.status")}
        options={filters.map((value) => ({ value, label: t(`invoices.statuses.${value}`) }))}
        value={filter}
        onChange={setFilter}
      />
    </ListScreen>
  );
}
