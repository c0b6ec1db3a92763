import {
  getRouteId,
  type Route,
  type RouteInput,
  type RouteResponse,
  type UntypedRouteInput
} from "@crewpost/core/api/route";
import type { QueuedWrite, TypedWrite, WriteDefinition } from "./queuedWrite";

interface ReducerFunctions<Write, Data, Input> {
  /** Must be idempotent: `data` may already include the write, whose acknowledgement was lost. */
  applyWrite?(data: Data, write: Write, queryInput: Input): Data;
  /** Supplies the response when there is none, as for a record that was created offline. */
  createData?(write: Write, queryInput: Input): Data | undefined;
}

export interface QueueReducer extends ReducerFunctions<unknown, unknown, unknown> {
  writeRouteId: string;
  queryRoute: Route;
}

/** Declares how a queued write changes the response of a GET route, so that screens show it before the server has it. */
export function defineQueueReducer<W extends Route, Metadata, Q extends Route>(
  definition: WriteDefinition<W, Metadata>,
  queryRoute: Q,
  functions: NoInfer<ReducerFunctions<TypedWrite<W, Metadata>, RouteResponse<Q>, RouteInput<Q>>>
): QueueReducer {
  return { writeRouteId: getRouteId(definition.route), queryRoute, ...functions };
}

export function applyQueuedWrites(
  reducers: readonly QueueReducer[],
  queryRoute: Route,
  queryInput: UntypedRouteInput,
  response: unknown,
  writes: readonly QueuedWrite[]
): unknown {
  let data = response;
  for (const write of writes) {
    const reducer = reducers.find(
      (candidate) => candidate.queryRoute === queryRoute && candidate.writeRouteId === write.routeId
    );
    data =
      data === undefined
        ? reducer?.createData?.(write, queryInput)
        : (reducer?.applyWrite?.(data, write, queryInput) ?? data);
  }
  return data;
}
