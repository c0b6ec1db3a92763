export const en = {
  jobLabel: "Job",
  jobLabel_customer: "Site",
  allJobs: "All jobs",
  allJobs_customer: "All sites",
  empty: "No sites yet",
  emptyHint: "Your sites appear here once {{contractor}} has set them up."
};
