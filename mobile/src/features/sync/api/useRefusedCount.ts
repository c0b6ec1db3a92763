import { useOwnUploads, useOwnWrites } from "../../../shared/offline/useQueue";

/** The number of records that were refused, or that wait for a refused file. */
export function useRefusedCount(): number {
  const refusedFileIds = useOwnUploads(({ refusal }) => refusal !== undefined).map(({ id }) => id);
  return useOwnWrites(
    ({ refusal, dependsOn }) => refusal !== undefined || dependsOn.some((id) => refusedFileIds.includes(id))
  ).length;
}
