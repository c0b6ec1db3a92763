import { getRouteId } from "@crewpost/core/api/route";
import type { QueryClient } from "@tanstack/react-query";
import { convertToQueryData, convertToResponse, getQueryDescriptor } from "../api/queryKeys";
import type { QueuedWrite } from "./queuedWrite";
import { applyQueuedWrites, type QueueReducer } from "./queueReducers";

/** Applies an acknowledged write to the cached responses, so that it stays visible if the signal drops before a refetch. */
export async function commitWriteToCache(
  queryClient: QueryClient,
  reducers: readonly QueueReducer[],
  write: QueuedWrite
): Promise<void> {
  for (const reducer of reducers.filter(({ writeRouteId }) => writeRouteId === write.routeId)) {
    const filters = { queryKey: [{ routeId: getRouteId(reducer.queryRoute), orgId: write.orgId }] };
    // A response that is in flight may predate the write.
    await queryClient.cancelQueries(filters);
    for (const { queryKey, state } of queryClient.getQueryCache().findAll(filters)) {
      const descriptor = getQueryDescriptor(queryKey);
      if (!descriptor) continue;
      const { mode, input } = descriptor;
      const response = applyQueuedWrites(
        [reducer],
        reducer.queryRoute,
        input,
        convertToResponse(mode, state.data),
        [write]
      );
      if (response !== undefined) queryClient.setQueryData(queryKey, convertToQueryData(mode, response));
    }
  }
}
