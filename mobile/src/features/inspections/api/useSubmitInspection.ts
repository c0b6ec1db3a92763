import {
  buildSubmittedInspection,
  type InspectionDraft,
  parseDraft
} from "@crewpost/core/inspections/inspectionDraft";
import { isStaffInspection } from "@crewpost/core/inspections/inspectionRules";
import { locationTimeoutMs } from "../../../shared/device/readLocation";
import { useReadLocation } from "../../../shared/device/useLocation";
import { useEnqueueWrite } from "../../../shared/offline/useQueue";
import { useServices } from "../../../shared/services";
import { useMembership } from "../../../shared/session/useMembership";
import { inspectionWrite } from "./inspectionWrites";

/** Returns a function that queues a valid draft at once. Its position is added, and it is sent, within 10 seconds. */
export function useSubmitInspection(): (draft: InspectionDraft) => Promise<void> {
  const { clock, queue } = useServices();
  const membership = useMembership();
  const enqueueWrite = useEnqueueWrite();
  const readLocation = useReadLocation();

  return async (draft) => {
    const { data: input, error } = parseDraft(draft, clock.getTime().at);
    if (error) throw error;
    const inspection = buildSubmittedInspection(draft, input, membership);
    await enqueueWrite(
      inspectionWrite,
      { body: { ...input, locationError: "timeout" } },
      { metadata: { inspection }, holdMs: locationTimeoutMs }
    );
    void readLocation({ requestsPermission: isStaffInspection(inspection) }).then((reading) =>
      queue.releaseWrite(input.id, { ...input, ...reading })
    );
  };
}
