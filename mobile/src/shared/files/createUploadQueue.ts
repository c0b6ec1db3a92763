import type { UntypedRouteInput } from "@crewpost/core/api/route";
import { dayMs } from "@crewpost/core/time/durations";
import type { WriteQueue } from "../offline/createWriteQueue";
import type { QueuedWrite } from "../offline/queuedWrite";
import { createSerialExecutor } from "../utils/createSerialExecutor";
import { collectIds, removeFileReference } from "./fileReferences";
import type { FileStores } from "./fileStore";
import { missingPhotoPlaceholder } from "./missingPhotoPlaceholder";
import { createUploadWrite, isUpload } from "./uploadWrite";

/** An unsaved form in another browser tab may hold a file that no draft or write refers to. */
const unreferencedRetentionMs = dayMs;

/** The write queue's operations, extended to the unsent files that a write's body refers to. */
export interface UploadQueue extends Pick<WriteQueue, "enqueueWrite"> {
  listUnsentFileIds(body: unknown): Promise<string[]>;
  retryWrite(write: QueuedWrite): Promise<void>;
  discardWrite(write: QueuedWrite): Promise<void>;
  /** Sends the writes that wait for a refused file without it. In a signed record, a placeholder takes its id. */
  dropFile(fileId: string): Promise<void>;
  /** Moves the files of a write that the server has acknowledged to the recent files. */
  releaseFiles(write: QueuedWrite): Promise<void>;
  deleteAbandonedFiles(): Promise<void>;
}

interface UploadQueueDependencies {
  queue: WriteQueue;
  fileStores: Pick<FileStores, "unsent" | "recent">;
  /** Every user's drafts. */
  getDrafts(): unknown;
}

function isSignature({ body }: QueuedWrite): boolean {
  return typeof body === "object" && body !== null && "contentHash" in body;
}

export function createUploadQueue({
  queue,
  fileStores: { unsent, recent },
  getDrafts
}: UploadQueueDependencies): UploadQueue {
  const uploadWrite = createUploadWrite(unsent);
  // Keeps writes in the order of their calls, and a file in place while a write that needs it is being queued.
  const runSerially = createSerialExecutor();
  const listWrites = (): readonly QueuedWrite[] => queue.store.getState().writes;

  function listUploads({ dependsOn }: QueuedWrite): QueuedWrite[] {
    return listWrites().filter((write) => isUpload(write) && dependsOn.includes(write.id));
  }

  async function listUnsentFileIds(body: unknown): Promise<string[]> {
    const unsentIds = new Set(await unsent.listKeys());
    return [...collectIds(body)].filter((id) => unsentIds.has(id));
  }

  function filterUnreferencedIds(fileIds: readonly string[], ignoredWriteId?: string): string[] {
    const records = listWrites().filter(({ id }) => id !== ignoredWriteId);
    const referencedIds = collectIds([records.map(({ dependsOn }) => dependsOn), getDrafts()]);
    return fileIds.filter((id) => !referencedIds.has(id));
  }

  async function enqueueUploads(
    fileIds: readonly string[],
    { userId, orgId }: Pick<QueuedWrite, "userId" | "orgId">
  ): Promise<void> {
    for (const id of fileIds)
      await queue.enqueueWrite(uploadWrite, { params: { id } }, { userId, orgId, metadata: undefined });
  }

  async function deleteUnreferencedFiles(fileIds: readonly string[]): Promise<void> {
    const unreferencedIds = filterUnreferencedIds(fileIds);
    for (const write of listWrites())
      if (isUpload(write) && unreferencedIds.includes(write.id)) await queue.discardWrite(write.id);
    await unsent.deleteFiles(unreferencedIds);
  }

  function isCoveredBySignature(write: QueuedWrite): boolean {
    return (
      !isSignature(write) &&
      listWrites().some((other) => other.orderKey === write.orderKey && isSignature(other))
    );
  }

  async function replaceWithPlaceholder(fileId: string): Promise<void> {
    await unsent.deleteFiles([fileId]);
    await unsent.writeFile(fileId, missingPhotoPlaceholder);
    await queue.retryWrite(fileId);
  }

  return {
    listUnsentFileIds,
    enqueueWrite(definition, input, options) {
      // A punch has no files, and must not depend on the file system.
      if (definition.lane === "priority") return queue.enqueueWrite(definition, input, options);
      return runSerially(async () => {
        const fileIds = await listUnsentFileIds((input as UntypedRouteInput).body);
        const queuedIds = new Set(listWrites().flatMap(({ dependsOn }) => dependsOn));
        await enqueueUploads(
          fileIds.filter((id) => !queuedIds.has(id)),
          options
        );
        const dependsOn = [...(options.dependsOn ?? []), ...fileIds];
        await queue.enqueueWrite(definition, input, { ...options, dependsOn });
      });
    },
    async retryWrite(write) {
      // The server deletes an upload that has waited months for its record.
      if (write.refusal?.code === "file_missing")
        await enqueueUploads(await listUnsentFileIds(write.body), write);
      for (const { id, refusal } of [...listUploads(write), write]) if (refusal) await queue.retryWrite(id);
    },
    discardWrite: (write) =>
      runSerially(async () => {
        await queue.discardWrite(write.id);
        await deleteUnreferencedFiles(write.dependsOn);
      }),
    dropFile: (fileId) =>
      runSerially(async () => {
        const writes = listWrites().filter(({ dependsOn }) => dependsOn.includes(fileId));
        // The hash of a signature includes the record's file ids.
        if (writes.some(isCoveredBySignature)) return replaceWithPlaceholder(fileId);
        for (const { id, body, dependsOn } of writes) {
          await queue.retryWrite(id, {
            body: removeFileReference(body, fileId),
            dependsOn: dependsOn.filter((dependencyId) => dependencyId !== fileId)
          });
        }
        await queue.discardWrite(fileId);
        await deleteUnreferencedFiles([fileId]);
      }),
    async releaseFiles({ id, dependsOn }) {
      if (dependsOn.length === 0) return;
      await runSerially(async () => {
        const fileIds = filterUnreferencedIds(dependsOn, id);
        for (const fileId of fileIds) {
          const file = await unsent.readFile(fileId);
          // Without the copy, the image is downloaded when it is next shown.
          if (file) await recent.writeFile(fileId, file).catch(() => undefined);
        }
        await unsent.deleteFiles(fileIds);
      });
    },
    async deleteAbandonedFiles() {
      const oldFileIds = await unsent.listKeys(Date.now() - unreferencedRetentionMs);
      await runSerially(() => deleteUnreferencedFiles(oldFileIds));
    }
  };
}
