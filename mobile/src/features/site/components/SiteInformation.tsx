import type { ReactNode } from "react";
import QueryView from "../../../shared/layout/QueryView";
import { useJob } from "../../jobs/api/useJob";
import ContactsCard from "../../jobs/components/ContactsCard";
import JobLocationCard from "../../jobs/components/JobLocationCard";
import ScheduledWorkCard from "../../scheduledWork/components/ScheduledWorkCard";

interface SiteInformationProps {
  jobId: string;
}

export default function SiteInformation({ jobId }: SiteInformationProps): ReactNode {
  return (
    <QueryView query={useJob(jobId)}>
      {(job) => (
        <>
          <ScheduledWorkCard job={job} />
          <ContactsCard job={job} />
          <JobLocationCard job={job} />
        </>
      )}
    </QueryView>
  );
}
