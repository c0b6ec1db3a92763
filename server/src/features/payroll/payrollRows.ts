// The files are in English whatever the user's language, because payroll imports match on their headers.
import { addSeconds, convertToHours, sumPaidSeconds } from "@crewpost/core/hours/paidTime";
import type { TimeException, TimesheetListItem, TimesheetRow } from "@crewpost/core/hours/schemas";
import { summarizeTimesheets } from "@crewpost/core/hours/summarizeTimesheets";
import { type DateRange, getRecordedJob, type TimeRecords } from "@crewpost/core/hours/timeRecords";
import { isOpenEntry } from "@crewpost/core/hours/timesheets";
import { getLocalDateTime } from "@crewpost/core/time/zones";
import type { CsvRow } from "../../shared/csv/createCsvFile";
import type { EmployeeTimesheets } from "../hours/timesheetBatches";

const exceptionNames: Record<TimeException, string> = {
  missing_out: "Missing clock-out",
  no_punch: "Shift with no punch",
  correction: "Correction request",
  conflict: "Conflicting punch",
  accepted_after_edit: "Punch accepted after an edit",
  outside_geofence: "Outside the geofence",
  no_location: "No location",
  low_accuracy: "Low accuracy",
  mock_location: "Simulated location",
  clock_skew: "Phone clock was wrong",
  late: "Late",
  self_reported: "Time typed in",
  no_return: "No return from break or travel",
  travel_to_same_job: "Travel to the same job",
  travel_over_voided_entry: "Travel over a voided entry",
  unpaid_gap: "Unpaid gap between jobs",
  immediate_return: "Out and straight back in",
  approval_lapsed: "Approval lapsed"
};

function describeExceptions(rows: readonly TimesheetRow[]): string {
  const exceptions = new Set(rows.flatMap((row) => row.exceptions));
  return [...exceptions].map((exception) => exceptionNames[exception]).join("; ");
}

export const totalsHeader = [
  "Employee number",
  "Employee",
  "Period start",
  "Period end",
  "Regular hours",
  "Overtime hours",
  "Total hours",
  "Unapproved hours",
  "Status",
  "Open entries",
  "Exception count",
  "Exceptions"
];

export function buildTotalsRow(
  { records: { employee }, timesheets }: EmployeeTimesheets,
  period: DateRange
): CsvRow {
  const { rows, paidSeconds, unapprovedSeconds, openCount, exceptionCount } = summarizeTimesheets(timesheets);
  const totalHours = convertToHours(paidSeconds, 2);
  const overtimeHours = convertToHours(
    addSeconds(...timesheets.map(({ overtimeSeconds }) => overtimeSeconds)),
    2
  );
  const isApproved = rows.every(({ status }) => status === "approved" || status === "reviewed");
  return [
    employee.employeeNumber,
    employee.name,
    period.from,
    period.to,
    // The difference of the rounded figures, so that the three columns agree.
    Number((totalHours - overtimeHours).toFixed(2)),
    overtimeHours,
    totalHours,
    convertToHours(unapprovedSeconds, 2),
    isApproved ? "Approved" : "Unapproved",
    openCount,
    exceptionCount,
    describeExceptions(rows)
  ];
}

export const detailHeader = [
  "Employee number",
  "Employee",
  "Workweek",
  "Date",
  "Job number",
  "Job",
  "Type",
  "Start",
  "End",
  "Time zone",
  "Worked hours",
  "Paid break hours",
  "Paid travel hours",
  "Paid hours",
  "Status",
  "Exceptions",
  "Edited by",
  "Reason"
];

function describeStatus(row: TimesheetRow): string {
  if (row.kind !== "entry") return row.status === "reviewed" ? "Not worked" : "Not counted";
  if (isOpenEntry(row)) return "Open";
  return row.isLocked ? "Approved" : "Unapproved";
}

function buildDetailRow(records: TimeRecords, timesheet: TimesheetListItem, row: TimesheetRow): CsvRow {
  const formatInstant = (instant: string): string =>
    getLocalDateTime(instant, row.timezone).replace("T", " ");
  const paidSeconds = sumPaidSeconds([row], timesheet);
  const gapSeconds = row.end ? sumPaidSeconds([{ start: row.end, paidUntil: row.paidUntil }], timesheet) : 0;
  const durationsInSeconds = [
    paidSeconds - gapSeconds,
    row.gap?.reason === "break" ? gapSeconds : 0,
    row.gap?.reason === "travel" ? gapSeconds : 0,
    paidSeconds
  ];
  return [
    timesheet.employeeNumber,
    timesheet.employeeName,
    timesheet.weekStart,
    row.date,
    row.jobId && getRecordedJob(records, row.jobId).jobNumber,
    row.jobName,
    row.kind === "entry" ? "Entry" : exceptionNames[row.kind],
    formatInstant(row.start),
    row.end && formatInstant(row.end),
    row.timezone,
    // Four decimals keep the sum of a period's rows within a hundredth of an hour of its total.
    ...durationsInSeconds.map((seconds) => convertToHours(seconds, 4)),
    describeStatus(row),
    describeExceptions([row]),
    row.lastReview?.actorName,
    row.lastReview?.reason
  ];
}

/** An entry that crosses into another workweek has a row in each, with that workweek's share of the hours. */
export function buildDetailRows({ records, timesheets }: EmployeeTimesheets): CsvRow[] {
  return timesheets.flatMap((timesheet) =>
    timesheet.rows.map((row) => buildDetailRow(records, timesheet, row))
  );
}
