export const en = {
  offline: "No connection.",
  unreachable: "Can't reach Crewpost.",
  waiting_one: "{{count}} item is saved on this phone.",
  waiting_other: "{{count}} items are saved on this phone.",
  refused_one: "{{count}} item was not accepted.",
  refused_other: "{{count}} items were not accepted.",
  review: "Review",
  title: "Unsent items",
  explanation:
    "These are saved on this phone. They are sent, with their original time, when Crewpost is open and has a connection.",
  empty: "Everything is sent",
  emptyHint: "What you record without a connection waits here until it is sent.",
  sendNow: "Send now",
  notAccepted: "Not accepted",
  membershipEnded:
    "This cannot be sent because you no longer have access to that organisation. Show it to your employer.",
  dropPhoto: {
    action: "Send without this photo",
    title: "Send without this photo?",
    message: "Everything else is kept. A signed record stays signed, and shows that a photo is missing.",
    confirm: "Remove photo and send"
  },
  discard: {
    action: "Discard",
    title: "Discard this item?",
    message: "It was never sent, and it cannot be brought back."
  }
};
