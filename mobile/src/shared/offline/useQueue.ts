import type { Route, RouteInput } from "@crewpost/core/api/route";
import { useStore } from "zustand";
import { useShallow } from "zustand/react/shallow";
import { useServices } from "../services";
import { useMembership } from "../session/useMembership";
import { useSession } from "../session/useSession";
import type { EnqueueOptions } from "./createWriteQueue";
import type { QueuedWrite, WriteDefinition } from "./queuedWrite";

/** The signed-in user's writes in every organisation, refused ones included. */
export function useOwnWrites(predicate: (write: QueuedWrite) => boolean = () => true): QueuedWrite[] {
  const userId = useSession().credentials?.userId;
  return useStore(
    useServices().queue.store,
    useShallow(({ writes }) => writes.filter((write) => write.userId === userId && predicate(write)))
  );
}

/** The writes of the current membership that are waiting to be sent. */
export function useQueuedWrites(predicate: (write: QueuedWrite) => boolean): QueuedWrite[] {
  const { orgId } = useSession();
  return useOwnWrites((write) => write.orgId === orgId && !write.refusal && predicate(write));
}

/** Returns a function that queues a write as the current member. It resolves once the write is on disk. */
export function useEnqueueWrite(): <R extends Route, Metadata>(
  definition: WriteDefinition<R, Metadata>,
  input: RouteInput<R>,
  options: EnqueueOptions<NoInfer<Metadata>>
) => Promise<void> {
  const { queue } = useServices();
  const { userId, orgId } = useMembership();
  return (definition, input, options) => queue.enqueueWrite(definition, input, { ...options, userId, orgId });
}
