import { instructionRoutes } from "@crewpost/core/instructions/routes";
import type { SiteInstructions } from "@crewpost/core/instructions/schemas";
import { formatInstant } from "../../../shared/i18n/format";
import type { WriteDefinition } from "../../../shared/offline/queuedWrite";
import { defineQueueReducer } from "../../../shared/offline/queueReducers";

export const acknowledgementWrite: WriteDefinition<
  typeof instructionRoutes.acknowledgeInstructions,
  Pick<SiteInstructions, "jobName" | "timezone">
> = {
  route: instructionRoutes.acknowledgeInstructions,
  lane: "records",
  getOrderKey: ({ params }) => getAcknowledgementKey(params.jobId),
  continuesAfterRefusal: true,
  describeWrite: ({ body, metadata }, t) => ({
    title: t("instructions.acknowledgement"),
    lines: [
      metadata.jobName,
      t("instructions.version", { version: body.version }),
      formatInstant(body.deviceTime, metadata.timezone)
    ]
  })
};

export function getAcknowledgementKey(jobId: string): string {
  return `instructions.${jobId}`;
}

export const acknowledgementReducer = defineQueueReducer(
  acknowledgementWrite,
  instructionRoutes.getInstructions,
  {
    applyWrite: (instructions, { params, body }) =>
      instructions.jobId === params.jobId
        ? { ...instructions, acknowledgedVersion: Math.max(instructions.acknowledgedVersion, body.version) }
        : instructions
  }
);
