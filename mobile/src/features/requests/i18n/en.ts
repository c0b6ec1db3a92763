export const en = {
  request: "Request",
  status: "Request status",
  statuses: {
    submitted: "Submitted",
    acknowledged: "Acknowledged",
    scheduled: "Scheduled",
    completed: "Completed",
    declined: "Declined"
  },
  kinds: { extra_work: "Extra work", coverage: "Coverage", supplies: "Supplies", other: "Other" },
  empty: "No requests yet",
  emptyHint: "Ask for extra work, coverage or supplies, and follow the answer here.",
  emptyFiltered: "No requests with this status",
  emptyFilteredHint: "Choose All to see the others.",
  openRequests: "Open requests",
  unacknowledged: "Requests to acknowledge",
  showAll: "See all requests",
  new: "New request",
  kind: "Type",
  description: "Description",
  descriptionPlaceholder: "What do you need, and where?",
  neededBy: "Needed by",
  neededByDate: "By {{date}}",
  overdueSince: "Was due {{date}}",
  photos: "Photos",
  submit: "Submit request",
  fromCustomer: "From the customer",
  internal: "Staff only",
  history: "History",
  actions: {
    acknowledged: "Acknowledge",
    scheduled: "Mark scheduled",
    completed: "Mark completed",
    declined: "Decline"
  },
  decline: { title: "Decline request", reason: "Reason", reasonHint: "The person who asked will read this." },
  errors: {
    needed_by_in_past: "Choose today or a later date.",
    request_status_not_forward: "Someone else has already moved this request on."
  }
};
