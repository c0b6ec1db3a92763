import { fileRoutes } from "@crewpost/core/files/routes";
import { useServices } from "../services";
import { readUnsentFile } from "./uploadWrite";

/** Returns a function that uploads the unsent files which `body` refers to, for a write that is not queued. */
export function useUploadFiles(): (body: unknown) => Promise<void> {
  const { apiClient, fileStores, uploadQueue } = useServices();
  return async (body) => {
    for (const id of await uploadQueue.listUnsentFileIds(body)) {
      const content = await readUnsentFile(fileStores.unsent, id);
      await apiClient.request(fileRoutes.uploadFile, { params: { id }, body: content });
    }
  };
}
