import type { Deficiency, StatusChange } from "@crewpost/core/deficiencies/schemas";
import { useEnqueueWrite } from "../../../shared/offline/useQueue";
import { useServices } from "../../../shared/services";
import { useMembership } from "../../../shared/session/useMembership";
import { generateId } from "../../../shared/utils/generateId";
import { statusChangeWrite } from "./statusChangeWrite";

/** Returns a function that queues a change of the deficiency's status. */
export function useChangeStatus({
  id,
  jobName,
  itemText,
  reopenCount
}: Deficiency): (fields: Pick<StatusChange, "status" | "note" | "photoIds">) => Promise<void> {
  const { clock } = useServices();
  const { name: actorName } = useMembership();
  const enqueueWrite = useEnqueueWrite();
  return (fields) =>
    enqueueWrite(
      statusChangeWrite,
      { params: { id }, body: { ...fields, id: generateId(), reopenCount, deviceTime: clock.getTime().at } },
      { metadata: { jobName, itemText, actorName } }
    );
}
