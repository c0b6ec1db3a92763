export const en = {
  title: "Data deletion",
  request: "Request data deletion",
  introduction:
    "An admin of {{organisation}} completes your request. Your access there then ends, and this cannot be undone. Save any pay documents or invoices that you need first.",
  erased: {
    title: "What is erased",
    location: "The GPS coordinates recorded with your work",
    inbox: "Your inbox",
    contact: "Your e-mail address and phone number in this organisation's lists of people and site contacts",
    account: "Your sign-in and contact details, unless you still use Crewpost with another organisation"
  },
  kept: {
    title: "What stays",
    reason: "Employers must retain these records.",
    time: "Time and pay records, with your name and employee number",
    signatures: "Signed documents",
    work: "Other work records, such as tickets, requests, inspections, survey answers, credentials and messages that you sent"
  },
  confirmTitle: "Request data deletion?",
  confirmMessage: "You can withdraw the request until an admin completes it.",
  confirm: "Send request",
  pending: "You asked for deletion on {{date}}. It is waiting for an admin.",
  withdraw: "Withdraw request",
  withdrawn: "Request withdrawn",
  admin: {
    title: "Deletion requests",
    subtitle: "Erase a person's data when they ask",
    waiting_one: "{{count}} deletion request is waiting",
    waiting_other: "{{count}} deletion requests are waiting",
    filter: "Status",
    statuses: { pending: "Pending", done: "Completed" },
    empty: { pending: "No requests are waiting", done: "No completed requests" },
    emptyHint: "People ask for deletion from their own account in the app.",
    requestedOn: "Requested {{date}}",
    completedOn: "Completed {{date}}",
    complete: "Complete deletion",
    confirmTitle: "Erase the data of {{name}}?",
    confirmMessage:
      "Their access ends and cannot be restored. Their GPS coordinates, inbox, e-mail address and phone number are erased, and so is their sign-in unless they use Crewpost with another organisation.\n\nTheir name, employee number, time and pay records, signed documents and other work records stay.",
    confirm: "Erase data",
    completed: "The data of {{name}} was erased"
  },
  errors: {
    deletion_already_requested: "You have already asked for deletion.",
    membership_erased: "This person's data was erased. Invite them as a new person."
  }
};
