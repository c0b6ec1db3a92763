export const en = {
  empty: "No sites yet",
  emptyHint: "Your sites appear here once {{contractor}} has set them up.",
  updates: "Your updates",
  updatesHint: "Messages from {{contractor}} and anything that needs your attention appear here."
};
