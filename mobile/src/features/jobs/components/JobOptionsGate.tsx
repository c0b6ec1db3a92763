import type { JobOption } from "@crewpost/core/jobs/schemas";
import type { ReactNode } from "react";
import { useTranslate } from "../../../shared/i18n/translation";
import QueryScreen from "../../../shared/layout/QueryScreen";
import Screen from "../../../shared/layout/Screen";
import { useMembership } from "../../../shared/session/useMembership";
import EmptyState from "../../../shared/ui/EmptyState";
import type { Option } from "../../../shared/ui/PillGroup";
import { useClockedInJobId } from "../../clock/api/useClockedInJobId";
import { useJobOptions } from "../api/useJobOptions";

export interface JobChoice {
  jobs: readonly (JobOption & Option<string>)[];
  /** The job to start with, or "" when the user has to choose. */
  defaultJobId: string;
}

interface JobOptionsGateProps {
  title: string;
  /** Defaults to the job at which the member is clocked in. */
  preferredJobId: string | undefined;
  children(choice: JobChoice): ReactNode;
}

/** Holds back a form for a new record until the member is known to have a job for it. */
export default function JobOptionsGate({ title, preferredJobId, children }: JobOptionsGateProps): ReactNode {
  const t = useTranslate();
  const { role, organisation } = useMembership();
  const isCustomer = role === "customer";
  const { query, options: jobs } = useJobOptions();
  const clockedInJobId = useClockedInJobId();
  const defaultJob =
    jobs.length === 1 ? jobs[0] : jobs.find(({ id }) => id === (preferredJobId ?? clockedInJobId));
  return (
    <QueryScreen title={title} query={query}>
      {() =>
        jobs.length > 0 ? (
          children({ jobs, defaultJobId: defaultJob?.id ?? "" })
        ) : (
          <Screen title={title}>
            <EmptyState
              icon="apartment"
              title={t(isCustomer ? "site.empty" : "jobs.admin.empty")}
              message={t(isCustomer ? "site.emptyHint" : "jobs.list.unassignedHint", {
                contractor: organisation.name
              })}
            />
          </Screen>
        )
      }
    </QueryScreen>
  );
}
