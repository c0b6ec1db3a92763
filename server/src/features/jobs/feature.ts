import { jobRoutes, jobTopic } from "@crewpost/core/jobs/routes";
import type { JobFields } from "@crewpost/core/jobs/schemas";
import lookUpTimeZone from "@photostructure/tz-lookup";
import { getJobInScope, includeShiftJobs } from "../../shared/authorization/scope";
import type { ServerFeature } from "../../shared/feature";
import { bindRoute } from "../../shared/http/bindRoute";
import { revalidateMemberSockets } from "../../shared/realtime/revalidateMemberSockets";
import { findPinSuggestion } from "./findPinSuggestion";
import { previewArchive, setJobArchived } from "./jobArchive";
import { getJob, listJobs, listJobSummaries, listOfflineJobs } from "./jobQueries";

/** The columns whose stored value differs from the request's. */
function deriveColumns({ timezone, lat, lng, contacts }: JobFields): {
  timezone: string;
  contacts: string | undefined;
} {
  return { timezone: timezone ?? lookUpTimeZone(lat, lng), contacts: contacts && JSON.stringify(contacts) };
}

export const jobsFeature: ServerFeature = {
  routes: [
    bindRoute(jobRoutes.listJobs, ({ db, member, query }) => listJobs(db, member, query)),

    bindRoute(jobRoutes.listJobOptions, ({ db, member, query }) => listJobSummaries(db, member, query)),

    bindRoute(jobRoutes.listJobSummaries, ({ db, member, query }) =>
      listJobSummaries(db, includeShiftJobs(member), query)
    ),

    bindRoute(jobRoutes.listOfflineJobs, async ({ db, member }) => ({
      items: await listOfflineJobs(db, member),
      nextCursor: null
    })),

    bindRoute(jobRoutes.getJob, ({ db, member, params }) => getJob(db, member, params.id)),

    bindRoute(jobRoutes.createJob, async (context) => {
      const { db, member, body } = context;
      await db
        .insertInto("jobs")
        .values({ ...body, orgId: member.orgId, ...deriveColumns(body) })
        .execute();
      await revalidateMemberSockets(context, "customerAccountId", [body.customerAccountId]);
      context.publishChange(jobTopic, { jobId: body.id });
      return getJob(db, member, body.id);
    }),

    bindRoute(jobRoutes.updateJob, async (context) => {
      const { db, member, params, body } = context;
      // Without the lock, two concurrent edits would both report the same change of zone.
      await db
        .selectFrom("jobs")
        .select("id")
        .where((eb) => eb.and({ id: params.id, orgId: member.orgId }))
        .forNoKeyUpdate()
        .execute();
      const {
        id,
        customerAccountId,
        timezone: previousTimeZone
      } = await getJobInScope(db, member, params.id);
      const columns = { ...body, ...deriveColumns(body) };
      await db.updateTable("jobs").set(columns).where("id", "=", id).execute();
      if (columns.timezone !== previousTimeZone) {
        const jobs = [{ jobId: id, previousTimeZone, timeZone: columns.timezone }];
        await context.emitEvent("jobTimeZonesChanged", { jobs });
      }
      if (customerAccountId !== body.customerAccountId)
        await revalidateMemberSockets(context, "customerAccountId", [
          customerAccountId,
          body.customerAccountId
        ]);
      context.publishChange(jobTopic, { jobId: id });
      return getJob(db, member, id);
    }),

    bindRoute(jobRoutes.getArchivePreview, (context) => previewArchive(context, context.params.id)),

    bindRoute(jobRoutes.archiveJob, (context) => setJobArchived(context, context.params.id, true)),

    bindRoute(jobRoutes.restoreJob, (context) => setJobArchived(context, context.params.id, false)),

    bindRoute(jobRoutes.getPinSuggestion, async (context) => ({
      suggestion: await findPinSuggestion(context, context.params.id)
    })),

    bindRoute(jobRoutes.lookUpTimeZone, async ({ body }) => ({
      timezone: lookUpTimeZone(body.lat, body.lng)
    })),

    bindRoute(jobRoutes.getMapSettings, async ({ dependencies }) => ({
      tileUrlTemplate: dependencies.config.tileUrlTemplate
    }))
  ],
  constraintErrors: { jobs_job_number_key: { code: "job_number_taken", field: "jobNumber" } }
};
