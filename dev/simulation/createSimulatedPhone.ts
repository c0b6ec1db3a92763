import type { Route, RouteInput } from "@crewpost/core/api/route";
import { type ApiClient, createApiClient } from "@crewpost/mobile/src/shared/api/createApiClient";
import { createUploadQueue, type UploadQueue } from "@crewpost/mobile/src/shared/files/createUploadQueue";
import type { FileStores } from "@crewpost/mobile/src/shared/files/fileStore";
import { createUploadWrite } from "@crewpost/mobile/src/shared/files/uploadWrite";
import {
  createWriteQueue,
  type EnqueueOptions,
  type WriteQueue
} from "@crewpost/mobile/src/shared/offline/createWriteQueue";
import type { QueuedWrite, WriteDefinition } from "@crewpost/mobile/src/shared/offline/queuedWrite";
import type { BackoffLimits } from "@crewpost/mobile/src/shared/offline/queuePolicy";
import type { KeyValueStorage } from "@crewpost/mobile/src/shared/storage/keyValueStorage";
import { type AxiosResponse, getAdapter, type InternalAxiosRequestConfig } from "axios";
import type { Actor } from "../api/setUpOrganisation";
import { createMemoryFileStore } from "./createMemoryFileStore";

/** `sendRequest` performs the real request, by default to the phone's own server. */
export type RequestInterceptor = (
  config: InternalAxiosRequestConfig,
  sendRequest: (serverUrl?: string) => Promise<AxiosResponse>
) => Promise<AxiosResponse>;

interface AppInstance {
  queue: WriteQueue;
  uploadQueue: UploadQueue;
  /** Ends the app as the system does: a response that arrives afterwards changes nothing in storage. */
  stopApp(): void;
}

export interface SimulatedPhone extends AppInstance {
  token: string;
  isStorageFull: boolean;
  /** Replace it to alter the network. */
  interceptRequest: RequestInterceptor;
  apiClient: ApiClient;
  fileStores: Pick<FileStores, "unsent" | "recent">;
  listWrites(): readonly QueuedWrite[];
  enqueueWrite<R extends Route, Metadata>(
    definition: WriteDefinition<R, Metadata>,
    input: RouteInput<R>,
    options: EnqueueOptions<NoInfer<Metadata>>
  ): Promise<void>;
  /** Starts the app, or restarts it with only what is in storage. */
  startApp(): Promise<void>;
}

/** The app's real write queue, upload queue and API client, on in-memory storage. */
export function createSimulatedPhone(
  baseUrl: string,
  { token, userId, orgId }: Pick<Actor, "token" | "userId" | "orgId">,
  definitions: readonly WriteDefinition[],
  backoffLimits: BackoffLimits = { baseMs: 5, maxMs: 40 }
): SimulatedPhone {
  const values = new Map<string, string>();
  const fileStores = { unsent: createMemoryFileStore(), recent: createMemoryFileStore() };
  const apiClient = createApiClient({
    baseUrl,
    getSession: () => ({ token: phone.token, orgId }),
    adapter: (config) =>
      phone.interceptRequest(config, (baseURL = baseUrl) =>
        getAdapter("http")({ ...config, baseURL, proxy: false })
      )
  });

  function createAppInstance(): AppInstance {
    const lifetime = new AbortController();
    const storage: KeyValueStorage = {
      getAllKeys: async () => [...values.keys()],
      getItem: async (key) => values.get(key) ?? null,
      async setItem(key, value) {
        lifetime.signal.throwIfAborted();
        if (phone.isStorageFull) throw new Error("storage quota exceeded");
        values.set(key, value);
      },
      async removeItem(key) {
        lifetime.signal.throwIfAborted();
        values.delete(key);
      }
    };
    const queue = createWriteQueue({
      storage,
      apiClient,
      definitions: [...definitions, createUploadWrite(fileStores.unsent)],
      backoffLimits,
      async onSettled(write) {
        lifetime.signal.throwIfAborted();
        await uploadQueue.releaseFiles(write);
      }
    });
    const uploadQueue = createUploadQueue({ queue, fileStores, getDrafts: () => [] });
    return {
      queue,
      uploadQueue,
      stopApp() {
        lifetime.abort();
        queue.setSender(null);
      }
    };
  }

  const phone: SimulatedPhone = {
    ...createAppInstance(),
    token,
    apiClient,
    fileStores,
    isStorageFull: false,
    interceptRequest: (_config, sendRequest) => sendRequest(),
    listWrites: () => phone.queue.store.getState().writes,
    enqueueWrite: (definition, input, options) =>
      phone.uploadQueue.enqueueWrite(definition, input, { userId, orgId, ...options }),
    async startApp() {
      phone.stopApp();
      const { queue } = Object.assign(phone, createAppInstance());
      await queue.restoreWrites();
      queue.setSender({ userId, orgIds: [orgId] });
    }
  };
  return phone;
}
