import { describeAccessRule } from "@crewpost/core/api/access";
import { errorBodySchema } from "@crewpost/core/api/errors";
import {
  binaryBodySchema,
  fileResponseSchema,
  getPathPattern,
  listPathParamNames,
  type Route
} from "@crewpost/core/api/route";
import { z } from "zod";
import packageJson from "../../../package.json" with { type: "json" };

function convertSchema(schema: z.ZodType, io: "input" | "output"): z.core.JSONSchema.JSONSchema {
  const { $schema, ...jsonSchema } = z.toJSONSchema(schema, { io, unrepresentable: "any" });
  return jsonSchema;
}

function buildContent(schema: z.ZodType, io: "input" | "output"): object {
  if (schema === binaryBodySchema) return { "application/octet-stream": {} };
  return schema === fileResponseSchema
    ? { "*/*": {} }
    : { "application/json": { schema: convertSchema(schema, io) } };
}

function buildParameters(route: Route): object[] {
  const { properties = {}, required = [] } = convertSchema(route.query ?? z.object({}), "input");
  return [
    ...listPathParamNames(route).map((name) => ({
      name,
      in: "path",
      required: true,
      schema: { type: "string", format: "uuid" }
    })),
    ...Object.entries(properties).map(([name, schema]) => ({
      name,
      in: "query",
      required: required.includes(name),
      schema
    }))
  ];
}

function buildOperation(route: Route): object {
  const { summary, access, body, response, status = 200, idempotent } = route;
  const content = buildContent(response, "output");
  return {
    summary,
    description: typeof access === "string" ? undefined : `Needs ${describeAccessRule(access)}.`,
    security: access === "public" ? [] : [{ bearerToken: [] }],
    parameters: buildParameters(route),
    requestBody: body && { required: true, content: buildContent(body, "input") },
    responses: {
      ...(idempotent && {
        200: { description: "A replay of a request with the same id and content", content }
      }),
      [status]: { description: "Success", content },
      default: { $ref: "#/components/responses/Error" }
    }
  };
}

export function buildOpenApiDocument(
  routes: readonly Route[]
): { openapi: string } & Record<string, unknown> {
  const paths: Record<string, Record<string, object>> = {};
  for (const route of routes) {
    const path = getPathPattern(route).replace(/:(\w+)/g, "{$1}");
    paths[path] = { ...paths[path], [route.method.toLowerCase()]: buildOperation(route) };
  }
  return {
    openapi: "3.1.0",
    info: { title: "Crewpost API", version: packageJson.version },
    paths,
    components: {
      securitySchemes: { bearerToken: { type: "http", scheme: "bearer" } },
      responses: { Error: { description: "An error", content: buildContent(errorBodySchema, "output") } }
    }
  };
}
