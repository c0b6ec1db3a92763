import { instructionRoutes } from "@crewpost/core/instructions/routes";
import type { InstructionReader, InstructionStatus } from "@crewpost/core/instructions/schemas";
import { type ApiQuery, useCompleteList } from "../../../shared/api/useApiQuery";

/** The people who work at the job, by whether they have acknowledged `version`. */
export function useInstructionReaders({
  jobId,
  version
}: InstructionStatus): ApiQuery<Record<"pending" | "acknowledged", InstructionReader[]>> {
  const query = useCompleteList(instructionRoutes.listInstructionReaders, { params: { jobId }, query: {} });
  const readers = query.data?.items;
  return {
    ...query,
    data: readers && {
      pending: readers.filter(({ acknowledgedVersion }) => acknowledgedVersion < version),
      acknowledged: readers.filter(({ acknowledgedVersion }) => acknowledgedVersion >= version)
    }
  };
}
