import { z } from "zod";
import { defineRoute } from "../api/route";

export const healthRoutes = {
  getHealth: defineRoute({
    method: "GET",
    path: "/health",
    summary: "Answers 200 when the database answers",
    access: "public",
    response: z.object({ status: z.literal("ok") })
  })
};
