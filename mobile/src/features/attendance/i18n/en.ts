export const en = {
  title: "Attendance",
  subtitle: "Who is at work, and who is missing",
  todayTitle: "Today's attendance",
  missingCount_one: "{{count}} missing",
  missingCount_other: "{{count}} missing",
  presentCount: "{{count}} at work",
  showAll: "Show all {{count}}",
  seeAllMissing: "See everyone who is missing",
  empty: "Nobody is working right now",
  emptyHint: "Shifts and punches appear here from 12 hours before until 12 hours after.",
  unscheduled: "No shift",
  clockedInAt: "In\u00a0{{time}}",
  clockedOutAt: "Out\u00a0{{time}}",
  arrivedLate: "Arrived late",
  call: "Call {{name}}, {{phone}}",
  statuses: {
    absent: "No punch received",
    uncovered: "Not covered",
    late: "Late",
    missing_out: "No clock-out received",
    open: "Needs someone",
    clocked_in: "Clocked in",
    on_break: "On a break",
    scheduled: "Scheduled",
    clocked_out: "Clocked out"
  }
};
