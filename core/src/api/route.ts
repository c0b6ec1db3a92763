import { z } from "zod";
import type { AccessRule } from "./access";

/** A kind of data that can change. A change event reaches the members it names and those who satisfy `access`. */
export interface Topic {
  name: string;
  access: AccessRule;
}

export interface Route {
  method: "GET" | "POST" | "PUT" | "PATCH" | "DELETE";
  /** Every `:parameter` is a UUID. A route with an `AccessRule` is served under `/orgs/:orgId`. */
  path: string;
  summary: string;
  /** "user" requires a token but no membership. */
  access: "public" | "user" | AccessRule;
  query?: z.ZodType;
  body?: z.ZodType;
  maxBodyBytes?: number;
  response: z.ZodType;
  /** Defaults to 200. */
  status?: 201 | 202;
  /** `body.id` identifies the write: a replay answers 200 with the first response and changes nothing. */
  idempotent?: true;
  /** The topics that a GET reads, or that a write changes. */
  topics?: readonly Topic[];
  /** A GET whose cost grows with the caller's scope. The app paces the refetches that change events cause. */
  isExpensive?: true;
  /** Persists a GET's response on the phone. When storage runs short, "evictable" entries are removed first. */
  offlineCache?: "pinned" | "evictable";
}

export function defineRoute<const R extends Route>(route: R): R {
  return route;
}

/** As a route's `body`: the request is `application/octet-stream`. */
export const binaryBodySchema = z.custom<Uint8Array>(
  (value) => value instanceof Uint8Array,
  "binary_body_required"
);

export interface FileResponse {
  fileName: string;
  contentType: string;
  content: Uint8Array | AsyncIterable<Uint8Array | string>;
}

/** As a route's `response`: the handler's result is sent as a download. */
export const fileResponseSchema = z.custom<FileResponse>();

export const emptyResponseSchema = z.strictObject({});

type ParamName<Path> = Path extends `${string}:${infer Name}/${infer Rest}`
  ? Name | ParamName<Rest>
  : Path extends `${string}:${infer Name}`
    ? Name
    : never;

type ParamsPart<R extends Route> = [ParamName<R["path"]>] extends [never]
  ? object
  : { params: Record<ParamName<R["path"]>, string> };

/** What a client sends. */
export type RouteInput<R extends Route> = ParamsPart<R> &
  (R extends { query: z.ZodType } ? { query: z.input<R["query"]> } : unknown) &
  (R extends { body: z.ZodType } ? { body: z.input<R["body"]> } : unknown);

/** What a handler receives after validation. */
export type ParsedRouteInput<R extends Route> = ParamsPart<R> &
  (R extends { query: z.ZodType } ? { query: z.output<R["query"]> } : unknown) &
  (R extends { body: z.ZodType } ? { body: z.output<R["body"]> } : unknown);

export type RouteResponse<R extends Route> = z.output<R["response"]>;

/** `RouteInput` for code that handles every route alike. */
export interface UntypedRouteInput {
  params?: Record<string, string>;
  query?: unknown;
  body?: unknown;
}

/** Phones store this id with queued writes and cached responses, so a released route keeps its method and path. */
export function getRouteId(route: Route): string {
  return `${route.method} ${route.path}`;
}

export function getPathPattern(route: Route): string {
  return typeof route.access === "string" ? route.path : `/orgs/:orgId${route.path}`;
}

export function listPathParamNames(route: Route): string[] {
  return (
    getPathPattern(route)
      .match(/:\w+/g)
      ?.map((segment) => segment.slice(1)) ?? []
  );
}

export function buildPath(route: Route, params: Record<string, string | null | undefined>): string {
  return getPathPattern(route).replace(/:(\w+)/g, (_match, name: string) => {
    const value = params[name];
    if (!value) throw new Error(`path parameter "${name}" of route "${getRouteId(route)}" is missing`);
    return encodeURIComponent(value);
  });
}
