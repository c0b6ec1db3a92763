import { getRouteId, type Route, type RouteInput } from "@crewpost/core/api/route";
import { z } from "zod";
import type { Translate } from "../i18n/translation";

export const queueKeyPrefix = "crewpost.queue.";

/** The stored format. A change needs a new `formatVersion` and a migration from every earlier one. */
export const queuedWriteSchema = z.object({
  formatVersion: z.literal(1),
  id: z.string(),
  sequence: z.number(),
  userId: z.string(),
  orgId: z.string(),
  routeId: z.string(),
  params: z.record(z.string(), z.string()).optional(),
  body: z.unknown().optional(),
  /** Kept on the phone for reducers and descriptions; never sent. */
  metadata: z.unknown().optional(),
  /** Writes with the same key are sent in sequence. */
  orderKey: z.string(),
  /** Ids of writes, such as file uploads, that must leave the queue first. */
  dependsOn: z.array(z.string()),
  createdAt: z.string(),
  /** Epoch milliseconds until which the body may still be amended. */
  holdUntilMs: z.number().optional(),
  refusal: z.object({ status: z.number(), code: z.string() }).optional()
});
export type QueuedWrite = z.output<typeof queuedWriteSchema>;

export type TypedWrite<R extends Route, Metadata> = Omit<QueuedWrite, "params" | "body" | "metadata"> &
  RouteInput<R> & { metadata: Metadata };

/** Each lane sends one write at a time. The other lanes start nothing while the priority lane is sending. */
export const lanes = ["priority", "records", "files"] as const;
export type Lane = (typeof lanes)[number];

/** How one route is queued. Definitions import nothing from React Native, so Node tests can drive the real queue. */
export interface WriteDefinition<R extends Route = Route, Metadata = unknown> {
  route: R;
  lane: Lane;
  /** Usually the id of the record that the write creates or changes. */
  getOrderKey(input: RouteInput<R>): string;
  /** The write's content in the user's words, for the list of unsent writes. */
  describeWrite(write: TypedWrite<R, Metadata>, t: Translate): { title: string; lines: string[] };
  /** Builds the request body for each attempt. Defaults to the stored body. */
  buildBody?(write: TypedWrite<R, Metadata>): unknown;
  /** Error codes which mean that the server has stored the write, so that it leaves the queue. */
  settledErrorCodes?: readonly string[];
  /** Lets later writes with the same order key go ahead of a refused one. */
  continuesAfterRefusal?: boolean;
}

export function isWriteOf<R extends Route, Metadata>(
  definition: WriteDefinition<R, Metadata>,
  write: QueuedWrite
): write is QueuedWrite & TypedWrite<R, Metadata> {
  return write.routeId === getRouteId(definition.route);
}
