export const en = {
  title: "Customers",
  subtitle: "The companies that own your jobs",
  add: "Add customer",
  edit: "Edit customer",
  name: "Company name",
  jobCount_one: "{{count}} job",
  jobCount_other: "{{count}} jobs",
  empty: "No customers yet",
  emptyHint: "Add a customer first. Each job belongs to one."
};
