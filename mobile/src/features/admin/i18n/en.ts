export const en = {
  setup: {
    title: "Set up your organisation",
    progress: "{{doneCount}} of {{stepCount}} steps done",
    hide: "Hide this list",
    customer: "Add a customer",
    customerHint: "The company that you work for",
    job: "Add a job",
    jobHint: "A site, with its address and geofence",
    person: "Invite an employee",
    personHint: "They get an e-mail with a link",
    shift: "Schedule a week",
    shiftHint: "Shifts can repeat every week",
    template: "Make an inspection template",
    templateHint: "Start from a ready checklist",
    imports: { jobs: "Import customers and jobs", people: "Import people", schedules: "Import schedules" }
  }
};
