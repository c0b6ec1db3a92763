import { deficiencyRoutes } from "@crewpost/core/deficiencies/routes";
import { getLocalDate } from "@crewpost/core/time/zones";
import type { ReactNode } from "react";
import { usePagedList } from "../../../shared/api/useApiQuery";
import { useNow } from "../../../shared/device/useNow";
import { joinDetails } from "../../../shared/i18n/format";
import { useTranslate } from "../../../shared/i18n/translation";
import { useAppNavigation } from "../../../shared/registry/navigation";
import ListRow from "../../../shared/ui/ListRow";

interface DeficiencyCountRowProps {
  /** Limits the count to one job. */
  jobId?: string;
}

/** Counts the first page of the list that it opens, which also caches that list for offline use. */
export default function DeficiencyCountRow({ jobId }: DeficiencyCountRowProps): ReactNode {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const now = useNow(60_000);
  const page = usePagedList(deficiencyRoutes.listDeficiencies, {
    query: { jobId, filter: "unresolved" }
  }).data;
  const openCount = page?.items.length ?? 0;
  const overdueCount =
    page?.items.filter(({ dueDate, timezone }) => dueDate < getLocalDate(now, timezone)).length ?? 0;
  // The list is in due date order, so the overdue count is incomplete only if it fills the page.
  const formatCount = (count: number): string =>
    page?.nextCursor && count === openCount ? `${count}+` : String(count);
  return (
    <ListRow
      isPlain
      icon="flag"
      tone={overdueCount > 0 ? "danger" : "accent"}
      title={t("deficiencies.title")}
      subtitle={
        page &&
        joinDetails(
          openCount === 0
            ? t("deficiencies.filters.unresolved.empty")
            : t("quality.openCount", { number: formatCount(openCount) }),
          overdueCount > 0 && t("quality.overdueCount", { number: formatCount(overdueCount) })
        )
      }
      onPress={() => navigation.navigate("DeficiencyList", jobId ? { jobId } : undefined)}
    />
  );
}
