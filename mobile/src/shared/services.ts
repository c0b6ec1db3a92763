import type { QueryClient } from "@tanstack/react-query";
import { createContext, useContext } from "react";
import type { ApiClient } from "./api/createApiClient";
import type { DeviceClock } from "./device/createDeviceClock";
import type { LocationSource } from "./device/readLocation";
import type { UploadQueue } from "./files/createUploadQueue";
import type { FileStores } from "./files/fileStore";
import type { ConnectionMonitor } from "./offline/createConnectionMonitor";
import type { DraftStore } from "./offline/createDraftStore";
import type { WriteQueue } from "./offline/createWriteQueue";
import type { FeatureRegistry } from "./registry/appFeature";
import type { Session } from "./session/createSession";

export interface AppServices {
  apiUrl: string;
  apiClient: ApiClient;
  queryClient: QueryClient;
  session: Session;
  queue: WriteQueue;
  uploadQueue: UploadQueue;
  fileStores: FileStores;
  drafts: DraftStore;
  connection: ConnectionMonitor;
  clock: DeviceClock;
  locationSource: LocationSource;
  registry: FeatureRegistry;
  /** Loads the session, queue and cache from disk. */
  restoreState(): Promise<void>;
  /** Sends the queue and refetches everything on screen. */
  synchronizeData(): Promise<void>;
}

export const ServicesContext = createContext<AppServices | null>(null);

export function useServices(): AppServices {
  const services = useContext(ServicesContext);
  if (!services) throw new Error("useServices was called outside ServicesContext");
  return services;
}
