export const en = {
  list: {
    count_one: "{{count}} job",
    count_other: "{{count}} jobs",
    search: "Name, number or address",
    unassignedHint: "You need a job for this. Ask {{contractor}} to add you to one.",
    sort: "Sort",
    sortOrders: { name: "By name", nearest: "Nearest first" }
  },
  detail: { title: "Job details", linkHint: "Map, access notes and contacts" },
  location: {
    you: "You",
    onSite: "On site, {{distance}} from the pin",
    distance: "{{distance}} away",
    approximateDistance: "Roughly {{distance}} away",
    showPosition: "Show where I am",
    localTime: "Local time {{time}}",
    geofence: "Geofence {{distance}}",
    coordinates: "Coordinates",
    openInMaps: "Open in Maps",
    copy: "Copy address",
    copied: "Address copied"
  },
  accessNotes: {
    title: "Access notes",
    show: "Doors and alarm. Tap to show.",
    hide: "Tap to hide.",
    label: "Doors, keys and alarm",
    hint: "Only staff who work at this job can read these. Customers never do."
  },
  contacts: {
    title: "Contacts",
    hint: "Whom to call about this site.",
    call: "Call {{name}}",
    sendEmail: "E-mail {{name}}",
    phoneWithExtension: "{{phone}} ext. {{extension}}",
    add: "Add contact",
    heading: "Contact {{number}}",
    remove: "Remove contact {{number}}",
    name: "Name",
    role: "Role",
    rolePlaceholder: "Building engineer",
    phone: "Phone",
    extension: "Ext.",
    email: "E-mail",
    staffOnly: "Hide from the customer"
  },
  budget: {
    title: "Budget",
    budgetAmount: "Budget",
    actualCost: "Actual cost",
    billedAmount: "Billed",
    margin: "Margin",
    usage: "Cost against budget",
    left: "{{amount}} left",
    over: "{{amount}} over",
    notSet: "No budget set"
  },
  pinSuggestion: {
    title: "This pin may be misplaced",
    message:
      "In the last {{days}} days, {{employeeCount}} people made {{punchCount}} punches at one spot {{distance}} from the pin. All were flagged as off site.",
    askAdmin: "An admin can move the pin there.",
    review: "Review the pin",
    apply: "Move the pin there",
    markerLabel: "Punches"
  },
  admin: {
    subtitle: "Sites, geofences and budgets",
    filter: "Status",
    filters: { active: "Active", archived: "Archived" },
    empty: "No jobs yet",
    emptyHint: "Add the first site where your crew works.",
    noArchived: "No archived jobs",
    noArchivedHint: "When a contract ends, archive the job from its editor."
  },
  editor: {
    add: "Add job",
    edit: "Edit job",
    site: "Site",
    name: "Job name",
    customer: "Customer",
    jobNumber: "Job number",
    address: "Address",
    location: "Location and geofence",
    coordinatesPlaceholder: "Latitude, longitude",
    coordinatesHint: "In a map app, press and hold the building, then paste its coordinates or link here.",
    usePosition: "Use my position",
    positionAccuracy: "Your position is accurate to {{accuracy}}. Check the pin on the map.",
    pinMoved: "The pin moves {{distance}} when you save. Past punches do not change.",
    geofence: "Geofence radius (meters)",
    geofenceHint: "A punch outside this circle is saved and flagged.",
    timeZone: "Time zone",
    timeZoneAutomatic: "From the coordinates",
    timeZoneDiffers: "The pin is in another time zone, where it is now {{time}}.",
    useTimeZone: "Use it",
    afterSaving: "Save the job, then open it again to add site instructions and scheduled work."
  },
  archive: {
    action: "Archive job",
    notice: "This job is archived.",
    explanation:
      "The job leaves everyone's lists. Its punches, tickets, inspections and invoices are kept, and you can restore it later.",
    shiftCount_one: "{{count}} future shift will be cancelled",
    shiftCount_other: "{{count}} future shifts will be cancelled",
    employeeCount_one: "This affects {{count}} person.",
    employeeCount_other: "This affects {{count}} people.",
    noShifts: "There are no future shifts to cancel.",
    openShift: "Open shift",
    moreShifts: "And {{count}} more",
    done: "Job archived",
    restore: "Restore",
    restored: "Job restored. Its cancelled shifts stay cancelled."
  },
  errors: {
    job_number_taken: "Another job already has this number.",
    invalid_extension: "Use digits.",
    phone_or_email_required: "Enter a phone number or an e-mail address.",
    invalid_coordinates: "Enter the latitude and then the longitude, like 41.8796, -87.6318.",
    coordinates_out_of_range: "Latitude goes first, from -90 to 90. Longitude is from -180 to 180.",
    link_without_coordinates:
      "This link holds no coordinates. Open it, press and hold the building, and copy the two numbers."
  }
};
