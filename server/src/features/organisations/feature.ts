import { organisationRoutes, organisationTopic } from "@crewpost/core/organisations/routes";
import { recordAuditEvents } from "../../shared/audit/recordAuditEvents";
import type { ServerFeature } from "../../shared/feature";
import { bindRoute } from "../../shared/http/bindRoute";

export const organisationsFeature: ServerFeature = {
  routes: [
    bindRoute(organisationRoutes.getSettings, async ({ member }) => member.organisation),

    bindRoute(organisationRoutes.updateSettings, async (context) => {
      const { db, member, body } = context;
      await recordAuditEvents(context, [
        { action: "organisation.updated", subjectId: member.orgId, details: body }
      ]);
      context.publishChange(organisationTopic);
      return db
        .updateTable("organisations")
        .set(body)
        .where("id", "=", member.orgId)
        .returningAll()
        .executeTakeFirstOrThrow();
    })
  ]
};
