import { healthRoutes } from "@crewpost/core/health/routes";
import { sql } from "kysely";
import type { ServerFeature } from "../../shared/feature";
import { bindRoute } from "../../shared/http/bindRoute";

export const healthFeature: ServerFeature = {
  routes: [
    bindRoute(healthRoutes.getHealth, async ({ db }) => {
      await sql`select 1`.execute(db);
      return { status: "ok" as const };
    })
  ]
};
