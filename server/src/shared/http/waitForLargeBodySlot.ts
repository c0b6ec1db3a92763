import { finished } from "node:stream/promises";
import type { FastifyReply, FastifyRequest } from "fastify";
import createConcurrencyLimit from "p-limit";

/** Above a compressed photo, so that phones never wait behind an office upload. */
const largeBodyBytes = 2 * 1024 * 1024;
const limitLargeBodies = createConcurrencyLimit(2);

/** Bounds the memory of buffered bodies: a large one stays unread in its socket until an earlier one is answered. */
export function waitForLargeBodySlot(
  { headers, routeOptions }: FastifyRequest,
  reply: FastifyReply
): Promise<void> {
  const maxByteCount = Number(headers["content-length"] ?? routeOptions.bodyLimit);
  // A body over the route's limit is refused without being read.
  if (maxByteCount <= largeBodyBytes || maxByteCount > routeOptions.bodyLimit) return Promise.resolve();
  return new Promise((resolve) => {
    void limitLargeBodies(() => {
      resolve();
      return Promise.allSettled([finished(reply.raw)]);
    });
  });
}
