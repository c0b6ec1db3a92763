import { filterBySearch } from "../values/text";
import type { JobSummary } from "./schemas";

export function searchJobs(jobs: readonly JobSummary[], searchText: string): JobSummary[] {
  return filterBySearch(jobs, searchText, ({ name, jobNumber, customerName, address }) =>
    [name, jobNumber, customerName, address].join(" ")
  );
}
