export const en = {
  title: "Find replacement",
  weeklyHours: "{{hours}} that week",
  empty: "Nobody is free",
  emptyHint: "Everyone on your jobs has a shift at that time. An admin can assign more people to them.",
  notNeeded: "No replacement is needed",
  notNeededHint: "This shift has ended or was cancelled.",
  credentials: { valid: "Compliant", expiring: "Compliant, expires soon", expired: "Credential expired" },
  offerStates: { pending: "Offer sent", declined: "Declined" },
  offer: {
    instructions:
      "Choose who gets the offer. The first to accept is assigned. It expires when the shift starts.",
    send_one: "Offer to {{count}} person",
    send_other: "Offer to {{count}} people",
    sent: "Offer sent"
  },
  relief: {
    instructions:
      "This shift has started. Call someone, then give them the rest of it from the time you agree on.",
    start: "Agreed start",
    save: "Give the shift",
    saved: "Shift covered"
  },
  received: {
    title: "Can you cover a shift?",
    subtitle: "The first to accept gets it.",
    accept: "Accept",
    decline: "Decline",
    dismiss: "Dismiss",
    accepted: "The shift is yours. It is on your schedule."
  },
  errors: {
    shift_already_covered: "Shift already covered.",
    offer_expired: "This offer has expired.",
    shift_started: "This shift has started, so it can no longer be offered.",
    shift_not_started: "This shift has not started yet. Send an offer instead.",
    relief_outside_shift: "Choose a time during the shift."
  }
};
