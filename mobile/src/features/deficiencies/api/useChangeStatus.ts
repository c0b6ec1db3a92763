import type { Deficiency, StatusChange } from "@crewpost/core/deficiencies/schemas";
import { useEnqueueWrite } from "../../../shared/offline/useQueue";
import { useWriteIdentity } from "../../../shared/offline/useWriteIdentity";
import { useMembership } from "../../../shared/session/useMembership";
import { statusChangeWrite } from "./statusChangeWrite";

/** Returns a function that queues a change of the deficiency's status. */
export function useChangeStatus({
  id,
  jobName,
  itemText,
  reopenCount
}: Deficiency): (fields: Pick<StatusChange, "status" | "note" | "photoIds">) => Promise<void> {
  const createWriteIdentity = useWriteIdentity();
  const { name: actorName } = useMembership();
  const enqueueWrite = useEnqueueWrite();
  return (fields) =>
    enqueueWrite(
      statusChangeWrite,
      { params: { id }, body: { ...createWriteIdentity(), ...fields, reopenCount } },
      { metadata: { jobName, itemText, actorName } }
    );
}
