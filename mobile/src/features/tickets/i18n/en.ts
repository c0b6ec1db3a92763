export const en = {
  ticket: "Ticket",
  numbered: "Ticket #{{number}}",
  numberPending: "Number pending",
  view: "Show",
  filter: "Ticket status",
  statuses: {
    draft: "Draft",
    open: "Open",
    completed: "Completed",
    signed: "Signed",
    cancelled: "Cancelled"
  },
  empty: "No tickets yet",
  emptyHint: "Start a ticket to record extra work, with photos and the customer's signature.",
  customerEmptyHint: "Completed work appears here for you to review and sign.",
  customerLinkHint: "Completed and signed work",
  emptyFiltered: "No tickets with this status",
  emptyFilteredHint: "Choose All to see the others.",
  openTickets: "Open tickets",
  showAll: "See all tickets",
  new: "New ticket",
  newBillable: "New billable ticket",
  edit: "Edit ticket",
  job: "Job",
  title: "Title",
  titlePlaceholder: "What is the work?",
  startedBy: "Started by {{name}} · {{time}}",
  completedAt: "Completed {{time}}",
  tasks: "Tasks",
  task: "Task {{number}}",
  addTask: "Add task",
  removeTask: "Remove task {{number}}",
  taskProgress: "{{done}} of {{total}} done",
  notes: "Notes",
  notesHint: "The customer reads these before signing.",
  photos: "Photos",
  charges: "Charges",
  billable: "Billable",
  billableHint: "The customer pays extra for this work.",
  notBillable: "Not billable",
  line: "Line {{number}}",
  linePlaceholder: "Labor or materials",
  addLine: "Add line",
  removeLine: "Remove line {{number}}",
  qty: "Quantity",
  rate: "Rate",
  total: "Total",
  actions: { start: "Start work", complete: "Mark completed", reopen: "Reopen", cancel: "Cancel ticket" },
  confirmComplete: {
    title: "Complete this ticket?",
    keepOpen: "Not yet",
    message_one: "{{count}} task is not checked off.",
    message_other: "{{count}} tasks are not checked off."
  },
  confirmPhotoRemoval: {
    title: "Remove this photo?",
    message: "It is removed from the ticket for everyone."
  },
  confirmCancel: {
    title: "Cancel this ticket?",
    message: "It keeps its number, and can no longer be changed or signed.",
    keep: "Keep ticket"
  },
  signature: {
    title: "Signature",
    collect: "Collect signature",
    sign: "Sign ticket",
    awaiting: "Hand the phone to the customer to sign, or they can sign from their own app.",
    statement: "I confirm that “{{title}}” was done.",
    billableStatement: "I confirm that “{{title}}” was done, and accept the charge of {{total}}.",
    saved: "Ticket signed",
    readOnly: "A signed ticket cannot be changed."
  },
  unsent: {
    edit: "Ticket change",
    signature: "Ticket signature",
    taskDone: "{{text}} (done)",
    taskNotDone: "{{text}} (to do)",
    removed: "Removed: {{text}}",
    addedPhotos_one: "{{count}} photo added",
    addedPhotos_other: "{{count}} photos added",
    removedPhotos_one: "{{count}} photo removed",
    removedPhotos_other: "{{count}} photos removed"
  },
  errors: {
    ticket_signed: "This ticket is already signed, so it cannot be changed.",
    ticket_cancelled: "This ticket was cancelled, so it cannot be changed.",
    ticket_not_completed: "This ticket must be completed before it is signed.",
    ticket_limit_exceeded:
      "With what others added, this ticket would have more than 10 photos, 100 tasks or 100 lines. Remove some and retry."
  }
};
