import { createNotFoundError, HttpError } from "@crewpost/core/api/errors";
import { isApprovalCurrent } from "@crewpost/core/hours/approvalState";
import { type hoursRoutes, timeReviewTopic } from "@crewpost/core/hours/routes";
import type { TimesheetRow } from "@crewpost/core/hours/schemas";
import { canManageTimeOf } from "@crewpost/core/hours/timeRecords";
import { buildTimesheetRows } from "@crewpost/core/hours/timesheetRows";
import { getPayPeriod } from "@crewpost/core/hours/workweeks";
import { getLocalDate } from "@crewpost/core/time/zones";
import { matchesJobScope } from "../../shared/authorization/scope";
import type { HandlerContext, MemberContext } from "../../shared/http/bindRoute";
import { incrementPunchVersions } from "./incrementPunchVersions";
import { incrementTimesheetVersions } from "./incrementTimesheetVersions";
import { insertTimeEvents, type NewTimeEvent } from "./insertTimeEvents";
import { loadEmployeeRecords } from "./loadTimeRecords";
import { getEmployee, requireManageableTime } from "./timekeepingScope";
import { iterateTimesheets, resolveJobIds } from "./timesheetBatches";

type EmptyResponse = Record<string, never>;

function createChangedError(rowId: string): HttpError {
  return new HttpError(409, "entry_changed", `timesheet row ${rowId} has changed since the caller read it`);
}

/** Locks the employee's punches, announces a review, and returns the current row of an entry or an unworked shift. */
async function beginReview(
  context: MemberContext,
  kind: "entry" | "no_punch",
  id: string
): Promise<{ row: TimesheetRow; employeeId: string }> {
  const { db, member, now } = context;
  const [table, startColumn] =
    kind === "entry" ? (["punches", "at"] as const) : (["shifts", "startAt"] as const);
  const source = await db
    .selectFrom(table)
    .select(["employeeId", "jobId", `${startColumn} as start`])
    .where("id", "=", id)
    .where(matchesJobScope(member, table))
    .executeTakeFirst();
  if (!source?.employeeId) throw createNotFoundError("timesheet row", id);
  const { employeeId, jobId, start } = source;
  requireManageableTime(member, employeeId);

  await incrementPunchVersions(db, [employeeId]);
  const date = getLocalDate(start, "UTC");
  const range = { from: date, to: date };
  const records = await loadEmployeeRecords(db, await getEmployee(db, member, employeeId, range), range);
  const row = buildTimesheetRows(records, now).find((candidate) => candidate.id === id);
  if (row?.kind !== kind) throw createChangedError(id);
  context.publishChange(timeReviewTopic, { jobId, membershipIds: [employeeId] });
  return { row, employeeId };
}

function describeInPunch({ id, start, jobId }: TimesheetRow): Pick<NewTimeEvent, "punchId" | "punchValues"> {
  return { punchId: id, punchValues: { at: start, jobId: jobId as string, outReason: null } };
}

function buildApprovalEvent(row: TimesheetRow): NewTimeEvent {
  const { start, paidUntil, exceptions } = row;
  return { ...describeInPunch(row), action: "approved", approval: { start, paidUntil, exceptions } };
}

export async function approveEntry(
  context: HandlerContext<typeof hoursRoutes.approveEntry>
): Promise<EmptyResponse> {
  const { row } = await beginReview(context, "entry", context.params.entryId);
  if (!row.end) throw new HttpError(409, "entry_open", `entry ${row.id} has no "out" punch`);
  if (row.exceptions.includes("correction"))
    throw new HttpError(409, "correction_pending", `entry ${row.id} has an unanswered correction`);
  if (!isApprovalCurrent(context.body, row)) throw createChangedError(row.id);
  if (row.status !== "approved") await insertTimeEvents(context, [buildApprovalEvent(row)]);
  return {};
}

export async function reopenEntry(
  context: HandlerContext<typeof hoursRoutes.reopenEntry>
): Promise<EmptyResponse> {
  const { row } = await beginReview(context, "entry", context.params.entryId);
  if (row.isLocked)
    await insertTimeEvents(context, [{ ...describeInPunch(row), action: "reopened", ...context.body }]);
  return {};
}

export async function reviewShift(
  context: HandlerContext<typeof hoursRoutes.reviewShift>
): Promise<EmptyResponse> {
  const { db, member, body, now } = context;
  const { employeeId } = await beginReview(context, "no_punch", body.shiftId);
  await db
    .insertInto("shiftReviews")
    .values({ ...body, employeeId, orgId: member.orgId, actorId: member.id, createdAt: now })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  return {};
}

/** Takes no locks, so nobody's punch waits for it. If an entry changes meanwhile, its approval reads as lapsed. */
export async function approveWeek(
  context: HandlerContext<typeof hoursRoutes.approveWeek>
): Promise<{ approvedCount: number }> {
  const { db, member, body } = context;
  const period = getPayPeriod(body, member.organisation);
  const jobIds = await resolveJobIds(context, body.jobId);
  const membershipIds: string[] = [];
  let approvedCount = 0;
  for await (const batch of iterateTimesheets(context, { period, jobIds })) {
    const events: NewTimeEvent[] = [];
    for (const { employeeId, rows } of batch.flatMap(({ timesheets }) => timesheets)) {
      const readyRows = rows.filter(({ status }) => status === "ready");
      if (readyRows.length === 0 || !canManageTimeOf(member, employeeId)) continue;
      membershipIds.push(employeeId);
      events.push(...readyRows.map(buildApprovalEvent));
    }
    await insertTimeEvents(context, events);
    approvedCount += events.length;
  }
  await incrementTimesheetVersions(db, membershipIds);
  context.publishChange(timeReviewTopic, { jobId: body.jobId, membershipIds });
  return { approvedCount };
}
