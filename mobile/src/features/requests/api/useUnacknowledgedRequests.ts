import type { WorkRequest } from "@crewpost/core/requests/schemas";
import { useRecordList } from "../../../shared/records/useRecords";
import { useMembership } from "../../../shared/session/useMembership";
import { requestCollection } from "./requestWrites";

/** Other people's requests that nobody has answered yet. */
export function useUnacknowledgedRequests(): WorkRequest[] {
  const { id } = useMembership();
  const { data: requests = [] } = useRecordList(requestCollection);
  return requests.filter(({ status, createdBy }) => status === "submitted" && createdBy !== id);
}
