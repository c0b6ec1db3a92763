import { jobRoutes } from "@crewpost/core/jobs/routes";
import type { ReactNode } from "react";
import type { ApiQuery } from "../../../shared/api/useApiQuery";
import { useTranslate } from "../../../shared/i18n/translation";
import QueryView from "../../../shared/layout/QueryView";
import Screen from "../../../shared/layout/Screen";
import { useAppNavigation } from "../../../shared/registry/navigation";
import { useHasAccess } from "../../../shared/session/useMembership";
import Button from "../../../shared/ui/Button";
import EmptyState from "../../../shared/ui/EmptyState";

interface NoJobsScreenProps {
  /** The member's jobs. */
  query: ApiQuery<unknown>;
}

/** Stands in for a screen that needs a job, while the jobs load or when there is none. */
export default function NoJobsScreen({ query }: NoJobsScreenProps): ReactNode {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const canAddJob = useHasAccess(jobRoutes.createJob.access);
  return (
    <Screen isWide title={t("schedule.title")}>
      <QueryView query={query}>
        {() => (
          <EmptyState
            icon="apartment"
            title={t("schedule.noJobs")}
            message={t(canAddJob ? "schedule.addJobHint" : "schedule.noJobsHint")}
          >
            {canAddJob && (
              <Button
                icon="add"
                label={t("admin.setup.job")}
                onPress={() => navigation.navigate("JobEditor")}
              />
            )}
          </EmptyState>
        )}
      </QueryView>
    </Screen>
  );
}
