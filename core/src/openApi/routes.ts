import { z } from "zod";
import { defineRoute } from "../api/route";

export const openApiRoutes = {
  getDocument: defineRoute({
    method: "GET",
    path: "/openapi.json",
    summary: "Returns this API's OpenAPI document",
    access: "public",
    response: z.looseObject({ openapi: z.string() })
  })
};
