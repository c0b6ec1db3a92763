import type { JobSummary } from "@crewpost/core/jobs/schemas";
import type { ReactNode } from "react";
import { formatDistance, joinDetails } from "../../../shared/i18n/format";
import Badge from "../../../shared/ui/Badge";
import ListRow from "../../../shared/ui/ListRow";

interface JobRowProps {
  job: JobSummary;
  distanceMeters?: number | null;
  onPress(): void;
}

export default function JobRow({ job, distanceMeters, onPress }: JobRowProps): ReactNode {
  return (
    <ListRow
      icon="apartment"
      title={job.name}
      subtitle={`${job.address}\n${joinDetails(job.jobNumber, job.customerName)}`}
      onPress={onPress}
    >
      {distanceMeters != null && (
        <Badge tone="accent" icon="near-me" label={formatDistance(distanceMeters)} />
      )}
    </ListRow>
  );
}
