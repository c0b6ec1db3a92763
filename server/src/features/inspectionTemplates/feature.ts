import {
  inspectionScheduleTopic,
  inspectionTemplateRoutes,
  inspectionTemplateTopic
} from "@crewpost/core/inspectionTemplates/routes";
import { getJobInScope } from "../../shared/authorization/scope";
import type { ServerFeature } from "../../shared/feature";
import { bindRoute } from "../../shared/http/bindRoute";
import { listSchedules, setSchedules } from "./schedules";
import { getTemplate, listTemplates } from "./templateQueries";
import { createTemplate, updateTemplate } from "./templateWrites";

export const inspectionTemplatesFeature: ServerFeature = {
  routes: [
    bindRoute(inspectionTemplateRoutes.listTemplates, ({ db, member, query }) =>
      listTemplates(db, member, query)
    ),

    bindRoute(inspectionTemplateRoutes.getTemplate, ({ db, member, params }) =>
      getTemplate(db, member.orgId, params.id)
    ),

    bindRoute(inspectionTemplateRoutes.createTemplate, (context) =>
      createTemplate(context, context.body.id, context.body)
    ),

    bindRoute(inspectionTemplateRoutes.updateTemplate, (context) =>
      updateTemplate(context, context.params.id, context.body)
    ),

    bindRoute(inspectionTemplateRoutes.setTemplateArchived, async (context) => {
      const { db, member, params, body, now } = context;
      const template = await getTemplate(db, member.orgId, params.id);
      const archivedAt = body.archived ? (template.archivedAt ?? now) : null;
      await db.updateTable("inspectionTemplates").set({ archivedAt }).where("id", "=", template.id).execute();
      context.publishChange(inspectionTemplateTopic);
      return { ...template, archivedAt };
    }),

    bindRoute(inspectionTemplateRoutes.listSchedules, (context) => listSchedules(context, context.query)),

    bindRoute(inspectionTemplateRoutes.setSchedules, async (context) => {
      await setSchedules(context, context.body);
      return {};
    }),

    bindRoute(inspectionTemplateRoutes.deleteSchedule, async ({ db, member, params, publishChange }) => {
      const { id: jobId } = await getJobInScope(db, member, params.jobId);
      await db
        .deleteFrom("inspectionSchedules")
        .where("orgId", "=", member.orgId)
        .where("jobId", "=", jobId)
        .execute();
      publishChange(inspectionScheduleTopic, { jobId });
      return {};
    })
  ]
};
