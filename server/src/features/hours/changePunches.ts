import { createNotFoundError } from "@crewpost/core/api/errors";
import { ownPunchTopic, punchTopic } from "@crewpost/core/clock/routes";
import { applyPunchChange, type PunchChangeResult } from "@crewpost/core/hours/applyPunchChange";
import type { PunchChangeInput } from "@crewpost/core/hours/inputSchemas";
import type { DateRange } from "@crewpost/core/hours/timeRecords";
import { addDays } from "@crewpost/core/time/dates";
import { getLocalDate } from "@crewpost/core/time/zones";
import { requireJobsInScope } from "../../shared/authorization/requireJobsInScope";
import { isJobInScope, matchesJobScope } from "../../shared/authorization/scope";
import { isAnyOf } from "../../shared/database/expressions";
import type { MemberContext } from "../../shared/http/bindRoute";
import { incrementPunchVersions } from "./incrementPunchVersions";
import { insertTimeEvents, pickPunchValues } from "./insertTimeEvents";
import { loadEmployeeRecords, loadJobsById, loadPunchEvidence } from "./loadTimeRecords";
import { getEmployee, requireManageableTime } from "./timekeepingScope";

/** The earliest date among the new times and the stored punches that the change names, which must be in scope. */
async function findEarliestDate(
  { db, member, now }: MemberContext,
  { employeeId, operations }: PunchChangeInput
): Promise<string> {
  const storedIds = operations.filter(({ action }) => action !== "add").map(({ punchId }) => punchId);
  const storedPunches = await db
    .selectFrom("punches")
    .select(["id", "at"])
    .where(isAnyOf("id", storedIds))
    .where("employeeId", "=", employeeId)
    .where(matchesJobScope(member, "punches"))
    .execute();
  const missingId = storedIds.find((punchId) => !storedPunches.some(({ id }) => id === punchId));
  if (missingId) throw createNotFoundError("punch", missingId);
  const [earliestAt = now] = [...storedPunches, ...operations]
    .map((item) => ("at" in item && item.at && item.at < now ? item.at : now))
    .sort();
  return getLocalDate(earliestAt, member.organisation.timezone);
}

async function storeChange(
  context: MemberContext,
  { id: changeId, employeeId, reason }: PunchChangeInput,
  { changedPunches, edits }: PunchChangeResult
): Promise<void> {
  const { db, member } = context;
  for (const punch of changedPunches) {
    const isNew = edits.some((edit) => edit.action === "added" && edit.punch.id === punch.id);
    const statement = isNew
      ? db.insertInto("punches").values({ ...punch, orgId: member.orgId })
      : db.updateTable("punches").set(punch).where("id", "=", punch.id);
    await statement.execute();
  }
  await insertTimeEvents(
    context,
    edits.map(({ action, punch, original }) => ({
      changeId,
      reason,
      action,
      punchId: punch.id,
      punchValues: pickPunchValues(punch),
      originalValues: original && pickPunchValues(original)
    }))
  );
  context.publishChange(ownPunchTopic, { membershipIds: [employeeId] });
  for (const { jobId } of [...changedPunches, ...edits.flatMap(({ original }) => original ?? [])])
    context.publishChange(punchTopic, { jobId });
}

/** Applies and stores a supervisor's change. Returns the earliest date that it concerns. */
export async function changePunches(context: MemberContext, input: PunchChangeInput): Promise<string> {
  const { db, member, now } = context;
  const { employeeId, operations } = input;
  const newJobIds = operations.flatMap((operation) => ("jobId" in operation && operation.jobId) || []);
  await requireJobsInScope(db, member, newJobIds);

  const earliestDate = await findEarliestDate(context, input);
  const range: DateRange = { from: addDays(earliestDate, -2), to: getLocalDate(now, "UTC") };
  const employee = await getEmployee(db, member, employeeId, range);
  requireManageableTime(member, employeeId);

  await incrementPunchVersions(db, [employeeId]);
  const records = await loadPunchEvidence(db, await loadEmployeeRecords(db, employee, range));
  const jobsById = new Map([...records.jobsById, ...(await loadJobsById(db, newJobIds))]);
  const result = applyPunchChange(operations, {
    records: { ...records, jobsById },
    now,
    lateThresholdMinutes: member.organisation.lateThresholdMinutes
  });
  // Using a conflict voids punches that the request does not name.
  if (result.edits.some(({ action, punch }) => action === "voided" && !isJobInScope(member, punch.jobId)))
    throw createNotFoundError("a punch replaced by change", input.id);

  await storeChange(context, input, result);
  return earliestDate;
}
