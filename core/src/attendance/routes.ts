import { z } from "zod";
import { allowMembers } from "../api/access";
import { createPageSchema, pageQuerySchema } from "../api/list";
import { defineRoute } from "../api/route";
import { punchTopic } from "../clock/routes";
import { jobTopic } from "../jobs/routes";
import { organisationTopic } from "../organisations/routes";
import { shiftTopic } from "../schedule/routes";
import { idSchema } from "../values/fields";
import { jobAttendanceSchema } from "./schemas";

export const attendanceRoutes = {
  listAttendance: defineRoute({
    method: "GET",
    path: "/attendance",
    summary:
      "Lists the jobs with shifts or work within 12 hours of now, those where someone is missing first",
    access: allowMembers("attendance.view"),
    query: pageQuerySchema.extend({
      jobId: idSchema.optional(),
      // Each job brings all of its people, so a page is smaller than that of other lists.
      limit: z.coerce.number<number>().int().min(1).max(100).default(25)
    }),
    response: createPageSchema(jobAttendanceSchema),
    topics: [punchTopic, shiftTopic, jobTopic, organisationTopic]
  })
};
