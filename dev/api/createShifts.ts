import { randomUUID } from "node:crypto";
import type { RouteInput } from "@crewpost/core/api/route";
import { scheduleRoutes } from "@crewpost/core/schedule/routes";
import type { Shift, ShiftSeriesInput } from "@crewpost/core/schedule/schemas";
import type { ApiCaller } from "./createApiCaller";

export function postShift(
  caller: ApiCaller,
  fields: Omit<RouteInput<typeof scheduleRoutes.createShift>["body"], "id">
): Promise<Shift> {
  return caller.call(scheduleRoutes.createShift, { body: { id: randomUUID(), ...fields } });
}

export function postShiftSeries(
  caller: ApiCaller,
  fields: Omit<RouteInput<typeof scheduleRoutes.createShiftSeries>["body"], "id">
): Promise<ShiftSeriesInput> {
  return caller.call(scheduleRoutes.createShiftSeries, { body: { id: randomUUID(), ...fields } });
}
