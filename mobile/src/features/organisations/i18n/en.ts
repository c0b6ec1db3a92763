export const en = {
  title: "Settings",
  subtitle: "Time zone, workweek and lateness",
  name: "Organisation name",
  timeZone: "Time zone",
  timeZoneHint: "The workweek starts at midnight in this zone. Each job has its own zone for shifts.",
  workweekStart: "First day of the workweek",
  workweekStartHint:
    "Overtime is paid time over 40 hours in one workweek. A change also regroups past weeks.",
  lateThreshold: "Late after (minutes)",
  lateThresholdHint: "A clock-in more than this long after the shift's start is marked late."
};
