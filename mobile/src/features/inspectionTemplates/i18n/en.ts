export const en = {
  title: "Inspection templates",
  subtitle: "Checklists, and when each job is due",
  template: "Template",
  add: "New template",
  edit: "Edit template",
  name: "Template name",
  allJobs: "All jobs",
  jobsHint: "Choose none to offer it at all jobs, to every customer.",
  itemCount_one: "{{count}} item",
  itemCount_other: "{{count}} items",
  version: "Version {{version}}",
  versionHint: "Saving makes a new version. Inspections already begun keep the version they began on.",
  copyName: "{{name}} (copy)",
  duplicate: "Duplicate",
  moveUp: "Move up",
  moveDown: "Move down",
  filters: {
    active: {
      label: "In use",
      empty: "No templates yet",
      emptyHint: "Start from the janitorial or security checklist, or write your own."
    },
    archived: {
      label: "Archived",
      empty: "No archived templates",
      emptyHint: "Archive a template to stop offering it. Its inspections are kept."
    }
  },
  starters: {
    title: "Start from",
    janitorial: "Janitorial checklist",
    security: "Security checklist",
    blank: "A blank template"
  },
  areas: {
    add: "Add area",
    name: "Area name",
    untitled: "New area",
    removeQuestion: "Remove this area?",
    removeMessage: "Its items are removed too. Past inspections keep them."
  },
  items: { add: "Add item", label: "Item {{number}}", actions: "Actions for item {{number}}" },
  archive: {
    action: "Archive",
    restore: "Restore",
    question: "Archive this template?",
    message: "It will no longer be offered or come due. Its inspections are kept, and you can restore it.",
    status: "This template is archived. It is not offered for new inspections."
  },
  frequencies: { weekly: "Weekly", monthly: "Monthly", quarterly: "Quarterly" },
  due: { past: "Overdue · {{date}}", today: "Due today", future: "Due {{date}}" },
  schedule: {
    title: "Inspection schedule",
    subtitle: "Weekly, monthly or quarterly, by job",
    add: "Schedule inspections",
    empty: "No inspections are scheduled",
    emptyHint: "Choose jobs and how often to inspect them. Staff see what is due on the Jobs tab.",
    jobsHint: "This replaces the schedule of each job you choose.",
    frequency: "How often",
    dueDate: "Next due",
    dueDateHint: "After that, it counts from the latest inspection by your staff.",
    remove: "Remove from the schedule",
    removeQuestion: "Remove from the schedule?",
    removeMessage: "{{job}} will no longer come due for inspection."
  },
  errors: {
    too_many_template_items: "A template can have up to 500 items. Remove some, or split it in two.",
    template_not_for_job: "This template is not offered at every job you chose."
  }
};
