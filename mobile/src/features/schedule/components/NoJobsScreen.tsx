import type { ReactNode } from "react";
import type { ApiQuery } from "../../../shared/api/useApiQuery";
import { useTranslate } from "../../../shared/i18n/translation";
import QueryView from "../../../shared/layout/QueryView";
import Screen from "../../../shared/layout/Screen";
import EmptyState from "../../../shared/ui/EmptyState";

interface NoJobsScreenProps {
  /** The member's jobs. */
  query: ApiQuery<unknown>;
}

/** Stands in for a screen that needs a job, while the jobs load or when there is none. */
export default function NoJobsScreen({ query }: NoJobsScreenProps): ReactNode {
  const t = useTranslate();
  return (
    <Screen title={t("schedule.title")}>
      <QueryView query={query}>
        {() => (
          <EmptyState icon="apartment" title={t("schedule.noJobs")} message={t("schedule.noJobsHint")} />
        )}
      </QueryView>
    </Screen>
  );
}
