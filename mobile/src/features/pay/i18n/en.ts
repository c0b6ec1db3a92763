export const en = {
  title: "Pay documents",
  subtitle: "Upload pay stubs and W-2s",
  ownTitle: "Pay and time off",
  offline: "Pay documents and balances need a connection.",
  privacy: "Only you can open these",
  emptyHint: "They appear here when your employer uploads them.",
  searchPlaceholder: "Name or number",
  removeFile: "Remove {{fileName}}",
  kinds: {
    paystub: {
      name: "Pay stub",
      listTitle: "Pay stubs",
      period: "End of pay period",
      empty: "No pay stubs yet"
    },
    w2: { name: "W-2", listTitle: "Tax forms", period: "W-2 tax year", empty: "No tax forms yet" }
  },
  uploads: {
    subtitle: "Only its owner can open each one",
    empty: "No pay documents yet",
    emptyHint: "Upload a whole payroll run at once. Each person sees only their own.",
    removeTitle: "Remove {{fileName}}?",
    removeMessage: "{{description}}. {{employeeName}} will no longer see it, and the file is deleted."
  },
  upload: {
    title: "Upload documents",
    kind: "Type",
    files: "Files",
    filesHint: "Name each PDF by its employee number, like 0412.pdf. Up to 20 MB each.",
    chooseFiles: "Choose PDFs",
    addFiles: "Add more PDFs",
    choosePerson: "Choose a person",
    unassigned_one: "{{count}} file name is not an employee number.",
    unassigned_other: "{{count}} file names are not employee numbers.",
    submitNone: "Upload",
    submit_one: "Upload {{count}} document",
    submit_other: "Upload {{count}} documents",
    progress: "Uploading",
    progressHint: "Keep this screen open.",
    finished_one: "{{count}} document uploaded.",
    finished_other: "{{count}} documents uploaded."
  },
  balances: {
    title: "Balances",
    subtitle: "PTO and sick hours",
    pto: "Paid time off",
    sick: "Sick time",
    ptoHours: "PTO hours",
    sickHours: "Sick hours",
    date: "As of",
    asOf: "Balances as of {{date}}",
    ptoSummary: "PTO {{ptoHours}} h",
    sickSummary: "Sick {{sickHours}} h",
    none: "No balances yet",
    loadFailed: "Balances did not load.",
    notPosted: "Your employer has not posted your PTO and sick balances.",
    import: "Import balances"
  },
  errors: {
    pdf_too_large: "This file is larger than 20 MB. Save a smaller PDF.",
    invalid_tax_year: "Enter the year with four digits.",
    pay_files_required: "Choose at least one PDF.",
    pay_files_unassigned: "Choose a person for each file, or remove the file.",
    pay_files_remaining: "The files still listed were not uploaded."
  }
};
