import { z } from "zod";
import { allowAdmins } from "../api/access";
import { defineRoute } from "../api/route";
import { customerAccountTopic } from "../customers/routes";
import { inspectionTemplateTopic } from "../inspectionTemplates/routes";
import { jobTopic } from "../jobs/routes";
import { membershipTopic } from "../memberships/routes";
import { shiftTopic } from "../schedule/routes";

const setupStepSchema = z.enum(["customer", "job", "person", "shift", "template"]);
export type SetupStep = z.output<typeof setupStepSchema>;

export const adminRoutes = {
  getSetupProgress: defineRoute({
    method: "GET",
    path: "/setup-progress",
    summary: "Returns, for each set-up step, whether the organisation has such a record",
    access: allowAdmins(),
    response: z.record(setupStepSchema, z.boolean()),
    topics: [customerAccountTopic, jobTopic, membershipTopic, shiftTopic, inspectionTemplateTopic]
  })
};
