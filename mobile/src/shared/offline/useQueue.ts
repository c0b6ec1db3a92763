import type { Route, RouteInput } from "@crewpost/core/api/route";
import { useStore } from "zustand";
import { useShallow } from "zustand/react/shallow";
import { isUpload } from "../files/uploadWrite";
import { useServices } from "../services";
import { useMembership } from "../session/useMembership";
import { useSession } from "../session/useSession";
import type { EnqueueOptions } from "./createWriteQueue";
import type { QueuedWrite, WriteDefinition } from "./queuedWrite";

function useUserWrites(predicate: (write: QueuedWrite) => boolean): QueuedWrite[] {
  const userId = useSession().credentials?.userId;
  return useStore(
    useServices().queue.store,
    useShallow(({ writes }) => writes.filter((write) => write.userId === userId && predicate(write)))
  );
}

/** The signed-in user's writes in every organisation, refused ones included, without the uploads of their files. */
export function useOwnWrites(predicate: (write: QueuedWrite) => boolean = () => true): QueuedWrite[] {
  return useUserWrites((write) => !isUpload(write) && predicate(write));
}

export function useOwnUploads(predicate: (upload: QueuedWrite) => boolean): QueuedWrite[] {
  return useUserWrites((write) => isUpload(write) && predicate(write));
}

/** The writes of the current membership that are waiting to be sent. */
export function useQueuedWrites(predicate: (write: QueuedWrite) => boolean): QueuedWrite[] {
  const { orgId } = useSession();
  return useOwnWrites((write) => write.orgId === orgId && !write.refusal && predicate(write));
}

/**
 * Returns a function that queues a write as the current member, after the unsent files that its body refers to.
 * It resolves once the write is on disk.
 */
export function useEnqueueWrite(): <R extends Route, Metadata>(
  definition: WriteDefinition<R, Metadata>,
  input: RouteInput<R>,
  options: EnqueueOptions<NoInfer<Metadata>>
) => Promise<void> {
  const { uploadQueue } = useServices();
  const { userId, orgId } = useMembership();
  return (definition, input, options) =>
    uploadQueue.enqueueWrite(definition, input, { ...options, userId, orgId });
}
