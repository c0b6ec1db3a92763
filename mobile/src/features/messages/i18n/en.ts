export const en = {
  title: "Messages",
  subtitle: "Write to jobs, roles or people",
  message: "Message",
  inbox: {
    title: "Inbox",
    unreadCount_one: "{{count}} unread message",
    unreadCount_other: "{{count}} unread messages",
    unread: "Unread",
    open: "Open inbox",
    empty: "No messages yet",
    emptyHint: "Messages from {{organisation}} will appear here.",
    markedRead: "Message marked as read"
  },
  sent: {
    title: "Sent message",
    empty: "You have not sent a message yet",
    emptyHint: "Write to a job, a role or chosen people, and see who has read it.",
    readCount: "Read by {{readCount}} of {{recipientCount}}",
    recipients: "Recipients",
    filters: { unread: "Not read", read: "Read" },
    emptyByFilter: { unread: "Everyone has read it", read: "Nobody has read it yet" }
  },
  compose: {
    title: "New message",
    to: "Send to",
    jobs: "Jobs",
    allJobs: "All your jobs",
    roles: "Roles",
    crewRoles: "Employees and supervisors",
    rolesHint: "Customers get it only if you choose their role or name them.",
    people: "People",
    peopleHint: "They get it in addition to the jobs and roles above.",
    chooseRecipients: "Choose jobs, roles or people.",
    recipientCount_one: "Goes to {{count}} person",
    recipientCount_other: "Goes to {{count}} people",
    customerCount_one: "{{count}} is a customer",
    customerCount_other: "{{count}} are customers",
    send: "Send",
    sent_one: "Sent to {{count}} person",
    sent_other: "Sent to {{count}} people"
  },
  errors: { no_recipients: "Nobody would get this message. Choose jobs, roles or people." }
};
