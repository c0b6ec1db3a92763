import { Readable } from "node:stream";
import { createNotFoundError, HttpError } from "@crewpost/core/api/errors";
import {
  fileResponseSchema,
  type FileResponse,
  getPathPattern,
  getRouteId,
  listPathParamNames,
  type Route
} from "@crewpost/core/api/route";
import { idSchema } from "@crewpost/core/values/fields";
import createContentDisposition from "content-disposition";
import type { FastifyInstance, FastifyReply, FastifyRequest } from "fastify";
import { z } from "zod";
import { authenticateToken, type Caller } from "../authorization/authenticateToken";
import { requireAccess } from "../authorization/scope";
import type { ServerDependencies } from "../dependencies";
import type { ServerFeature } from "../feature";
import { executeHandler } from "./executeHandler";
import { waitForLargeBodySlot } from "./waitForLargeBodySlot";

const defaultMaxBodyBytes = 1024 * 1024;

/** Denies by default: only a route declared "public" is served without a token. */
async function authorizeRequest(
  route: Route,
  request: FastifyRequest,
  dependencies: ServerDependencies
): Promise<Caller | null> {
  if (route.access === "public") return null;
  const token = /^Bearer (\S+)$/i.exec(request.headers.authorization ?? "")?.[1];
  if (!token) throw new HttpError(401, "unauthenticated", "Authorization header has no bearer token");
  if (route.access === "user") return authenticateToken(dependencies, token, null);

  const orgId = idSchema.safeParse((request.params as { orgId: string }).orgId).data ?? null;
  const caller = await authenticateToken(dependencies, token, orgId);
  if (!caller.member) throw createNotFoundError("organisation", "with a malformed id");
  requireAccess(caller.member, route.access);
  return caller;
}

/** Many HTTP clients send a content type with every POST, and Fastify refuses an empty body that has one. */
function removeEmptyBodyContentType({ headers }: FastifyRequest): void {
  if (!headers["transfer-encoding"] && !Number(headers["content-length"])) delete headers["content-type"];
}

function createParamsSchema(route: Route): z.ZodType {
  return z.object(Object.fromEntries(listPathParamNames(route).map((name) => [name, idSchema])));
}

function sendFile(reply: FastifyReply, { fileName, contentType, content }: FileResponse): FastifyReply {
  return reply
    .type(contentType)
    .header("content-disposition", createContentDisposition(fileName.replace(/[/\\\p{Cc}]/gu, "_")))
    .send(content instanceof Uint8Array ? content : Readable.from(content));
}

export function registerRoutes(
  app: FastifyInstance,
  declaredRoutes: readonly Route[],
  features: readonly ServerFeature[],
  dependencies: ServerDependencies
): void {
  const bindings = features.flatMap((feature) => feature.routes);
  const unboundRoute = declaredRoutes.find((route) => !bindings.some((binding) => binding.route === route));
  if (unboundRoute) throw new Error(`route "${getRouteId(unboundRoute)}" has no handler`);

  app.decorateRequest("caller", null);
  app.addContentTypeParser("application/octet-stream", { parseAs: "buffer" }, (_request, body, done) =>
    done(null, body)
  );

  for (const binding of bindings) {
    const { route } = binding;
    if (!declaredRoutes.includes(route))
      throw new Error(`route "${getRouteId(route)}" is missing from allRoutes`);
    if (!route.access?.length) throw new Error(`route "${getRouteId(route)}" has no access rule`);

    app.route<{ Params: Record<string, string> }>({
      method: route.method,
      url: getPathPattern(route),
      bodyLimit: route.maxBodyBytes ?? defaultMaxBodyBytes,
      schema: {
        params: createParamsSchema(route),
        ...(route.query && { querystring: route.query }),
        ...(route.body && { body: route.body })
      },
      // Authorizing here refuses a request before its body is read.
      async onRequest(request, reply) {
        request.setDecorator("caller", await authorizeRequest(route, request, dependencies));
        if (!route.body) removeEmptyBodyContentType(request);
        await waitForLargeBodySlot(request, reply);
      },
      async handler(request, reply) {
        const { params, query, body, ip } = request;
        const caller = request.getDecorator<Caller | null>("caller");
        const { status, response } = await executeHandler(
          binding,
          { params, query, body, ip, ...caller },
          dependencies,
          features
        );
        reply.status(status);
        return route.response === fileResponseSchema ? sendFile(reply, response as FileResponse) : response;
      }
    });
  }
}
