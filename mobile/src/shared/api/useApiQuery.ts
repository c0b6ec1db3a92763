import { maxPageSize, type Page } from "@crewpost/core/api/list";
import type { Route, RouteInput, RouteResponse, UntypedRouteInput } from "@crewpost/core/api/route";
import {
  keepPreviousData,
  type QueryObserverResult,
  skipToken,
  useInfiniteQuery,
  useQuery,
  type UseQueryOptions
} from "@tanstack/react-query";
import { useMemo, useState } from "react";
import { applyQueuedWrites } from "../offline/queueReducers";
import { useQueuedWrites } from "../offline/useQueue";
import { useServices } from "../services";
import { useSession } from "../session/useSession";
import type { ApiClient } from "./createApiClient";
import { hasStatus } from "./errors";
import { buildQueryKey, convertToResponse, type QueryDescriptor } from "./queryKeys";

export interface ApiQuery<Data> {
  /** The server's latest or cached response, with the queued writes applied. */
  data: Data | undefined;
  error: Error | null;
  /** Epoch milliseconds of the server's response; 0 if there is none. */
  dataUpdatedAt: number;
  refetch(): Promise<unknown>;
}

interface QueryOptions<Data> {
  /** Keeps the previous input's data on screen while the new input loads. */
  keepsPreviousData?: boolean;
  /** A stable value that queued writes are applied to when the server has never answered. */
  fallbackData?: Data;
  /** Withholds cached data until it has been refetched, so that an editor never saves outdated values back. */
  requiresFreshData?: boolean;
}

type RequestScope = { orgId: string | null; signal: AbortSignal };

function requestPage(
  apiClient: ApiClient,
  route: Route,
  input: UntypedRouteInput,
  page: object,
  scope: RequestScope
): Promise<Page<unknown>> {
  return apiClient.request(
    route,
    { ...input, query: { ...(input.query as object), ...page } },
    scope
  ) as Promise<Page<unknown>>;
}

async function requestAllPages(
  apiClient: ApiClient,
  route: Route,
  input: UntypedRouteInput,
  scope: RequestScope
): Promise<Page<unknown>> {
  const items: unknown[] = [];
  let cursor: string | undefined;
  do {
    const page = await requestPage(apiClient, route, input, { cursor, limit: maxPageSize }, scope);
    items.push(...page.items);
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
  return { items, nextCursor: null };
}

/** The options that the hooks below use. Pass them to `useQueries` to prefetch a set of records. */
export function buildQueryOptions<R extends Route>(
  apiClient: ApiClient,
  orgId: string | null,
  route: R,
  input: RouteInput<R> | null,
  mode: "single" | "complete" = "single"
): UseQueryOptions {
  return {
    queryKey: input ? buildQueryKey(route, orgId, mode, input) : ["disabled"],
    queryFn: input
      ? ({ signal }) =>
          mode === "single"
            ? apiClient.request(route, input, { orgId, signal })
            : requestAllPages(apiClient, route, input, { orgId, signal })
      : skipToken
  };
}

function useQueryWithQueue<Data>(
  route: Route,
  mode: QueryDescriptor["mode"],
  input: object | null,
  { data: queryData, error, dataUpdatedAt, refetch }: QueryObserverResult,
  fallbackData: Data | undefined
): ApiQuery<Data> {
  const { registry } = useServices();
  const writes = useQueuedWrites((write) =>
    registry.queueReducers.some(
      (reducer) => reducer.queryRoute === route && reducer.writeRouteId === write.routeId
    )
  );
  const inputJson = JSON.stringify(input);
  const data = useMemo(() => {
    if (inputJson === "null" || hasStatus(error, 403)) return undefined;
    const response = hasStatus(error, 404) ? undefined : convertToResponse(mode, queryData);
    const base = response ?? (writes.length > 0 ? fallbackData : undefined);
    return applyQueuedWrites(registry.queueReducers, route, JSON.parse(inputJson), base, writes) as
      Data | undefined;
  }, [registry, route, mode, inputJson, queryData, error, fallbackData, writes]);
  return { data, error, dataUpdatedAt, refetch };
}

function useUnpagedQuery<R extends Route>(
  mode: "single" | "complete",
  route: R,
  input: RouteInput<R> | null,
  { keepsPreviousData, fallbackData, requiresFreshData }: QueryOptions<RouteResponse<R>> = {}
): ApiQuery<RouteResponse<R>> {
  const { apiClient } = useServices();
  const [mountedAtMs] = useState(Date.now);
  const result = useQuery({
    ...buildQueryOptions(apiClient, useSession().orgId, route, input, mode),
    placeholderData: keepsPreviousData ? keepPreviousData : undefined,
    refetchOnMount: requiresFreshData ? "always" : true
  });
  const query = useQueryWithQueue(route, mode, input, result, fallbackData);
  return requiresFreshData && query.dataUpdatedAt < mountedAtMs ? { ...query, data: undefined } : query;
}

/** Reads a GET route and refetches it when one of its topics changes. A null `input` disables the query. */
export function useApiQuery<R extends Route>(
  route: R,
  input: RouteInput<R> | null,
  options?: QueryOptions<RouteResponse<R>>
): ApiQuery<RouteResponse<R>> {
  return useUnpagedQuery("single", route, input, options);
}

/** Reads every page of a bounded list, for offline use and pickers. */
export function useCompleteList<R extends Route>(
  route: R,
  input: RouteInput<R> | null,
  options?: QueryOptions<RouteResponse<R>>
): ApiQuery<RouteResponse<R>> {
  return useUnpagedQuery("complete", route, input, options);
}

/** Reads an unbounded list one page at a time. */
export function usePagedList<R extends Route>(
  route: R,
  input: RouteInput<R>,
  { keepsPreviousData, fallbackData }: QueryOptions<RouteResponse<R>> = {}
): ApiQuery<RouteResponse<R>> & { loadNextPage(): void } {
  const { apiClient } = useServices();
  const { orgId } = useSession();
  const result = useInfiniteQuery({
    queryKey: buildQueryKey(route, orgId, "paged", input),
    queryFn: ({ pageParam: cursor, signal }) =>
      requestPage(apiClient, route, input, { cursor }, { orgId, signal }),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.nextCursor,
    placeholderData: keepsPreviousData ? keepPreviousData : undefined
  });
  return {
    ...useQueryWithQueue(route, "paged", input, result, fallbackData),
    loadNextPage() {
      if (result.hasNextPage) void result.fetchNextPage({ cancelRefetch: false });
    }
  };
}
