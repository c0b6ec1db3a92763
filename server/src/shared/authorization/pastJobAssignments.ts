import { addMilliseconds, dayMs } from "@crewpost/core/time/durations";
import { sql } from "kysely";
import { isAnyOf } from "../database/expressions";
import type { MemberContext } from "../http/bindRoute";

/** The client chooses `deviceTime`, so only this limit ends a past assignment's effect. */
const maxSyncDelayDays = 30;

/** Call it before replacing the jobs of `membershipIds`. */
export async function recordPastJobAssignments(
  { db, member, now }: MemberContext,
  membershipIds: readonly string[]
): Promise<void> {
  await db
    .insertInto("pastJobAssignments")
    .columns(["orgId", "membershipId", "jobId", "replacedAt"])
    .expression(
      db
        .selectFrom("membershipJobs")
        .select(["orgId", "membershipId", "jobId", sql`${now}::timestamptz`.as("replacedAt")])
        .where("orgId", "=", member.orgId)
        .where(isAnyOf("membershipId", membershipIds))
    )
    .onConflict((conflict) => conflict.columns(["membershipId", "jobId"]).doUpdateSet({ replacedAt: now }))
    .execute();
}

/**
 * The context for a queued write: its scope also has the jobs that were taken from the member after `body.deviceTime`.
 * Use it only where the response holds no more than what the member had on their phone.
 */
export async function includePastJobs<Context extends MemberContext & { body: { deviceTime: string } }>(
  context: Context
): Promise<Context> {
  const { db, member, now, body } = context;
  if (!member.jobIds) return context;
  const assignments = await db
    .selectFrom("pastJobAssignments")
    .select("jobId")
    .where("membershipId", "=", member.id)
    .where("replacedAt", ">", body.deviceTime)
    .where("replacedAt", ">", addMilliseconds(now, -maxSyncDelayDays * dayMs))
    .execute();
  const jobIds = [...member.jobIds, ...assignments.map(({ jobId }) => jobId)];
  return { ...context, member: { ...member, jobIds } };
}
