export const en = {
  setup: {
    title: "Set up your organisation",
    subtitle: "Three steps until your crew can clock in.",
    customer: "Add a customer",
    customerHint: "The company that you work for",
    job: "Add a job",
    jobHint: "A site, with its address and geofence",
    person: "Invite an employee",
    personHint: "They get an e-mail with a link"
  }
};
