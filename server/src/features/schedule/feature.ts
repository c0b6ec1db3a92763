import { scheduleRoutes } from "@crewpost/core/schedule/routes";
import { getJobInScope } from "../../shared/authorization/scope";
import type { ServerFeature } from "../../shared/feature";
import { bindRoute } from "../../shared/http/bindRoute";
import { applyShiftChanges } from "./applyShiftChanges";
import { extendShiftSeriesTask } from "./extendShiftSeriesTask";
import { rematchPunchesTask } from "./rematchStoredPunches";
import { rezoneSeriesShifts } from "./rezoneSeriesShifts";
import { updateFollowingShifts } from "./seriesUpdates";
import { insertSeries } from "./seriesWrites";
import { getShiftDetail, listOpenShifts, listWeekShifts } from "./shiftQueries";
import { cancelFutureShifts, cancelShift, createShift, openFutureShifts, updateShift } from "./shiftWrites";

export const scheduleFeature: ServerFeature = {
  routes: [
    bindRoute(scheduleRoutes.listOwnShifts, ({ db, member, query }) =>
      listWeekShifts(db, { employeeId: member.id }, query)
    ),
    bindRoute(scheduleRoutes.listShifts, async ({ db, member, query: { jobId, ...weekQuery } }) => {
      await getJobInScope(db, member, jobId);
      return listWeekShifts(db, { jobId }, weekQuery);
    }),
    bindRoute(scheduleRoutes.listOpenShifts, (context) => listOpenShifts(context, context.query)),
    bindRoute(scheduleRoutes.getShift, (context) => getShiftDetail(context, context.params.id)),
    bindRoute(scheduleRoutes.createShift, (context) => createShift(context, context.body)),
    bindRoute(scheduleRoutes.updateShift, (context) => updateShift(context, context.params.id, context.body)),
    bindRoute(scheduleRoutes.cancelShift, (context) =>
      cancelShift(context, context.params.id, context.body.scope)
    ),
    bindRoute(scheduleRoutes.createShiftSeries, async (context) => {
      await applyShiftChanges(context, await insertSeries(context, [context.body]));
      return context.body;
    }),
    bindRoute(scheduleRoutes.updateFollowingShifts, (context) =>
      updateFollowingShifts(context, context.params.id, context.body)
    )
  ],
  tasks: [extendShiftSeriesTask, rematchPunchesTask],
  listeners: {
    staffRemoved: (context, { membershipId }) => openFutureShifts(context, membershipId),
    jobArchived: (context, { jobId }) => cancelFutureShifts(context, jobId),
    jobTimeZonesChanged: rezoneSeriesShifts
  },
  constraintErrors: { shifts_no_overlap: { code: "shift_overlap", field: "employeeId" } }
};
