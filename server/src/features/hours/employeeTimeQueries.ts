import { createFieldError } from "@crewpost/core/api/errors";
import type { Page } from "@crewpost/core/api/list";
import type { Punch } from "@crewpost/core/clock/schemas";
import { listAcceptedEntries } from "@crewpost/core/clock/timeEntries";
import { planConflictUse } from "@crewpost/core/hours/planConflictUse";
import { buildReviewedPunch } from "@crewpost/core/hours/reviewedPunches";
import { type hoursRoutes, timeManagerAccess } from "@crewpost/core/hours/routes";
import type { ListedEntry, Timesheet, TimesheetDay } from "@crewpost/core/hours/schemas";
import { buildPunchState, buildTimeHistory } from "@crewpost/core/hours/timeHistory";
import {
  type DateRange,
  getRecordedJob,
  isInDateRange,
  type TimeRecords
} from "@crewpost/core/hours/timeRecords";
import { buildTimesheetRows } from "@crewpost/core/hours/timesheetRows";
import { buildTimesheet, type JobFilter, redactRows } from "@crewpost/core/hours/timesheets";
import { getWorkweek } from "@crewpost/core/hours/workweeks";
import { getElapsedMs, secondMs } from "@crewpost/core/time/durations";
import { getLocalDate } from "@crewpost/core/time/zones";
import { isJobInScope, requireAccess } from "../../shared/authorization/scope";
import type { HandlerContext, MemberContext } from "../../shared/http/bindRoute";
import { loadEmployeeRecords, loadPunchEvidence } from "./loadTimeRecords";
import { getEmployee } from "./timekeepingScope";

/** People see all of their own time. Another's needs `time.manage`, and shows in full only at the reader's jobs. */
async function readEmployeeRecords(
  { db, member }: MemberContext,
  employeeId: string,
  range: DateRange
): Promise<{ records: TimeRecords; isJobVisible: JobFilter }> {
  const isOwn = employeeId === member.id;
  if (!isOwn) requireAccess(member, timeManagerAccess);
  const employee = await getEmployee(db, member, employeeId, range);
  return {
    records: await loadEmployeeRecords(db, employee, range),
    isJobVisible: (jobId) => isOwn || isJobInScope(member, jobId)
  };
}

export async function listTimeEntries(
  context: HandlerContext<typeof hoursRoutes.listTimeEntries>
): Promise<Page<ListedEntry>> {
  const { db, query } = context;
  const { records, isJobVisible } = await readEmployeeRecords(context, query.employeeId, query);
  const { punches } = await loadPunchEvidence(db, records);
  const presentPunch = (punch: Punch): ListedEntry["inPunch"] =>
    isJobVisible(punch.jobId)
      ? buildReviewedPunch(punch, records.events)
      : { type: punch.type, at: punch.at };
  const entries = listAcceptedEntries(punches)
    .map(({ inPunch, outPunch }) => ({
      id: inPunch.id,
      jobId: isJobVisible(inPunch.jobId) ? inPunch.jobId : null,
      shiftId: isJobVisible(inPunch.jobId) ? inPunch.shiftId : null,
      date: getLocalDate(inPunch.at, getRecordedJob(records, inPunch.jobId).timezone),
      inPunch: presentPunch(inPunch),
      outPunch: outPunch && presentPunch(outPunch),
      durationSeconds: outPunch && getElapsedMs(inPunch.at, outPunch.at) / secondMs
    }))
    .filter(({ date }) => isInDateRange(date, query));

  // The range bounds the entries, so they are paged in memory. A cursor is the id of the next page's first entry.
  const firstIndex = query.cursor ? entries.findIndex(({ id }) => id === query.cursor) : 0;
  if (firstIndex < 0) throw createFieldError("cursor", "invalid_input", "cursor names no entry in the range");
  const endIndex = firstIndex + query.limit;
  return { items: entries.slice(firstIndex, endIndex), nextCursor: entries[endIndex]?.id ?? null };
}

export async function getTimesheet(
  context: HandlerContext<typeof hoursRoutes.getTimesheet>
): Promise<Timesheet> {
  const { member, params, query, now } = context;
  const workweek = getWorkweek(query.weekStart, member.organisation);
  const { records, isJobVisible } = await readEmployeeRecords(context, params.employeeId, workweek);
  const rows = redactRows(buildTimesheetRows(records, now), isJobVisible);
  const timesheet = buildTimesheet(records.employee, rows, workweek, now);
  return { ...timesheet, ...buildTimeHistory(records, timesheet.rows, workweek, isJobVisible) };
}

function listConflictUses(
  records: TimeRecords,
  punches: readonly Punch[],
  isJobVisible: JobFilter
): TimesheetDay["conflictUses"] {
  return punches.flatMap((punch) => {
    const plan = punch.status === "conflict" && planConflictUse(punch, records.punches);
    if (!plan || !plan.replacedPunches.every(({ jobId }) => isJobVisible(jobId))) return [];
    const replacedPunches = plan.replacedPunches.map((values) =>
      buildPunchState(records, values, isJobVisible)
    );
    return { punchId: punch.id, replacedPunches };
  });
}

export async function getTimesheetDay(
  context: HandlerContext<typeof hoursRoutes.getTimesheetDay>
): Promise<TimesheetDay> {
  const { date } = context.query;
  const range = { from: date, to: date };
  const { records, isJobVisible } = await readEmployeeRecords(context, context.params.employeeId, range);
  const rows = redactRows(buildTimesheetRows(records, context.now), isJobVisible).filter(
    (row) => row.date === date
  );
  const punches = (await loadPunchEvidence(context.db, records)).punches.filter((punch) =>
    rows.some(({ id, jobId }) => jobId !== null && id === (punch.entryId ?? punch.id))
  );
  const { id: employeeId, name: employeeName, employeeNumber } = records.employee;
  return {
    employeeId,
    employeeName,
    employeeNumber,
    date,
    rows,
    ...buildTimeHistory(records, rows, range, isJobVisible),
    punches: punches.map((punch) => buildReviewedPunch(punch, records.events)),
    jobs: [...records.jobsById.values()].filter(({ id }) => rows.some(({ jobId }) => jobId === id)),
    conflictUses: listConflictUses(records, punches, isJobVisible)
  };
}
