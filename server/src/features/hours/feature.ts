import { hoursRoutes } from "@crewpost/core/hours/routes";
import type { ServerFeature } from "../../shared/feature";
import { bindRoute } from "../../shared/http/bindRoute";
import { approveEntry, approveWeek, reopenEntry, reviewShift } from "./approvals";
import { changePunches } from "./changePunches";
import { answerCorrection, createCorrection, listPendingCorrections } from "./corrections";
import { getTimesheet, getTimesheetDay, listTimeEntries } from "./employeeTimeQueries";
import { incrementTimesheetVersions } from "./incrementTimesheetVersions";
import { notifyEmployee } from "./notifyEmployee";
import { refreshSummariesTask } from "./refreshSummariesTask";
import { getTimekeepingSummary, listTimesheets } from "./timekeepingQueries";

export const hoursFeature: ServerFeature = {
  routes: [
    bindRoute(hoursRoutes.listTimeEntries, listTimeEntries),
    bindRoute(hoursRoutes.getTimesheet, getTimesheet),
    bindRoute(hoursRoutes.getTimesheetDay, getTimesheetDay),
    bindRoute(hoursRoutes.listTimesheets, listTimesheets),
    bindRoute(hoursRoutes.getTimekeepingSummary, getTimekeepingSummary),
    bindRoute(hoursRoutes.changePunches, async (context) => {
      const date = await changePunches(context, context.body);
      await notifyEmployee(context, "edited", { ...context.body, date });
      return context.body;
    }),
    bindRoute(hoursRoutes.approveEntry, approveEntry),
    bindRoute(hoursRoutes.reopenEntry, reopenEntry),
    bindRoute(hoursRoutes.approveWeek, approveWeek),
    bindRoute(hoursRoutes.reviewShift, reviewShift),
    bindRoute(hoursRoutes.createCorrection, createCorrection),
    bindRoute(hoursRoutes.listPendingCorrections, listPendingCorrections),
    bindRoute(hoursRoutes.answerCorrection, answerCorrection)
  ],
  tasks: [refreshSummariesTask],
  listeners: {
    // A job's time zone decides the date, and so the workweek, under which a row is listed.
    async jobTimeZonesChanged({ db, member }) {
      const members = await db
        .selectFrom("memberships")
        .select("id")
        .where("orgId", "=", member.orgId)
        .execute();
      await incrementTimesheetVersions(
        db,
        members.map(({ id }) => id)
      );
    }
  }
};
