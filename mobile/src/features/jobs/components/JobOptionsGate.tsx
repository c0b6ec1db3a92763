import type { JobOption } from "@crewpost/core/jobs/schemas";
import type { ReactNode } from "react";
import QueryScreen from "../../../shared/layout/QueryScreen";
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

/** Holds back a form for a new record until the member's jobs are known. */
export default function JobOptionsGate({ title, preferredJobId, children }: JobOptionsGateProps): ReactNode {
  const { query, options: jobs } = useJobOptions();
  const clockedInJobId = useClockedInJobId();
  const defaultJob =
    jobs.length === 1 ? jobs[0] : jobs.find(({ id }) => id === (preferredJobId ?? clockedInJobId));
  return (
    <QueryScreen title={title} query={query}>
      {() => children({ jobs, defaultJobId: defaultJob?.id ?? "" })}
    </QueryScreen>
  );
}
