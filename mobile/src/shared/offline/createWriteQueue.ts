import type { HttpError } from "@crewpost/core/api/errors";
import { getRouteId, type Route, type RouteInput, type UntypedRouteInput } from "@crewpost/core/api/route";
import { createStore, type StoreApi } from "zustand/vanilla";
import type { ApiClient } from "../api/createApiClient";
import { StorageError } from "../api/errors";
import { type KeyValueStorage, readEntries } from "../storage/keyValueStorage";
import {
  type Lane,
  lanes,
  type QueuedWrite,
  queuedWriteSchema,
  queueKeyPrefix,
  type WriteDefinition
} from "./queuedWrite";
import {
  type BackoffLimits,
  calculateRetryDelayMs,
  defaultBackoffLimits,
  isRefusal,
  listUnblockedWrites
} from "./queuePolicy";

interface QueueState {
  /** Every user's writes, in sequence. */
  writes: readonly QueuedWrite[];
  upload: { writeId: string; fraction: number } | null;
}

export interface EnqueueOptions<Metadata> {
  metadata: Metadata;
  dependsOn?: readonly string[];
  /** Keeps the write unsent until `releaseWrite`, or for this long if the app restarts first. */
  holdMs?: number;
}

/** The signed-in user, and the organisations in which they have a membership. */
interface Sender {
  userId: string;
  orgIds: readonly string[];
}

export interface WriteQueue {
  store: StoreApi<QueueState>;
  /** Replaces the state with what is stored: at start, and when another browser tab has changed it. */
  restoreWrites(): Promise<void>;
  /** Resolves once the write is on disk, or rejects with a `StorageError`. Its id is `body.id`, or else `params.id`. */
  enqueueWrite<R extends Route, Metadata>(
    definition: WriteDefinition<R, Metadata>,
    input: RouteInput<R>,
    options: EnqueueOptions<NoInfer<Metadata>> & Pick<QueuedWrite, "userId" | "orgId">
  ): Promise<void>;
  /** Replaces a held write's body and sends it. If the new body cannot be stored, the original is sent. */
  releaseWrite(id: string, body: unknown): Promise<void>;
  /** Sends a refused write again, optionally with changes. */
  retryWrite(id: string, changes?: Partial<Pick<QueuedWrite, "body" | "dependsOn">>): Promise<void>;
  discardWrite(id: string): Promise<void>;
  /** Null stops sending. */
  setSender(sender: Sender | null): void;
  /** Sends without waiting for any backoff. */
  flushWrites(): void;
}

interface QueueDependencies {
  storage: KeyValueStorage;
  apiClient: ApiClient;
  definitions: readonly WriteDefinition[];
  backoffLimits?: BackoffLimits;
  /** Runs when the server has the write, before it leaves the queue. `error` has one of the `settledErrorCodes`. */
  onSettled?(write: QueuedWrite, error: HttpError | null): Promise<void>;
  onRefused?(error: HttpError): void;
}

export function createWriteQueue({
  storage,
  apiClient,
  definitions,
  backoffLimits = defaultBackoffLimits,
  onSettled,
  onRefused
}: QueueDependencies): WriteQueue {
  const store = createStore<QueueState>(() => ({ writes: [], upload: null }));
  const definitionsByRouteId = new Map(
    definitions.map((definition) => [getRouteId(definition.route), definition])
  );
  const busyLanes = new Set<Lane>();
  const heldIds = new Set<string>();
  const failureCounts = new Map<string, number>();
  const backoffTimers = new Map<string, ReturnType<typeof setTimeout>>();
  let sender: Sender | null = null;
  let lastSequence = 0;

  function findWrite(id: string): QueuedWrite | undefined {
    return store.getState().writes.find((write) => write.id === id);
  }

  function replaceWrites(removedId: string | null, addedWrites: readonly QueuedWrite[]): void {
    const writes = [...store.getState().writes.filter(({ id }) => id !== removedId), ...addedWrites];
    store.setState({ writes: writes.sort((left, right) => left.sequence - right.sequence) });
  }

  async function saveWrite(write: QueuedWrite): Promise<void> {
    try {
      await storage.setItem(queueKeyPrefix + write.id, JSON.stringify(write));
    } catch (cause) {
      throw new StorageError(`queued write ${write.id} could not be stored`, { cause });
    }
    replaceWrites(write.id, [write]);
  }

  async function removeWrite(id: string): Promise<void> {
    await storage.removeItem(queueKeyPrefix + id);
    failureCounts.delete(id);
    replaceWrites(id, []);
  }

  function scheduleRetry(id: string): void {
    if (!sender) return;
    const failureCount = (failureCounts.get(id) ?? 0) + 1;
    failureCounts.set(id, failureCount);
    const timer = setTimeout(
      () => {
        backoffTimers.delete(id);
        startIdleLanes();
      },
      calculateRetryDelayMs(failureCount, backoffLimits)
    );
    backoffTimers.set(id, timer);
  }

  async function sendWrite(write: QueuedWrite, definition: WriteDefinition): Promise<void> {
    let settledError: HttpError | null = null;
    try {
      const body = definition.buildBody ? await definition.buildBody(write as never) : write.body;
      // The user may have changed while the body was being built.
      if (write.userId !== sender?.userId) return;
      const onUploadProgress = (fraction: number): void =>
        store.setState({ upload: { writeId: write.id, fraction } });
      await apiClient.request(
        definition.route,
        { params: write.params, body },
        { orgId: write.orgId, ...(definition.lane === "files" && { onUploadProgress }) }
      );
    } catch (error) {
      if (!isRefusal(error)) throw error;
      // Storing the refusal would restore a write that was discarded meanwhile, or sent by another browser tab.
      if (!findWrite(write.id)) return;
      if (!definition.settledErrorCodes?.includes(error.code)) {
        await saveWrite({ ...write, refusal: { status: error.status, code: error.code } });
        return onRefused?.(error);
      }
      settledError = error;
    }
    await onSettled?.(write, settledError);
    await removeWrite(write.id);
  }

  function startIdleLanes(): void {
    const ownWrites = store
      .getState()
      .writes.filter(({ userId, orgId }) => userId === sender?.userId && sender.orgIds.includes(orgId));
    const readyWrites = listUnblockedWrites(ownWrites, definitionsByRouteId).filter(
      ({ id }) => !heldIds.has(id) && !backoffTimers.has(id)
    );
    for (const lane of lanes) {
      if (busyLanes.has(lane) || busyLanes.has("priority")) continue;
      const write = readyWrites.find(({ routeId }) => definitionsByRouteId.get(routeId)?.lane === lane);
      const definition = write && definitionsByRouteId.get(write.routeId);
      if (!definition) continue;
      busyLanes.add(lane);
      void sendWrite(write, definition)
        .catch(() => scheduleRetry(write.id))
        .finally(() => {
          busyLanes.delete(lane);
          if (lane === "files") store.setState({ upload: null });
          startIdleLanes();
        });
    }
  }

  function flushWrites(): void {
    backoffTimers.forEach((timer) => clearTimeout(timer));
    backoffTimers.clear();
    startIdleLanes();
  }

  function endHold(id: string): void {
    heldIds.delete(id);
    startIdleLanes();
  }

  return {
    store,
    flushWrites,
    async restoreWrites() {
      const writes = (await readEntries(storage, queueKeyPrefix)).flatMap(
        ({ value }) => queuedWriteSchema.safeParse(value).data ?? []
      );
      for (const { id, sequence, createdAt, holdUntilMs = 0 } of writes) {
        lastSequence = Math.max(lastSequence, sequence);
        // Another browser tab may still amend the write. The minimum guards against a clock that was set back.
        const remainingHoldMs = Math.min(holdUntilMs - Date.now(), holdUntilMs - Date.parse(createdAt));
        if (remainingHoldMs <= 0) continue;
        heldIds.add(id);
        setTimeout(endHold, remainingHoldMs, id);
      }
      store.setState({ writes: [] });
      // This process is reading no position for a restored write, so screens must not show one as pending.
      replaceWrites(
        null,
        writes.map((write) => ({ ...write, holdUntilMs: undefined }))
      );
    },
    async enqueueWrite(definition, input, { holdMs, dependsOn = [], ...options }) {
      const { params, body } = input as UntypedRouteInput;
      const routeId = getRouteId(definition.route);
      const id = (body as { id?: string } | undefined)?.id ?? params?.id;
      if (!id) throw new Error(`a queued write to "${routeId}" needs body.id or params.id`);
      const nowMs = Date.now();
      if (holdMs) heldIds.add(id);
      await saveWrite({
        ...options,
        formatVersion: 1,
        id,
        sequence: ++lastSequence,
        routeId,
        params,
        body,
        orderKey: definition.getOrderKey(input),
        dependsOn: [...dependsOn],
        createdAt: new Date(nowMs).toISOString(),
        holdUntilMs: holdMs && nowMs + holdMs
      });
      startIdleLanes();
    },
    async releaseWrite(id, body) {
      const write = findWrite(id);
      if (write && heldIds.has(id))
        await saveWrite({ ...write, body, holdUntilMs: undefined }).catch(() => undefined);
      endHold(id);
    },
    async retryWrite(id, changes) {
      const write = findWrite(id);
      if (write) await saveWrite({ ...write, ...changes, refusal: undefined });
      flushWrites();
    },
    async discardWrite(id) {
      await removeWrite(id);
      startIdleLanes();
    },
    setSender(newSender) {
      sender = newSender;
      flushWrites();
    }
  };
}
