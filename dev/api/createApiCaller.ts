import {
  buildPath,
  getRouteId,
  type Route,
  type RouteInput,
  type RouteResponse,
  type UntypedRouteInput
} from "@crewpost/core/api/route";

export interface ApiResult {
  status: number;
  headers: Headers;
  /** Parsed JSON, or a Buffer for a file. */
  body: unknown;
}

/** An HTTP client for demo data, tests and benchmarks. */
export interface ApiCaller {
  /** Resolves with any status. */
  send<R extends Route>(route: R, input?: RouteInput<R>): Promise<ApiResult>;
  /** Resolves with the response body, and throws on an error status. */
  call<R extends Route>(route: R, input?: RouteInput<R>): Promise<RouteResponse<R>>;
}

export function createApiCaller(
  baseUrl: string,
  { token, orgId }: { token?: string; orgId?: string } = {}
): ApiCaller {
  async function sendRequest(
    route: Route,
    { params, query, body }: UntypedRouteInput = {}
  ): Promise<ApiResult> {
    const url = new URL(buildPath(route, { orgId, ...params }), baseUrl);
    for (const [name, value] of Object.entries(query ?? {}))
      if (value !== undefined) url.searchParams.set(name, String(value));
    const isBinary = body instanceof Uint8Array;
    const response = await fetch(url, {
      method: route.method,
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(body !== undefined && {
          "content-type": isBinary ? "application/octet-stream" : "application/json"
        })
      },
      body: isBinary ? new Uint8Array(body) : JSON.stringify(body)
    });
    const { status, headers } = response;
    const isJson = headers.get("content-type")?.startsWith("application/json");
    return {
      status,
      headers,
      body: isJson ? await response.json() : Buffer.from(await response.arrayBuffer())
    };
  }

  return {
    send: (route, input) => sendRequest(route, input as UntypedRouteInput),
    async call<R extends Route>(route: R, input?: RouteInput<R>) {
      const { status, body } = await sendRequest(route, input as UntypedRouteInput);
      if (status >= 400) throw new Error(`${getRouteId(route)} answered ${status}: ${JSON.stringify(body)}`);
      return body as RouteResponse<R>;
    }
  };
}
