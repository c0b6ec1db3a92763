/** Selects a row of `shifts` as the API's `Shift`. */
export const shiftColumns = [
  "shifts.id",
  "shifts.jobId",
  "shifts.employeeId",
  "shifts.startAt as start",
  "shifts.endAt as end",
  "shifts.status"
] as const;
