export const en = {
  title: "Deficiencies",
  singular: "Deficiency",
  count_one: "{{count}} deficiency",
  count_other: "{{count}} deficiencies",
  emptyHint: "An item scored 2 or lower in an inspection becomes a deficiency.",
  statuses: { open: "Open", in_progress: "In progress", resolved: "Resolved" },
  filters: {
    unresolved: { label: "To fix", empty: "Nothing to fix" },
    overdue: { label: "Overdue", empty: "Nothing is overdue" },
    resolved: { label: "Resolved", empty: "Nothing has been resolved yet" }
  },
  repeat: "Repeat",
  score: "Scored {{score}} of 5",
  before: "Before",
  after: "After",
  noPhoto: "No photo",
  history: "History",
  assignedTo: "Assigned to {{name}}",
  events: {
    created: "Found by {{name}}",
    assigned: "Reassigned by {{name}}",
    started: "Started by {{name}}",
    resolved: "Resolved by {{name}}",
    reopened: "Reopened by {{name}}"
  },
  openInspection: "View the inspection",
  start: "Start work",
  forms: {
    resolved: { title: "Resolve", submit: "Mark resolved", note: "What was done", photos: "After photos" },
    open: { title: "Reopen", submit: "Reopen deficiency", note: "What is still wrong", photos: "Photos" }
  },
  assigned: { title: "Deficiencies to fix", showAll: "Show all", empty: "Nothing is assigned to you" },
  assignment: {
    title: "Reassign",
    select: "Select to reassign",
    selectAll: "Select all",
    continue: "Reassign ({{selectedCount}})",
    assignee: "Assignee",
    assigneeHint: "They are notified, and find it on Today.",
    dueDate: "New due date"
  },
  errors: {
    assignee_inactive: "This person no longer works here.",
    too_many_deficiency_photos: "A deficiency holds up to 10 photos, before and after together."
  }
};
