import { errorBodySchema, HttpError } from "@crewpost/core/api/errors";
import { serverTimeHeader } from "@crewpost/core/api/realtime";
import {
  buildPath,
  fileResponseSchema,
  getRouteId,
  type Route,
  type RouteInput,
  type RouteResponse,
  type UntypedRouteInput
} from "@crewpost/core/api/route";
import { type AxiosAdapter, type AxiosResponse, create as createAxios } from "axios";
import { NetworkError, ServerError } from "./errors";

const requestTimeoutMs = 20_000;
const fileTransferTimeoutMs = 180_000;

export interface DownloadedFile {
  contentType: string;
  content: Uint8Array<ArrayBuffer>;
}

export type ClientResponse<R extends Route> = R["response"] extends typeof fileResponseSchema
  ? DownloadedFile
  : RouteResponse<R>;

interface RequestOptions {
  /** Defaults to the session's organisation. */
  orgId?: string | null;
  signal?: AbortSignal;
  onUploadProgress?(fraction: number): void;
}

export interface ApiClient {
  /** Rejects with an `HttpError` when the API refuses, a `ServerError` on a 5xx, and otherwise a `NetworkError`. */
  request<R extends Route>(
    route: R,
    input: RouteInput<R>,
    options?: RequestOptions
  ): Promise<ClientResponse<R>>;
}

interface ApiClientOptions {
  baseUrl: string;
  adapter?: AxiosAdapter;
  getSession(): { token?: string; orgId: string | null };
  onServerTime?(serverTime: string, roundTripMs: number): void;
  /** Reports each finished request. `error` is null on success, and `token` is the one that the request carried. */
  onSettled?(error: Error | null, token: string | undefined): void;
}

function parseJsonBody(data: string | ArrayBuffer): unknown {
  return JSON.parse(typeof data === "string" ? data : new TextDecoder().decode(data));
}

/** Throws a parse error for a response that the API did not write. */
function parseResponse(route: Route, { status, headers, data }: AxiosResponse): unknown {
  if (status >= 500) throw new ServerError(status, `${getRouteId(route)} failed with status ${status}`);
  if (status >= 300) {
    const { code, message, fields, details } = errorBodySchema.parse(parseJsonBody(data));
    throw new HttpError(status, code, message, fields, details);
  }
  if (route.response !== fileResponseSchema) return route.response.parse(parseJsonBody(data));
  if (!headers[serverTimeHeader]) throw new Error(`header ${serverTimeHeader} is missing`);
  return { contentType: headers["content-type"], content: new Uint8Array(data) };
}

export function createApiClient({
  baseUrl,
  adapter,
  getSession,
  onServerTime,
  onSettled
}: ApiClientOptions): ApiClient {
  const http = createAxios({ baseURL: baseUrl, adapter, validateStatus: () => true });

  return {
    async request<R extends Route>(
      route: R,
      input: RouteInput<R>,
      { orgId, signal, onUploadProgress }: RequestOptions = {}
    ) {
      const { params, query, body } = input as UntypedRouteInput;
      const session = getSession();
      const token = route.access === "public" ? undefined : session.token;
      const isUpload = body instanceof Uint8Array;
      const isDownload = route.response === fileResponseSchema;
      const url = buildPath(route, { orgId: orgId ?? session.orgId, ...params });
      const startMs = Date.now();
      try {
        const response = await http.request({
          method: route.method,
          url,
          params: query,
          data: route.method === "GET" ? undefined : isUpload ? new Uint8Array(body).buffer : (body ?? {}),
          headers: {
            Authorization: token && `Bearer ${token}`,
            ...(isUpload && { "Content-Type": "application/octet-stream" })
          },
          responseType: isDownload ? "arraybuffer" : "text",
          timeout: isUpload || isDownload ? fileTransferTimeoutMs : requestTimeoutMs,
          signal,
          onUploadProgress: onUploadProgress && (({ progress = 0 }) => onUploadProgress(progress))
        });
        const serverTime = response.headers[serverTimeHeader];
        if (serverTime) onServerTime?.(serverTime, Date.now() - startMs);
        const result = parseResponse(route, response) as ClientResponse<R>;
        onSettled?.(null, token);
        return result;
      } catch (cause) {
        const error =
          cause instanceof HttpError || cause instanceof ServerError
            ? cause
            : new NetworkError(`${getRouteId(route)} got no valid response`, { cause });
        if (!signal?.aborted) onSettled?.(error, token);
        throw error;
      }
    }
  };
}
