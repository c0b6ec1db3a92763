import { HttpError } from "@crewpost/core/api/errors";
import { ownShiftTopic, scheduleRoutes, shiftTopic } from "@crewpost/core/schedule/routes";
import { getEmployeeInScope, getJobInScope } from "../../shared/authorization/scope";
import type { ServerFeature } from "../../shared/feature";
import { bindRoute } from "../../shared/http/bindRoute";
import { shiftColumns } from "./shiftColumns";

export const scheduleFeature: ServerFeature = {
  routes: [
    bindRoute(scheduleRoutes.createShift, async ({ db, member, body, publishChange }) => {
      const { id, jobId, employeeId, start, end } = body;
      await getJobInScope(db, member, jobId);
      if (employeeId) {
        const { active } = await getEmployeeInScope(db, member, employeeId);
        if (!active)
          throw new HttpError(409, "membership_inactive", `employeeId ${employeeId} has active false`);
        publishChange(ownShiftTopic, { membershipIds: [employeeId] });
      }
      publishChange(shiftTopic, { jobId });
      return db
        .insertInto("shifts")
        .values({
          id,
          orgId: member.orgId,
          jobId,
          employeeId,
          startAt: start,
          endAt: end,
          status: employeeId ? "scheduled" : "open"
        })
        .returning(shiftColumns)
        .executeTakeFirstOrThrow();
    })
  ],
  constraintErrors: { shifts_no_overlap: { code: "shift_overlap", field: "employeeId" } }
};
