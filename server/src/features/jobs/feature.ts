import { jobRoutes, jobTopic } from "@crewpost/core/jobs/routes";
import type { JobFields } from "@crewpost/core/jobs/schemas";
import lookUpTimeZone from "@photostructure/tz-lookup";
import { getJobInScope, matchesJobScope } from "../../shared/authorization/scope";
import { fetchPage } from "../../shared/database/fetchPage";
import type { ServerFeature } from "../../shared/feature";
import { bindRoute, type MemberContext } from "../../shared/http/bindRoute";
import { getJob, listJobs } from "./jobQueries";

function resolveTimeZone({ timezone, lat, lng }: JobFields): string {
  return timezone ?? lookUpTimeZone(lat, lng);
}

/** A customer's scope is their account's jobs, and their sockets hold a copy of it. */
async function revalidateCustomerSockets(
  { db, revalidateSockets }: MemberContext,
  customerAccountIds: string[]
): Promise<void> {
  const customers = await db
    .selectFrom("memberships")
    .select("userId")
    .where("customerAccountId", "in", customerAccountIds)
    .execute();
  customers.forEach(revalidateSockets);
}

export const jobsFeature: ServerFeature = {
  routes: [
    bindRoute(jobRoutes.listJobs, ({ db, member, query }) => listJobs(db, member, query)),

    bindRoute(jobRoutes.listJobOptions, ({ db, member, query }) => {
      const jobs = db
        .selectFrom("jobs")
        .innerJoin("customerAccounts", "customerAccounts.id", "jobs.customerAccountId")
        .select([
          "jobs.id",
          "jobs.name",
          "jobNumber",
          "timezone",
          "customerAccountId",
          "customerAccounts.name as customerName"
        ])
        .where(matchesJobScope(member, "jobs", "id"))
        .where("archivedAt", "is", null);
      return fetchPage(jobs, query, ["jobs.sortName", "jobs.id"]);
    }),

    bindRoute(jobRoutes.getJob, ({ db, member, params }) => getJob(db, member, params.id)),

    bindRoute(jobRoutes.createJob, async (context) => {
      const { db, member, body } = context;
      await db
        .insertInto("jobs")
        .values({ ...body, orgId: member.orgId, timezone: resolveTimeZone(body) })
        .execute();
      await revalidateCustomerSockets(context, [body.customerAccountId]);
      context.publishChange(jobTopic, { jobId: body.id });
      return getJob(db, member, body.id);
    }),

    bindRoute(jobRoutes.updateJob, async (context) => {
      const { db, member, params, body } = context;
      const { id, customerAccountId } = await getJobInScope(db, member, params.id);
      await db
        .updateTable("jobs")
        .set({ ...body, timezone: resolveTimeZone(body) })
        .where("id", "=", id)
        .execute();
      if (customerAccountId !== body.customerAccountId)
        await revalidateCustomerSockets(context, [customerAccountId, body.customerAccountId]);
      context.publishChange(jobTopic, { jobId: id });
      return getJob(db, member, id);
    })
  ],
  constraintErrors: { jobs_job_number_key: { code: "job_number_taken", field: "jobNumber" } }
};
