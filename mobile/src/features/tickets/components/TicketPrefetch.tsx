import { useRecordList } from "../../../shared/records/useRecords";
import { useJobOptions } from "../../jobs/api/useJobOptions";
import { ticketCollection } from "../api/ticketWrites";

/** Keeps the unfinished tickets, and the jobs for a new one, cached. */
export default function TicketPrefetch(): null {
  useRecordList(ticketCollection);
  useJobOptions();
  return null;
}
