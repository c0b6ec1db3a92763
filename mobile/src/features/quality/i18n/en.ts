export const en = {
  title: "Quality",
  inspect: "Inspect",
  needsSignature: "Needs your signature",
  draft: "Draft · {{progress}}",
  openCount: "{{number}} to fix",
  overdueCount: "{{number}} overdue",
  due: {
    title: "Due inspections",
    next: "Next inspection",
    showAll: "Show all {{number}} due",
    empty: "No inspection is due"
  },
  period: "Period",
  periods: { month: "30 days", quarter: "90 days", year: "1 year" },
  results: {
    title: "Results",
    subtitle: "Score over time and weakest areas",
    mean: "Average score",
    periodMean: "{{dayCount}}-day average",
    latest: "Latest: {{pct}}",
    inspectionCount_one: "{{count}} inspection",
    inspectionCount_other: "{{count}} inspections",
    chart: "Score over time: from {{firstPct}} on {{firstDate}} to {{lastPct}} on {{lastDate}}",
    weakestAreas: "Weakest areas"
  },
  ranking: {
    highest: "Highest score first",
    lowest: "Lowest score first",
    empty: "No results yet",
    emptyHint: "Results appear here once you have a site to inspect."
  }
};
