import { useRecordList } from "../../../shared/records/useRecords";
import { useJobOptions } from "../../jobs/api/useJobOptions";
import { requestCollection } from "../api/requestWrites";

/** Keeps the open requests, and the jobs for a new one, cached. */
export default function RequestPrefetch(): null {
  useRecordList(requestCollection);
  useJobOptions();
  return null;
}
