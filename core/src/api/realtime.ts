import { z } from "zod";
import { idSchema } from "../values/fields";

export const realtimePath = "/realtime";

export const heartbeatIntervalMs = 30_000;

/** The WebSocket close code for a token, membership or licence that is no longer valid. */
export const revokedCloseCode = 4401;

/** Every API response carries the server's clock in this header, as an ISO 8601 instant. */
export const serverTimeHeader = "x-server-time";

/** The first and only message that a client sends. */
export const socketHandshakeSchema = z.object({
  token: z.string().max(200),
  orgId: idSchema,
  installationId: idSchema
});

const pushDataSchema = z.object({
  orgId: z.string(),
  /** The screen that a tap on the notification opens. */
  screen: z.string().optional(),
  params: z.record(z.string(), z.string()).optional()
});
export type PushData = z.output<typeof pushDataSchema>;

export const socketMessageSchema = z.discriminatedUnion("type", [
  // Sent after each authentication; the client refetches everything, because it may have missed changes.
  z.object({ type: z.literal("ready") }),
  z.object({ type: z.literal("heartbeat") }),
  z.object({ type: z.literal("change"), topics: z.array(z.string()) }),
  z.object({ type: z.literal("push"), title: z.string(), body: z.string(), data: pushDataSchema })
]);
export type SocketMessage = z.output<typeof socketMessageSchema>;
