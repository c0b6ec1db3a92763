import type { Page } from "@crewpost/core/api/list";
import { getRouteId, type Route, type UntypedRouteInput } from "@crewpost/core/api/route";
import { allRoutes } from "@crewpost/core/routes";
import type { InfiniteData, Query, QueryClient, QueryKey } from "@tanstack/react-query";

export interface QueryDescriptor {
  routeId: string;
  orgId: string | null;
  /** "complete" holds all pages of a list as one page; "paged" holds TanStack's infinite data. */
  mode: "single" | "complete" | "paged";
  input: UntypedRouteInput;
}

export const routesById = new Map(allRoutes.map((route) => [getRouteId(route), route]));

export function buildQueryKey(
  route: Route,
  orgId: string | null,
  mode: QueryDescriptor["mode"],
  input: object
): [QueryDescriptor] {
  return [
    { routeId: getRouteId(route), orgId: typeof route.access === "string" ? null : orgId, mode, input }
  ];
}

export function getQueryDescriptor(queryKey: QueryKey): QueryDescriptor | null {
  const [first] = queryKey;
  return typeof first === "object" && first && "routeId" in first ? (first as QueryDescriptor) : null;
}

/** A query's data in the shape of its route's response; loaded pages are joined into one. */
export function convertToResponse(mode: QueryDescriptor["mode"], data: unknown): unknown {
  if (mode !== "paged" || !data) return data;
  const { pages } = data as InfiniteData<Page<unknown>>;
  return { items: pages.flatMap((page) => page.items), nextCursor: pages.at(-1)?.nextCursor ?? null };
}

export function convertToQueryData(mode: QueryDescriptor["mode"], response: unknown): unknown {
  return mode === "paged" ? { pages: [response], pageParams: [undefined] } : response;
}

/** A fetch already in flight may predate the change. It is repeated, not cancelled, so frequent changes cannot starve it. */
export async function refetchQueries(
  queryClient: QueryClient,
  predicate: (query: Query) => boolean = () => true
): Promise<void> {
  const inFlightQueries = queryClient.getQueryCache().findAll({ predicate, fetchStatus: "fetching" });
  await queryClient.invalidateQueries({ predicate }, { cancelRefetch: false });
  await queryClient.invalidateQueries(
    { predicate: (query) => inFlightQueries.includes(query) },
    { cancelRefetch: false }
  );
}

export function refetchTopics(
  queryClient: QueryClient,
  topicNames: readonly string[],
  isRouteIncluded: (route: Route) => boolean = () => true
): Promise<void> {
  return refetchQueries(queryClient, ({ queryKey }) => {
    const route = routesById.get(getQueryDescriptor(queryKey)?.routeId ?? "");
    if (!route?.topics || !isRouteIncluded(route)) return false;
    return route.topics.some(({ name }) => topicNames.includes(name));
  });
}

/** Refetches the queries that read what `writeRoute` changes. */
export function refetchAfterWrite(queryClient: QueryClient, writeRoute: Route): Promise<void> {
  return refetchTopics(queryClient, writeRoute.topics?.map(({ name }) => name) ?? []);
}
