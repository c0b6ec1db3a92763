import type { Grant } from "@crewpost/core/api/access";
import { sql } from "kysely";
import { selectJobMemberIds } from "../authorization/selectJobMemberIds";
import type { Db } from "../database/database";

/** The membership ids of a job's active supervisors by name, or of the admins if it has none. `grant` narrows both. */
export async function listJobSupervisorIds(db: Db, jobId: string, grant?: Grant): Promise<string[]> {
  const activeMembers = db
    .selectFrom("memberships")
    .select("memberships.id")
    .where("memberships.active", "=", true)
    .where(sql<boolean>`memberships.grants @> ${grant ? [grant] : []}`)
    .orderBy("memberships.sortName");
  const supervisors = await activeMembers
    .innerJoin("membershipJobs", "membershipJobs.membershipId", "memberships.id")
    .where("membershipJobs.jobId", "=", jobId)
    .where("memberships.role", "=", "supervisor")
    .execute();
  const recipients = supervisors.length
    ? supervisors
    : await activeMembers
        .innerJoin("jobs", "jobs.orgId", "memberships.orgId")
        .where("jobs.id", "=", jobId)
        .where("memberships.role", "=", "admin")
        .execute();
  return recipients.map(({ id }) => id);
}

/** The membership ids of the active customers who have the job in scope and hold `grant`. */
export async function listJobCustomerIds(db: Db, jobId: string, grant: Grant): Promise<string[]> {
  const customers = await db
    .selectFrom("memberships")
    .select("id")
    .where("id", "in", selectJobMemberIds([jobId]))
    .where("role", "=", "customer")
    .where("active", "=", true)
    .where(sql<boolean>`${grant} = any(grants)`)
    .execute();
  return customers.map(({ id }) => id);
}
