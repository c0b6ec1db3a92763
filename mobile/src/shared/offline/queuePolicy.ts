import { HttpError } from "@crewpost/core/api/errors";
import type { QueuedWrite, WriteDefinition } from "./queuedWrite";

export interface BackoffLimits {
  baseMs: number;
  maxMs: number;
}

export const defaultBackoffLimits: BackoffLimits = { baseMs: 1000, maxMs: 30_000 };

/** Capped exponential backoff with jitter. */
export function calculateRetryDelayMs(failureCount: number, { baseMs, maxMs }: BackoffLimits): number {
  return Math.min(maxMs, baseMs * 2 ** (failureCount - 1)) * (0.5 + Math.random() / 2);
}

/** Only the API's own 4xx refuses a write. A 401 waits for a sign-in, and an unknown route for a server upgrade. */
export function isRefusal(error: unknown): error is HttpError {
  return (
    error instanceof HttpError && ![401, 408, 429].includes(error.status) && error.code !== "route_not_found"
  );
}

/** The writes that wait neither for an earlier write to their record nor for a dependency. `writes` is in sequence. */
export function listUnblockedWrites(
  writes: readonly QueuedWrite[],
  definitionsByRouteId: ReadonlyMap<string, WriteDefinition>
): QueuedWrite[] {
  const queuedIds = new Set(writes.map(({ id }) => id));
  const blockedKeys = new Set<string>();
  return writes.filter((write) => {
    if (write.refusal && definitionsByRouteId.get(write.routeId)?.continuesAfterRefusal) return false;
    const key = `${write.orgId} ${write.orderKey}`;
    const isFirst = !blockedKeys.has(key);
    blockedKeys.add(key);
    return isFirst && !write.refusal && !write.dependsOn.some((id) => queuedIds.has(id));
  });
}
