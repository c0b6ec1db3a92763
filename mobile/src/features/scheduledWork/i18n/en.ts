export const en = {
  title: "Scheduled work",
  dueToday: "Due today",
  dueIn_one: "Due tomorrow",
  dueIn_other: "Due in {{count}} days",
  until: "{{recurrence}} until {{date}}",
  showAll: "Show all {{count}}",
  frequencies: {
    once: "One time",
    daily: "Every day",
    weekly: "Every week",
    biweekly: "Every 2 weeks",
    monthly: "Every month",
    quarterly: "Every 3 months",
    semiannual: "Every 6 months",
    yearly: "Every year"
  },
  editor: {
    hint: "Periodic work such as floor care or windows. The customer sees it too.",
    add: "Add scheduled work",
    edit: "Edit scheduled work",
    next: "Next on {{date}}",
    finished: "No dates left",
    work: "Work",
    workPlaceholder: "Strip and wax the lobby floor",
    frequency: "How often",
    date: "Date",
    startDate: "First date",
    endDate: "Last date",
    notes: "Notes",
    notesHint: "The customer can read these notes.",
    removeTitle: "Remove this work?",
    removeMessage: "“{{title}}” will no longer show for the crew or the customer.",
    removed: "Removed"
  },
  errors: {
    work_ends_before_start: "Choose a date on or after the first date.",
    scheduled_work_limit: "A job holds at most 50 items of scheduled work. Remove one that is finished."
  }
};
