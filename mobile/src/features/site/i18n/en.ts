export const en = {
  jobLabel: "Job",
  jobLabel_customer: "Site",
  empty: "No sites yet",
  emptyHint: "Your sites appear here once {{contractor}} has set them up."
};
