import { clockRoutes } from "@crewpost/core/clock/routes";
import type { ServerFeature } from "../../shared/feature";
import { bindRoute } from "../../shared/http/bindRoute";
import { getClockStatus, listClockJobs } from "./clockQueries";
import { recordPunch } from "./recordPunch";

export const clockFeature: ServerFeature = {
  routes: [
    bindRoute(clockRoutes.createPunch, recordPunch, { managesTransaction: true }),
    bindRoute(clockRoutes.getClockStatus, ({ db, member, now }) => getClockStatus(db, member, now)),
    bindRoute(clockRoutes.listClockJobs, ({ db, member, query }) => listClockJobs(db, member, query))
  ],
  listeners: {
    async membershipErased({ db }, { membershipId }) {
      await db
        .updateTable("punches")
        .set({ lat: null, lng: null, accuracyM: null, distanceMeters: null })
        .where("employeeId", "=", membershipId)
        .execute();
    }
  }
};
