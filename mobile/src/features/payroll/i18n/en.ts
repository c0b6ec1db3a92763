export const en = {
  title: "Payroll export",
  subtitle: "Hours as CSV files for Excel",
  period: "Pay period",
  weeks_one: "1 week, through {{date}}",
  weeks_other: "{{count}} weeks, through {{date}}",
  employees: "Employees",
  paid: "Paid hours",
  exceptions: "Exceptions",
  openEntries: "Open entries",
  complete: "Everything in this period is approved.",
  incomplete: "Unapproved hours are included and marked. Open entries and exceptions are listed.",
  empty: "No hours in this period. Choose another week.",
  review: "Review in Timekeeping",
  totals: "Totals by employee",
  detail: "Detail by entry",
  partialScope: "This covers your jobs only. Totals with overtime need access to every job.",
  errors: { whole_organisation_required: "Totals need access to every job. Ask an admin to export them." }
};
