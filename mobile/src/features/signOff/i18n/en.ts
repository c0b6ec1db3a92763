export const en = {
  title: "Needs your signature",
  subtitle: "Review the work, then sign."
};
