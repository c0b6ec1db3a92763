import { hasAccess } from "@crewpost/core/api/access";
import { HttpError } from "@crewpost/core/api/errors";
import { serverTimeHeader } from "@crewpost/core/api/realtime";
import { fileResponseSchema, getPathPattern, getRouteId, type Route } from "@crewpost/core/api/route";
import { membershipRoutes } from "@crewpost/core/memberships/routes";
import { allRoutes } from "@crewpost/core/routes";
import { AxiosError } from "axios";

function findRoute({ method, url }) {
  return allRoutes.find(
    (route) =>
      route.method === method.toUpperCase() &&
      new RegExp(`^${getPathPattern(route).replace(/:\w+/g, "[0-9a-f-]{36}")}$`).test(url)
  );
}

/** Answers the declared routes from fixtures and applies their access rules. It holds no business rule. */
export function createInMemoryServer(membership) {
  const responders = new Map<Route, unknown>([
    [membershipRoutes.listOwnMemberships, () => ({ items: [server.membership], nextCursor: null })]
  ]);

  function buildResponse(route, request) {
    if (typeof route.access !== "string" && !hasAccess(server.membership, route.access)) {
      return [403, { code: "forbidden", message: `membership lacks access to ${getRouteId(route)}` }];
    }
    if (!responders.has(route))
      return [404, { code: "not_found", message: `no fixture for ${getRouteId(route)}` }];
    const responder = responders.get(route);
    const response = typeof responder === "function" ? responder(request) : responder;
    if (response instanceof HttpError)
      return [response.status, { code: response.code, message: response.message }];
    return [route.status ?? 200, route.response.parse(response)];
  }

  const server = {
    membership,
    isTimingOut: false,
    /** The requests that were answered. */
    requests: [],
    /** `response` is a fixture or an `HttpError`, or a function from the request to one. */
    setResponse: (route: Route, response: unknown) => responders.set(route, response),
    async httpAdapter(config) {
      if (server.isTimingOut)
        throw new AxiosError(`timeout of ${config.timeout}ms exceeded`, AxiosError.ECONNABORTED);
      const route = findRoute(config);
      const request = {
        route,
        query: config.params,
        body: typeof config.data === "string" ? JSON.parse(config.data) : config.data
      };
      server.requests.push(request);
      const [status, body] = buildResponse(route, request);
      if (status < 300 && route.response === fileResponseSchema) {
        const headers = { "content-type": body.contentType, [serverTimeHeader]: new Date().toISOString() };
        return { status, headers, data: body.content, config };
      }
      return { status, headers: {}, data: JSON.stringify(body), config };
    }
  };
  return server;
}
