import type { TargetRequestStatus, WorkRequest } from "@crewpost/core/requests/schemas";
import { useEnqueueWrite } from "../../../shared/offline/useQueue";
import { useWriteIdentity } from "../../../shared/offline/useWriteIdentity";
import { useMembership } from "../../../shared/session/useMembership";
import { requestStatusWrite } from "./requestWrites";

/** Returns a function that queues a change of status. */
export function useChangeRequestStatus(): (
  request: WorkRequest,
  status: TargetRequestStatus,
  reason?: string
) => Promise<void> {
  const membership = useMembership();
  const enqueueWrite = useEnqueueWrite();
  const createWriteIdentity = useWriteIdentity();
  return ({ id, jobName, description }, status, reason) =>
    enqueueWrite(
      requestStatusWrite,
      { params: { id }, body: { ...createWriteIdentity(), status, reason } },
      { metadata: { jobName, description, member: { id: membership.id, name: membership.name } } }
    );
}
