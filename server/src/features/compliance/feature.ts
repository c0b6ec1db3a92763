import { createNotFoundError, HttpError } from "@crewpost/core/api/errors";
import { complianceRoutes, credentialTopic } from "@crewpost/core/compliance/routes";
import { getEmployeeInScope } from "../../shared/authorization/scope";
import type { ServerFeature } from "../../shared/feature";
import { bindRoute } from "../../shared/http/bindRoute";
import { addCredentialStatus, listCompliance, listCredentials } from "./complianceQueries";

const maxCredentialCount = 50;

export const complianceFeature: ServerFeature = {
  routes: [
    bindRoute(complianceRoutes.listCompliance, (context) => listCompliance(context, context.query)),

    bindRoute(complianceRoutes.getEmployeeCompliance, async (context) => {
      const employee = await getEmployeeInScope(context.db, context.member, context.params.employeeId);
      return { ...employee, credentials: await listCredentials(context, [employee.id]) };
    }),

    bindRoute(complianceRoutes.createCredential, async (context) => {
      const { db, member, body } = context;
      await getEmployeeInScope(db, member, body.employeeId);
      if ((await listCredentials(context, [body.employeeId])).length >= maxCredentialCount) {
        throw new HttpError(
          409,
          "too_many_credentials",
          `employee ${body.employeeId} has the limit of ${maxCredentialCount} credentials`
        );
      }
      await db
        .insertInto("credentials")
        .values({ ...body, orgId: member.orgId })
        .execute();
      context.publishChange(credentialTopic);
      return addCredentialStatus(context, body);
    }),

    bindRoute(complianceRoutes.updateCredential, async (context) => {
      const { db, member, params, body } = context;
      const credential = await db
        .updateTable("credentials")
        .set(body)
        .where("orgId", "=", member.orgId)
        .where("id", "=", params.id)
        .returningAll()
        .executeTakeFirstOrThrow(() => createNotFoundError("credential", params.id));
      context.publishChange(credentialTopic);
      return addCredentialStatus(context, credential);
    }),

    bindRoute(complianceRoutes.deleteCredential, async ({ db, member, params, publishChange }) => {
      await db
        .deleteFrom("credentials")
        .where("orgId", "=", member.orgId)
        .where("id", "=", params.id)
        .returning("id")
        .executeTakeFirstOrThrow(() => createNotFoundError("credential", params.id));
      publishChange(credentialTopic);
      return {};
    })
  ]
};
