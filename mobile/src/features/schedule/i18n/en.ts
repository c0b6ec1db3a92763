export const en = {
  title: "Schedule",
  subtitle: "Each job's week, with all its staff",
  shift: "Shift",
  openShift: "Open shift",
  addShift: "Add shift",
  addShiftFor: "Add shift: {{name}}, {{date}}",
  editShift: "Edit shift",
  shiftCount_one: "{{count}} shift",
  shiftCount_other: "{{count}} shifts",
  noShifts: "No shifts",
  showPastDays: "Show earlier days",
  emptyWeek: "No shifts this week",
  emptyWeekHint: "Add a shift once, or let it repeat every week.",
  otherWeekHint: "Use the arrows to see another week.",
  noJobs: "No jobs to schedule",
  addJobHint: "Every shift belongs to a job, so add one first.",
  noJobsHint: "An admin adds jobs and assigns them to you.",
  nextShifts: "Next shifts",
  noNextShifts: "No shifts in the next 7 days.",
  seeWeek: "See the schedule",
  horizon: "Weekly shifts appear {{weekCount}} weeks ahead.",
  repeats: "Repeats every week",
  repeatsUntil: "Repeats every week until {{date}}",
  coveredBy: "Covered by {{name}}",
  statuses: { scheduled: "Scheduled", open: "Needs someone", covered: "Replacement", cancelled: "Cancelled" },
  own: { title: "My schedule", subtitle: "Your shifts, week by week", dayOff: "No shift" },
  openShifts: {
    title: "Open shifts",
    subtitle: "Shifts that need someone",
    next: "Next: {{time}}",
    started: "Already started",
    empty: "Every shift has someone",
    emptyHint: "A shift appears here when it has no employee."
  },
  form: {
    employee: "Employee",
    noEmployee: "Nobody yet (open shift)",
    date: "Date",
    firstDateHint: "It repeats from this date. Shifts that would already have started are left out.",
    start: "Start",
    end: "End",
    nextDay: "Ends the next day",
    repeat: "Repeat every week",
    weekdays: "Starts on",
    endDate: "Last day",
    endDateHint: "Leave it empty to repeat without end.",
    scope: "Change",
    scopes: { single: "Only this shift", following: "This and following" },
    followingHint: "Later shifts that were changed, covered or cancelled one by one stay as they are.",
    startedHint: "This shift has started. Changing it also changes who counts as late or absent.",
    overlap: "Already working at {{jobName}}: {{time}}.",
    overlapElsewhere: "Already working at another job: {{time}}."
  },
  cancel: {
    keep: "Keep",
    single: {
      action: "Cancel this shift",
      title: "Cancel this shift?",
      message: "{{time}} is taken off the schedule. Hours already worked are kept."
    },
    following: {
      action: "Cancel this and following",
      title: "End this weekly shift?",
      message: "{{time}} and all its later repeats are taken off the schedule. Hours already worked are kept."
    }
  },
  reminders: {
    offer: "Get a reminder {{minutes}} minutes before each shift, and if you forget to clock out.",
    enable: "Turn on",
    startTitle: "Your shift starts at {{time}}",
    startBody: "You are expected at {{jobName}}.",
    endTitle: "Your shift ended at {{time}}",
    endBody: "You are still clocked in at {{jobName}}. Clock out if you have finished."
  },
  errors: {
    shift_overlap: "This overlaps another shift.",
    shift_cancelled: "This shift has been cancelled.",
    shift_not_in_series: "This shift no longer repeats.",
    series_without_shifts: "Choose a later day, so that there is at least one shift.",
    weekday_required: "Choose at least one day.",
    job_archived: "This job is archived."
  }
};
