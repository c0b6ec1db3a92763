export const en = {
  actions: {
    clockIn: "Clock In",
    clockOut: "Clock Out",
    takeBreak: "Take a break",
    travel: "Go to another job",
    resume: "Back to work"
  },
  states: { clocked_out: "Not clocked in", working: "Clocked in", break: "On a break", travel: "Traveling" },
  since: "Since {{time}}",
  clockedOutAt: "You clocked out at {{time}}",
  stoppedAt: "Your time stopped at {{time}}",
  sent: "Sent",
  changeJob: "Change job",
  chooseJob: "Choose the job",
  noJobs: "No job to clock in at",
  noJobsHint: "Jobs appear here once you are assigned to one or given a shift.",
  nextShift: {
    title: "Next shift",
    current: "Shift in progress",
    startsIn: "In {{duration}}",
    none: "No upcoming shifts",
    noneHint: "You can still clock in at any of your jobs."
  },
  shift: {
    title: "Your shift",
    unscheduled: "No scheduled shift",
    punches: "Punches",
    worked: "{{duration}} on the clock",
    emptyHint: "Clock in from Today."
  },
  punches: { in: "Clock-in", end_of_shift: "Clock-out", break: "Break", travel: "Left for another job" },
  presence: {
    now: "Where you are now",
    checking: "Checking location…",
    on_site: "On site",
    off_site: "Off site, {{distance}} away",
    unverified: "Location not verified",
    distance: "{{distance}} from the job's pin.",
    stillCounts: "You can still punch. Your supervisor will review it."
  },
  locationReasons: {
    permission_denied: "Location is not allowed for Crewpost.",
    location_off: "Location is turned off on the phone.",
    timeout: "The phone found no position in time.",
    no_location: "No position was recorded.",
    low_accuracy: "The position is only accurate to {{accuracy}}.",
    mock_location: "The phone reported a simulated position."
  },
  permission: {
    title: "Allow location to show you are on site",
    explanation:
      "Crewpost records where you are when you clock in or out. It never tracks you in the background.",
    allow: "Allow location",
    openSettings: "Open Settings",
    browserHint: "Allow location for this site in your browser's settings."
  },
  flags: {
    outside_geofence: "Outside the geofence",
    no_location: "No location",
    low_accuracy: "Low accuracy",
    mock_location: "Simulated location",
    clock_skew: "Phone clock was wrong",
    late: "Late",
    self_reported: "Time typed in"
  },
  clockSkew:
    "This phone's clock is off by {{duration}}. Crewpost corrects your punches, but set the phone to automatic time.",
  clockBehind:
    "This phone's clock is earlier than your last punch. Check its date and time before you punch.",
  forgotten: {
    question: "When did you leave?",
    message: "You have been clocked in at {{job}} since {{time}}.",
    enterTime: "Enter the time I left",
    stillWorking: "I'm still working",
    leftEarlier: "I left earlier",
    date: "Date",
    time: "Time",
    hint: "Your supervisor will see that you typed this time.",
    submit: "Save clock-out"
  },
  errors: {
    already_clocked_in: "Already clocked in.",
    not_clocked_in: "You were not clocked in. Your supervisor can see this punch.",
    job_out_of_scope: "You are not assigned to that job. Your supervisor will review this punch.",
    before_clock_in: "Choose a time after you clocked in.",
    in_the_future: "Choose a time that has already passed."
  }
};
