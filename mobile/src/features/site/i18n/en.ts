export const en = {
  empty: "No sites yet",
  emptyHint: "Your sites appear here once {{contractor}} has set them up."
};
