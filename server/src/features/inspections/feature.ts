import { inspectionRoutes } from "@crewpost/core/inspections/routes";
import { includePastJobs } from "../../shared/authorization/pastJobAssignments";
import type { ServerFeature } from "../../shared/feature";
import { bindRoute } from "../../shared/http/bindRoute";
import {
  canReadInspection,
  getInspection,
  listAwaitingSignature,
  listInspections
} from "./inspectionQueries";
import { createReport } from "./report/createReport";
import { getJobResults, listJobRanking } from "./resultQueries";
import { signInspection, signOffInspection } from "./signInspection";
import { submitInspection } from "./submitInspection";

export const inspectionsFeature: ServerFeature = {
  routes: [
    bindRoute(inspectionRoutes.createInspection, async (context) =>
      submitInspection(await includePastJobs(context), context.body)
    ),
    bindRoute(inspectionRoutes.listInspections, (context) => listInspections(context, context.query)),
    bindRoute(inspectionRoutes.listAwaitingSignature, (context) =>
      listAwaitingSignature(context, context.query)
    ),
    bindRoute(inspectionRoutes.getInspection, (context) => getInspection(context, context.params.id)),
    bindRoute(inspectionRoutes.signInspection, async (context) =>
      signInspection(await includePastJobs(context), context.params.id, context.body)
    ),
    bindRoute(inspectionRoutes.signOffInspection, async (context) =>
      signOffInspection(await includePastJobs(context), context.params.id, context.body)
    ),
    bindRoute(inspectionRoutes.getReport, (context) =>
      createReport(context, context.params.id, context.query.language)
    ),
    bindRoute(inspectionRoutes.getJobResults, (context) =>
      getJobResults(context, context.params.jobId, context.query.periodDays)
    ),
    bindRoute(inspectionRoutes.listJobRanking, (context) => listJobRanking(context, context.query))
  ],
  fileReadRules: { inspection: canReadInspection },
  listeners: {
    async membershipErased({ db }, { membershipId }) {
      await db
        .updateTable("inspections")
        .set({ distanceMeters: null })
        .where("performedBy", "=", membershipId)
        .execute();
    }
  }
};
