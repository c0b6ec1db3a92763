export const en = {
  singular: "Inspection",
  history: "Past inspections",
  empty: "No inspections yet",
  emptyHint: "Start one to score the site area by area. It works without a signal.",
  notApplicable: "N/A",
  areaScores: "Scores by area",
  notes: "Notes",
  stages: {
    unsigned: "Not signed",
    awaitingSignOff: "Awaiting sign-off",
    awaitingSignOff_customer: "Awaiting your sign-off",
    signed: "Signed",
    signedOff: "Signed off"
  },
  start: {
    title: "Start inspection",
    subtitle: "Choose a template",
    chooseJob: "Choose where to inspect",
    noTemplates: "No templates here yet",
    noTemplatesHint: "Ask the office at {{contractor}} to add one.",
    resume: "Continue draft"
  },
  runner: {
    score: "Score",
    scale: "5 is the best score. Every tap is saved on this phone.",
    addDetails: "Add a photo or comment",
    createsDeficiency: "This creates a deficiency.",
    photo: "Photo",
    photoLimit: "This inspection has its 10 photos. Items scored 2 or lower can still have one.",
    comment: "Comment",
    progress: "{{scoredCount}} of {{itemCount}} scored",
    runningScore: "Score {{pct}}",
    areas: "Areas",
    previous: "Previous",
    next: "Next",
    review: "Review"
  },
  summary: {
    title: "Summary",
    unscored_one: "{{count}} item is not scored",
    unscored_other: "{{count}} items are not scored",
    keepScoring: "Keep scoring",
    markNotApplicable: "Mark as N/A",
    deficiencyHint: "Each goes to the site's supervisor, due in two days.",
    notesHint: "Notes, comments and photos appear in the customer's report.",
    submit: "Submit and sign",
    confirmQuestion: "Submit this inspection?",
    confirmMessage: "Its scores cannot be changed afterwards.",
    confirm: "Submit"
  },
  discard: {
    action: "Discard",
    question: "Discard this inspection?",
    message: "Its scores, comments and photos will be deleted from this phone."
  },
  signatures: {
    signature: {
      title: "Inspector's signature",
      action: "Sign inspection",
      statement: "I inspected this site and scored it {{pct}}, with {{deficiencies}}."
    },
    signOff: {
      title: "Customer sign-off",
      action: "Sign off",
      statement: "I have reviewed this inspection: {{pct}}, with {{deficiencies}}."
    },
    notNeeded: "This inspection does not need your signature"
  },
  report: {
    open: "Report",
    queued: "The report is ready once this has been sent.",
    switchTo: { en: "Show in English", es: "Show in Spanish" }
  },
  errors: {
    no_scored_item: "Score at least one item.",
    too_many_inspection_photos: "Items scored 3 or higher, or N/A, can have 10 photos in all. Remove some.",
    not_the_inspector: "Only the inspector can sign this inspection.",
    inspection_already_signed: "This inspection was already signed.",
    inspection_by_customer: "A customer's own inspection needs no sign-off.",
    inspection_not_signed: "The inspector has to sign first.",
    inspection_already_signed_off: "This inspection was already signed off."
  }
};
