import type { Page, PageQuery } from "@crewpost/core/api/list";
import { acknowledgementTopic } from "@crewpost/core/instructions/routes";
import type { InstructionReader } from "@crewpost/core/instructions/schemas";
import { shiftScopeMarginHours } from "@crewpost/core/schedule/shiftMatching";
import { widenInterval } from "@crewpost/core/schedule/shiftTimes";
import { clampToNow } from "@crewpost/core/time/clampToNow";
import { hourMs } from "@crewpost/core/time/durations";
import { getWorkedJob } from "../../shared/authorization/getWorkedJob";
import { getJobInScope } from "../../shared/authorization/scope";
import { fetchPage } from "../../shared/database/fetchPage";
import type { MemberContext } from "../../shared/http/bindRoute";
import { matchesInterval } from "../schedule/shiftColumns";

export async function recordAcknowledgement(
  context: MemberContext,
  jobId: string,
  { version, deviceTime }: { version: number; deviceTime: string }
): Promise<void> {
  const { db, member, now } = context;
  await getWorkedJob(db, member, jobId);
  const acknowledgedAt = clampToNow(deviceTime, now);
  await db
    .insertInto("instructionAcknowledgements")
    .values({ orgId: member.orgId, jobId, employeeId: member.id, version, acknowledgedAt, receivedAt: now })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  context.publishChange(acknowledgementTopic, { jobId, membershipIds: [member.id] });
}

/** The active staff who can read the job's instructions, by assignment or by a nearby shift. */
export async function listInstructionReaders(
  { db, member, now }: MemberContext,
  jobId: string,
  pageQuery: PageQuery
): Promise<Page<InstructionReader>> {
  await getJobInScope(db, member, jobId);
  const marginMs = shiftScopeMarginHours * hourMs;
  const workerIds = db
    .selectFrom("shifts")
    .select("employeeId")
    .where("jobId", "=", jobId)
    .where(matchesInterval(widenInterval({ start: now, end: now }, marginMs)))
    .union(db.selectFrom("membershipJobs").select("membershipId as employeeId").where("jobId", "=", jobId));
  const readers = db
    .selectFrom("memberships")
    .leftJoinLateral(
      (eb) =>
        eb
          .selectFrom("instructionAcknowledgements")
          .select(["version", "acknowledgedAt"])
          .where("jobId", "=", jobId)
          .whereRef("employeeId", "=", "memberships.id")
          .orderBy("version", "desc")
          .limit(1)
          .as("latest"),
      (join) => join.onTrue()
    )
    .select([
      "id",
      "name",
      "acknowledgedAt",
      (eb) => eb.fn.coalesce("latest.version", eb.lit(0)).as("acknowledgedVersion")
    ])
    .where("id", "in", workerIds)
    .where("role", "<>", "customer")
    .where("active", "=", true)
    .where((eb) => eb(eb.val("jobs.view"), "=", eb.fn.any("grants")));
  return fetchPage(readers, pageQuery, ["sortName", "id"]);
}
