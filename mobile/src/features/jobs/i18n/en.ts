export const en = {
  admin: {
    subtitle: "Sites, geofences and budgets",
    empty: "No jobs yet",
    emptyHint: "Add the first site where your crew works."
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
    lat: "Latitude",
    lng: "Longitude",
    geofence: "Geofence radius (meters)",
    geofenceHint: "A punch outside this circle is saved and flagged.",
    timeZone: "Time zone",
    timeZoneAutomatic: "From the coordinates"
  },
  errors: { job_number_taken: "Another job already has this number." }
};
