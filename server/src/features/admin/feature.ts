import { adminRoutes } from "@crewpost/core/admin/routes";
import type { ServerFeature } from "../../shared/feature";
import { bindRoute } from "../../shared/http/bindRoute";

type SetupTable = "customerAccounts" | "jobs" | "memberships" | "shifts" | "inspectionTemplates";

export const adminFeature: ServerFeature = {
  routes: [
    bindRoute(adminRoutes.getSetupProgress, async ({ db, member }) => {
      async function hasRows(table: SetupTable, minCount = 1): Promise<boolean> {
        const query = db.selectFrom(table).select("orgId").where("orgId", "=", member.orgId).limit(minCount);
        return (await query.execute()).length === minCount;
      }
      return {
        customer: await hasRows("customerAccounts"),
        job: await hasRows("jobs"),
        // A new organisation already has its first admin.
        person: await hasRows("memberships", 2),
        shift: await hasRows("shifts"),
        template: await hasRows("inspectionTemplates")
      };
    })
  ]
};
