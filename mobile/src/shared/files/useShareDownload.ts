import type { fileResponseSchema, Route, RouteInput } from "@crewpost/core/api/route";
import { useServices } from "../services";
import { shareFile } from "./shareFile";

export type FileRoute = Route & { response: typeof fileResponseSchema };

/** Returns a function that downloads a file and opens the share sheet, or saves the file in a browser. */
export function useShareDownload(): <R extends FileRoute>(
  route: R,
  input: RouteInput<R>,
  fileName: string
) => Promise<void> {
  const { apiClient } = useServices();
  return async (route, input, fileName) =>
    shareFile(await apiClient.request<FileRoute>(route, input), fileName);
}
