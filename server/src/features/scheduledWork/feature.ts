import { createNotFoundError, HttpError } from "@crewpost/core/api/errors";
import { jobTopic } from "@crewpost/core/jobs/routes";
import { scheduledWorkRoutes } from "@crewpost/core/scheduledWork/routes";
import { maxScheduledWorkPerJob } from "@crewpost/core/scheduledWork/schemas";
import { getJobInScope, matchesJobScope } from "../../shared/authorization/scope";
import type { ServerFeature } from "../../shared/feature";
import { bindRoute } from "../../shared/http/bindRoute";

export const scheduledWorkFeature: ServerFeature = {
  routes: [
    bindRoute(scheduledWorkRoutes.createScheduledWork, async ({ db, member, body, publishChange }) => {
      const { id: jobId, orgId } = await getJobInScope(db, member, body.jobId);
      const existingRows = await db
        .selectFrom("scheduledWork")
        .select("id")
        .where("jobId", "=", jobId)
        .execute();
      if (existingRows.length >= maxScheduledWorkPerJob) {
        throw new HttpError(
          400,
          "scheduled_work_limit",
          `job ${jobId} already has the maximum of ${maxScheduledWorkPerJob} scheduled work items`
        );
      }
      publishChange(jobTopic, { jobId });
      return db
        .insertInto("scheduledWork")
        .values({ ...body, orgId })
        .returningAll()
        .executeTakeFirstOrThrow();
    }),

    bindRoute(
      scheduledWorkRoutes.updateScheduledWork,
      async ({ db, member, params, body, publishChange }) => {
        const work = await db
          .updateTable("scheduledWork")
          .set(body)
          .where("id", "=", params.id)
          .where(matchesJobScope(member, "scheduledWork"))
          .returningAll()
          .executeTakeFirstOrThrow(() => createNotFoundError("scheduled work", params.id));
        publishChange(jobTopic, { jobId: work.jobId });
        return work;
      }
    ),

    bindRoute(scheduledWorkRoutes.deleteScheduledWork, async ({ db, member, params, publishChange }) => {
      const { jobId } = await db
        .deleteFrom("scheduledWork")
        .where("id", "=", params.id)
        .where(matchesJobScope(member, "scheduledWork"))
        .returning("jobId")
        .executeTakeFirstOrThrow(() => createNotFoundError("scheduled work", params.id));
      publishChange(jobTopic, { jobId });
      return {};
    })
  ]
};
