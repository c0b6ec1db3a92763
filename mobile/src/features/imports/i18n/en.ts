export const en = {
  title: "Import",
  menuHint: "Jobs, people and schedules from a spreadsheet",
  kind: "What to import",
  kinds: {
    jobs: {
      name: "Jobs",
      hint: "One row for each job. A job number that exists updates that job. Customers are matched by name, or added."
    },
    people: {
      name: "People",
      hint: "One row for each person, with the role employee, supervisor, customer or admin. An e-mail address that exists updates that person. Nobody is invited until you say so."
    },
    schedules: {
      name: "Schedules",
      hint: "One row for each weekly shift, in the job's local time, starting today. If the person already has a weekly shift at that job on one of those days, the row changes it."
    },
    balances: {
      name: "Balances",
      hint: "One row for each person's PTO and sick hours. A row without a date gets today's."
    }
  },
  guideTitle: "Prepare your file",
  downloadTemplate: "Download template",
  column: "Column",
  example: "Example",
  optional: "Optional",
  limits:
    "Excel (.xlsx) or CSV, up to 10 MB and 20,000 rows. Columns can be in any order. An empty cell never erases what Crewpost has.",
  chooseFile: "Choose file",
  chooseFileAgain: "Choose a file again",
  discardFile: "Close this file",
  previewHint: "Preview. Nothing has been imported yet.",
  outcomes: { created: "New", changed: "Changed" },
  unchangedRows_one: "{{count}} row is already up to date.",
  unchangedRows_other: "{{count}} rows are already up to date.",
  newCustomers_one: "New customer: {{list}}",
  newCustomers_other: "{{count}} new customers: {{list}}",
  ignoredColumns: "Columns not imported: {{list}}",
  skippedRows: "Rows skipped as totals or headings: {{list}}",
  rowsTitle: "Check the rows",
  row: "Row {{rowNumber}}",
  newRow: "New",
  changedColumns: "Changes {{list}}",
  staysArchived: "Stays archived",
  staysDeactivated: "Stays deactivated",
  jobNumbers: "Jobs: {{list}}",
  amounts: {
    budgetAmount: "Budget\u00a0{{amount}}",
    actualCost: "Cost\u00a0{{amount}}",
    billedAmount: "Billed\u00a0{{amount}}"
  },
  errorCount_one: "{{count}} error to fix",
  errorCount_other: "{{count}} errors to fix",
  errorHint: "Correct the file, save it and choose it again.",
  errorsOmitted: "Only the first {{limit}} are listed.",
  confirm_one: "Import {{count}} row",
  confirm_other: "Import {{count}} rows",
  finished: "Import complete",
  next: "Next: {{kind}}",
  invitations: {
    title_one: "{{count}} person has not been invited",
    title_other: "{{count}} people have not been invited",
    hint: "Nobody is told of a shift before their invitation.",
    send: "Send invitations",
    question_one: "Invite {{count}} person?",
    question_other: "Invite {{count}} people?",
    message: "Each gets an e-mail with a link that works for 7 days.",
    confirm: "Send",
    sent_one: "{{count}} invitation is on its way.",
    sent_other: "{{count}} invitations are on their way."
  },
  rowErrors: {
    missing_column: "This column is missing. Add it, or check the spelling of its heading.",
    repeated_column: "Two columns have this heading. Rename or delete one.",
    unclosed_quote: "A quotation mark in this row is misplaced or never closed.",
    extra_values:
      "This row has more values than there are headings. Put quotation marks around a value that contains the separator.",
    incomplete_row: "This row has only one value. Complete it, or delete it if it is a note.",
    required: "This cell needs a value.",
    invalid_value: "Check this value.",
    formula_error: "This cell shows an error, or a formula without a result. Replace it with a value.",
    unexpected_date:
      "The spreadsheet turned this into a date or time. Format the column as Text and type it again.",
    invalid_character: "This text has hidden or damaged characters. Type it again.",
    too_long: "Use at most {{detail}} characters.",
    too_small: "Enter {{detail}} or more.",
    too_big: "Enter {{detail}} or less.",
    invalid_number: "Enter only a number.",
    ambiguous_number: "This could mean thousands or decimals. Write it like 1500 or 1.5.",
    whole_number_required: "Enter a whole number, without a thousands point.",
    too_many_decimals: "This has too many decimal places. If the point separates thousands, leave it out.",
    reformatted_code:
      "The spreadsheet turned this code into a quantity. Format the column as Text and type it again.",
    invalid_email: "Enter one e-mail address, like name@example.com.",
    invalid_phone: "Enter one full phone number with its area code.",
    phone_extension: "Enter the number without an extension.",
    invalid_time_zone: "Write a zone like America/Chicago, or leave it empty to use the job's position.",
    invalid_role: "Write employee, supervisor, customer or admin.",
    invalid_days: "Write days like Mon-Fri or Tue, Thu, Sat.",
    invalid_time: "Write a time like 10:30 PM or 22:30.",
    ambiguous_time: "This could be morning or evening. Add AM or PM to the start and the end.",
    invalid_date: "Write a date like 2027-01-31.",
    ambiguous_date:
      "The day and month could be either way round. Write it like 2027-01-31, or upload the .xlsx workbook.",
    repeated_key: "Row {{detail}} has this too. Keep one of the two rows.",
    similar_code:
      "Crewpost has this number as {{detail}}. Write it the same way. Formatting the column as Text keeps leading zeros.",
    unknown_job: "No job has this number. Check it, or import the job first.",
    archived_job: "This job is archived.",
    unknown_employee: "No employee has this number. Check it, or import the person first.",
    inactive_employee: "{{detail}} is deactivated.",
    employee_number_taken: "{{detail}} has this number, with another e-mail address.",
    ambiguous_customer: "Several customers have this name. Rename one under Customers.",
    customer_required: "A person with the customer role needs their company's name here.",
    customer_for_staff: "Only the customer role has a company. Change the role or empty this cell.",
    job_of_other_customer: "This job belongs to another customer.",
    last_admin: "The organisation needs at least one admin.",
    shift_overlap: "This person has another shift at that time, in the schedule or in this file."
  },
  errors: {
    not_utf8: 'This file can\'t be read. Save it as "CSV UTF-8", or as an .xlsx workbook without a password.',
    unreadable_workbook: "This is not a complete Excel workbook. Open it and save it again as .xlsx.",
    import_file_too_large: "This file is larger than 10 MB. Split it into smaller files.",
    too_many_rows: "This file has more than 20,000 rows. Split it into smaller files.",
    spreadsheet_too_large:
      "This file holds too much data. Copy only the rows and columns you need into a new one.",
    no_rows: "This file has no rows to import.",
    header_not_found: "No row has the column headings listed below. Add them above the data.",
    several_sheets: "Several sheets have these columns. Hide or delete all but the one to import.",
    import_refused: "Nothing was imported, because something changed after the preview."
  }
};
