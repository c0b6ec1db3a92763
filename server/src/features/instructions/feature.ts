import { createNotFoundError } from "@crewpost/core/api/errors";
import { instructionRoutes } from "@crewpost/core/instructions/routes";
import { getJobInScope, matchesJobScope } from "../../shared/authorization/scope";
import { fetchPage } from "../../shared/database/fetchPage";
import type { ServerFeature } from "../../shared/feature";
import { bindRoute } from "../../shared/http/bindRoute";
import { listInstructionReaders, recordAcknowledgement } from "./acknowledgements";
import {
  canReadInstructionFile,
  getInstructions,
  listInstructionStatuses,
  sectionsColumn,
  selectVersions
} from "./instructionQueries";
import { publishInstructions } from "./publishInstructions";

export const instructionsFeature: ServerFeature = {
  routes: [
    bindRoute(instructionRoutes.listInstructionStatuses, (context) =>
      listInstructionStatuses(context, context.query)
    ),

    bindRoute(instructionRoutes.getInstructions, (context) => getInstructions(context, context.params.jobId)),

    bindRoute(instructionRoutes.publishInstructions, (context) =>
      publishInstructions(context, context.params.jobId, context.body)
    ),

    bindRoute(instructionRoutes.listInstructionVersions, async ({ db, member, params, query }) => {
      await getJobInScope(db, member, params.jobId);
      return fetchPage(selectVersions(db).where("jobId", "=", params.jobId), query, ["version"], "desc");
    }),

    bindRoute(instructionRoutes.getInstructionVersion, ({ db, member, params }) =>
      selectVersions(db)
        .select(sectionsColumn)
        .where("instructionVersions.id", "=", params.id)
        .where(matchesJobScope(member, "instructionVersions"))
        .executeTakeFirstOrThrow(() => createNotFoundError("instruction version", params.id))
    ),

    bindRoute(instructionRoutes.acknowledgeInstructions, async (context) => {
      await recordAcknowledgement(context, context.params.jobId, context.body);
      return context.body;
    }),

    bindRoute(instructionRoutes.listInstructionReaders, (context) =>
      listInstructionReaders(context, context.params.jobId, context.query)
    )
  ],
  fileReadRules: { instructions: canReadInstructionFile },
  constraintErrors: { instruction_versions_version_key: { code: "instructions_outdated" } }
};
