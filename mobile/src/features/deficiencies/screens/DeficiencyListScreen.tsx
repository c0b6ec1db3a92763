import { deficiencyRoutes } from "@crewpost/core/deficiencies/routes";
import { type DeficiencyFilter, deficiencyFilters } from "@crewpost/core/deficiencies/schemas";
import { type ReactNode, useState } from "react";
import { usePagedList } from "../../../shared/api/useApiQuery";
import { useTranslate } from "../../../shared/i18n/translation";
import { useScreenParams } from "../../../shared/registry/navigation";
import FilterBar from "../../../shared/ui/FilterBar";
import { useJobOptions } from "../../jobs/api/useJobOptions";
import DeficiencyListLayout from "../components/DeficiencyListLayout";

export default function DeficiencyListScreen(): ReactNode {
  const t = useTranslate();
  const { jobId } = useScreenParams<"DeficiencyList">();
  const job = useJobOptions().options.find(({ id }) => id === jobId);
  const [filter, setFilter] = useState<DeficiencyFilter>("unresolved");
  const query = usePagedList(deficiencyRoutes.listDeficiencies, { query: { jobId, filter } });
  return (
    <DeficiencyListLayout
      title={t("deficiencies.title")}
      jobName={job?.name}
      emptyTitle={t(`deficiencies.filters.${filter}.empty`)}
      query={query}
    >
      <FilterBar
        label={t("deficiencies.title")}
        options={deficiencyFilters.map((value) => ({
          value,
          label: t(`deficiencies.filters.${value}.label`)
        }))}
        value={filter}
        onChange={setFilter}
      />
    </DeficiencyListLayout>
  );
}
