import { randomUUID } from "node:crypto";
import { createFieldError, createNotFoundError, HttpError } from "@crewpost/core/api/errors";
import type { Page } from "@crewpost/core/api/list";
import { exceedsSkewThreshold } from "@crewpost/core/clock/clockOffset";
import type { Punch } from "@crewpost/core/clock/schemas";
import { listAcceptedEntries } from "@crewpost/core/clock/timeEntries";
import { buildEntryOperations, generatePunchIds } from "@crewpost/core/hours/entryOperations";
import { type hoursRoutes, timeReviewTopic } from "@crewpost/core/hours/routes";
import type { TimeCorrection } from "@crewpost/core/hours/schemas";
import { canManageTimeOf } from "@crewpost/core/hours/timeRecords";
import { getElapsedMs, secondMs } from "@crewpost/core/time/durations";
import { getLocalDate } from "@crewpost/core/time/zones";
import { getWorkedJob } from "../../shared/authorization/getWorkedJob";
import { matchesJobScope } from "../../shared/authorization/scope";
import { fetchPage } from "../../shared/database/fetchPage";
import type { HandlerContext, MemberContext } from "../../shared/http/bindRoute";
import { changePunches } from "./changePunches";
import { selectCorrections } from "./correctionQueries";
import { incrementPunchVersions } from "./incrementPunchVersions";
import { incrementTimesheetVersions } from "./incrementTimesheetVersions";
import { notifyEmployee } from "./notifyEmployee";
import { requireManageableTime } from "./timekeepingScope";

/** The entry may have been voided or moved while the request was queued; its supervisor still gets the request. */
function getOwnInPunch({ db, member }: MemberContext, entryId: string): Promise<Pick<Punch, "at" | "jobId">> {
  return db
    .selectFrom("punches")
    .select(["at", "jobId"])
    .where((eb) => eb.and({ id: entryId, employeeId: member.id, type: "in" }))
    .executeTakeFirstOrThrow(() => createNotFoundError("entry", entryId));
}

export async function createCorrection(
  context: HandlerContext<typeof hoursRoutes.createCorrection>
): Promise<TimeCorrection> {
  const { db, member, body, now } = context;
  const { at: start, jobId } = body.entryId
    ? await getOwnInPunch(context, body.entryId)
    : { at: body.inAt as string, jobId: body.jobId };
  const { timezone } = await getWorkedJob(db, member, jobId);
  for (const field of ["inAt", "outAt"] as const) {
    const at = body[field];
    if (at && at > now && exceedsSkewThreshold(getElapsedMs(now, at) / secondMs))
      throw createFieldError(field, "in_the_future", `${field} ${at} is after ${now}`);
  }
  await db
    .insertInto("timeCorrections")
    .values({
      ...body,
      jobId,
      orgId: member.orgId,
      employeeId: member.id,
      date: getLocalDate(start, timezone),
      createdAt: now
    })
    .execute();
  await incrementTimesheetVersions(db, [member.id]);
  context.publishChange(timeReviewTopic, { jobId, membershipIds: [member.id] });
  return selectCorrections(db).where("id", "=", body.id).executeTakeFirstOrThrow();
}

export function listPendingCorrections({
  db,
  member,
  query
}: HandlerContext<typeof hoursRoutes.listPendingCorrections>): Promise<Page<TimeCorrection>> {
  const corrections = selectCorrections(db)
    .where(matchesJobScope(member, "timeCorrections"))
    .where("status", "=", "pending")
    .$if(!canManageTimeOf(member, member.id), (others) => others.where("employeeId", "<>", member.id));
  return fetchPage(corrections, query, ["createdAt", "id"]);
}

async function applyCorrection(
  context: MemberContext,
  correction: TimeCorrection,
  reason: string
): Promise<void> {
  const { db } = context;
  const { id, employeeId, entryId, inAt, outAt } = correction;
  await incrementPunchVersions(db, [employeeId]);
  const entryPunches = db
    .selectFrom("punches")
    .selectAll()
    .where((eb) => eb.and({ employeeId, entryId }));
  const [entry] = entryId ? listAcceptedEntries(await entryPunches.execute()) : [];
  if (!entry && !(inAt && outAt))
    throw new HttpError(409, "entry_voided", `entry ${entryId} of correction ${id} has been voided`);
  const jobId = entry?.inPunch.jobId ?? correction.jobId;
  const operations = buildEntryOperations(entry, { jobId, inAt, outAt }, generatePunchIds(randomUUID));
  if (operations.length > 0)
    await changePunches(context, { id: randomUUID(), employeeId, reason, operations });
}

export async function answerCorrection(
  context: HandlerContext<typeof hoursRoutes.answerCorrection>
): Promise<TimeCorrection> {
  const { db, member, params, body, now } = context;
  const { status, reason } = body;
  const correction = await selectCorrections(db)
    .where("id", "=", params.correctionId)
    .where(matchesJobScope(member, "timeCorrections"))
    .forUpdate()
    .executeTakeFirstOrThrow(() => createNotFoundError("correction", params.correctionId));
  const { id, employeeId, jobId, date } = correction;
  requireManageableTime(member, employeeId);
  if (correction.status !== "pending")
    throw new HttpError(
      409,
      "correction_answered",
      `correction ${id} already has status "${correction.status}"`
    );

  if (status === "accepted") await applyCorrection(context, correction, reason);
  await db
    .updateTable("timeCorrections")
    .set({ status, answer: reason, answeredBy: member.id, answeredAt: now })
    .where("id", "=", id)
    .execute();
  await notifyEmployee(context, status, { employeeId, date, reason });
  context.publishChange(timeReviewTopic, { jobId, membershipIds: [employeeId] });
  return { ...correction, status, answer: reason, answeredByName: member.name };
}
