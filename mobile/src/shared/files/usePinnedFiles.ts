import { fileRoutes } from "@crewpost/core/files/routes";
import { skipToken, useQuery } from "@tanstack/react-query";
import { hasStatus } from "../api/errors";
import { type AppServices, useServices } from "../services";
import { useMembership } from "../session/useMembership";
import { getPinnedKey } from "./fileStore";

async function synchronizePinnedFiles(
  { apiClient, fileStores: { pinned } }: AppServices,
  fileIds: readonly string[],
  scope: { orgId: string; signal: AbortSignal }
): Promise<null> {
  const fileIdsByKey = new Map(fileIds.map((id) => [getPinnedKey(scope.orgId, id), id]));
  const storedKeys = (await pinned.listKeys()).filter((key) => key.startsWith(scope.orgId));
  await pinned.deleteFiles(storedKeys.filter((key) => !fileIdsByKey.has(key)));
  for (const [key, id] of fileIdsByKey) {
    if (storedKeys.includes(key)) continue;
    try {
      await pinned.writeFile(key, await apiClient.request(fileRoutes.getFile, { params: { id } }, scope));
    } catch (error) {
      if (!hasStatus(error, 404)) throw error;
    }
  }
  return null;
}

/** Keeps exactly `fileIds` pinned for the current organisation, downloading them in order and resuming on reconnect. */
export function usePinnedFiles(fileIds: readonly string[] | undefined): void {
  const services = useServices();
  const { orgId } = useMembership();
  useQuery({
    queryKey: ["pinnedFiles", orgId, fileIds],
    gcTime: 0,
    queryFn: fileIds
      ? ({ signal }) => synchronizePinnedFiles(services, fileIds, { orgId, signal })
      : skipToken
  });
}
