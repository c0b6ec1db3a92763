import { fileRoutes } from "@crewpost/core/files/routes";
import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import { useServices } from "../services";
import { useSession } from "../session/useSession";
import { getPinnedKey } from "./fileStore";

export const imageQueryKey = ["image"];

export type ImageSize = "thumbnail" | "full";

/** Finds an image on this device, or downloads it. */
export function useImageUri(fileId: string, size: ImageSize): UseQueryResult<string | null> {
  const { apiClient, fileStores } = useServices();
  const { orgId } = useSession();
  const { unsent, pinned, recent } = fileStores;
  const key = size === "full" ? fileId : `${fileId}_thumbnail`;

  async function findUri(): Promise<string | undefined> {
    return (
      (await unsent.getUri(fileId)) ??
      (await recent.getUri(key)) ??
      (await recent.getUri(fileId)) ??
      (orgId ? pinned.getUri(getPinnedKey(orgId, fileId)) : undefined)
    );
  }

  return useQuery({
    queryKey: [...imageQueryKey, fileId, size],
    gcTime: 0,
    async queryFn({ signal }) {
      const uri = await findUri();
      if (uri) return uri;
      const route = size === "full" ? fileRoutes.getFile : fileRoutes.getThumbnail;
      await recent.writeFile(key, await apiClient.request(route, { params: { id: fileId } }, { signal }));
      return (await recent.getUri(key)) ?? null;
    }
  });
}
