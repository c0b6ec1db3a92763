import { HttpError } from "@crewpost/core/api/errors";
import { getRouteId } from "@crewpost/core/api/route";
import { membershipRoutes } from "@crewpost/core/memberships/routes";
import { allRoutes } from "@crewpost/core/routes";
import { dayMs } from "@crewpost/core/time/durations";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { QueryClient } from "@tanstack/react-query";
import type { AxiosAdapter } from "axios";
import { createApiClient } from "../shared/api/createApiClient";
import { isApiUnreachable } from "../shared/api/errors";
import { buildQueryKey, refetchAfterWrite, refetchQueries, routesById } from "../shared/api/queryKeys";
import { createDeviceClock } from "../shared/device/createDeviceClock";
import type { LocationSource } from "../shared/device/readLocation";
import { createFileStore } from "../shared/files/createFileStore";
import { createUploadQueue } from "../shared/files/createUploadQueue";
import { clearFileStore, type FileStores } from "../shared/files/fileStore";
import { createUploadWrite, isUpload } from "../shared/files/uploadWrite";
import { imageQueryKey } from "../shared/files/useImageUri";
import { restoreLanguage } from "../shared/i18n/languagePreference";
import { commitWriteToCache } from "../shared/offline/commitWriteToCache";
import { createConnectionMonitor } from "../shared/offline/createConnectionMonitor";
import { createDraftStore } from "../shared/offline/createDraftStore";
import { createPersistentCache } from "../shared/offline/createPersistentCache";
import { createWriteQueue } from "../shared/offline/createWriteQueue";
import type { FeatureRegistry } from "../shared/registry/appFeature";
import type { AppServices } from "../shared/services";
import { createSession, type Session } from "../shared/session/createSession";
import type { KeyValueStorage } from "../shared/storage/keyValueStorage";
import { showErrorToast } from "../shared/ui/toasts";

/** What an entry point hands to `createApp`. */
export interface AppDependencies {
  apiUrl: string;
  locationSource: LocationSource;
  /** Defaults to the platform's HTTP stack. */
  httpAdapter?: AxiosAdapter;
}

const recentFileRetentionMs = 14 * dayMs;

function createQueryClient(): QueryClient {
  const queryClient = new QueryClient({
    defaultOptions: {
      // `synchronizeData` and change events refetch. Requests fail instead of pausing, so screens can say "offline".
      queries: { networkMode: "always", retry: false, staleTime: 30_000, refetchOnWindowFocus: false },
      mutations: { networkMode: "always", gcTime: 0 }
    }
  });
  for (const route of allRoutes) {
    if (route.offlineCache)
      queryClient.setQueryDefaults([{ routeId: getRouteId(route) }], { gcTime: Infinity });
  }
  return queryClient;
}

export function createServices(
  { apiUrl, locationSource, httpAdapter }: AppDependencies,
  registry: FeatureRegistry
): AppServices {
  const queryClient = createQueryClient();
  const connection = createConnectionMonitor(apiUrl);
  const clock = createDeviceClock(AsyncStorage);
  const fileStores: FileStores = {
    unsent: createFileStore("unsent-files", "document"),
    pinned: createFileStore("pinned-files", "document"),
    recent: createFileStore("recent-files", "cache")
  };
  const session: Session = createSession(AsyncStorage, () => {
    queue.setSender(null);
    queryClient.clear();
    return Promise.all([
      cache.clearEntries(),
      clearFileStore(fileStores.pinned),
      clearFileStore(fileStores.recent),
      ...registry.signOutHandlers.map((handleSignOut) => handleSignOut())
    ]);
  });
  const getUserId = (): string | undefined => session.store.getState().credentials?.userId;
  const cache = createPersistentCache(AsyncStorage, queryClient, getUserId);
  // A queued write or draft that finds storage full evicts the cache and tries again.
  const durableStorage: KeyValueStorage = {
    ...AsyncStorage,
    setItem: (key, value) =>
      AsyncStorage.setItem(key, value).catch(() =>
        cache.evictEntries().then(() => AsyncStorage.setItem(key, value))
      )
  };

  function handleRefusal(error: HttpError): void {
    if (error.status === 401)
      void session.endSession(error.code === "licence_inactive" ? error.code : "unauthenticated");
    if (error.status !== 403) return;
    showErrorToast(error);
    // The refetched grants hide the feature.
    void queryClient.invalidateQueries(
      { queryKey: buildQueryKey(membershipRoutes.listOwnMemberships, null, "single", {}) },
      { cancelRefetch: false }
    );
  }

  const apiClient = createApiClient({
    baseUrl: apiUrl,
    adapter: httpAdapter,
    getSession: () => ({
      token: session.store.getState().credentials?.token,
      orgId: session.store.getState().orgId
    }),
    onServerTime: clock.observeServerTime,
    onSettled(error, token) {
      connection.reportReachability(!isApiUnreachable(error));
      if (error instanceof HttpError && token && token === session.store.getState().credentials?.token)
        handleRefusal(error);
    }
  });

  const queue = createWriteQueue({
    storage: durableStorage,
    apiClient,
    definitions: [...registry.queuedWrites, createUploadWrite(fileStores.unsent)],
    onRefused: showErrorToast,
    async onSettled(write, error) {
      const route = routesById.get(write.routeId);
      if (!route || isUpload(write) || write.userId !== getUserId()) return;
      if (error) showErrorToast(error);
      else await commitWriteToCache(queryClient, registry.queueReducers, write).catch(console.error);
      await cache.waitForWrites();
      await uploadQueue.releaseFiles(write).catch(console.error);
      // A released file has a new URI.
      for (const id of write.dependsOn)
        void queryClient.invalidateQueries({ queryKey: [...imageQueryKey, id] });
      void refetchAfterWrite(queryClient, route);
    }
  });
  const drafts = createDraftStore(durableStorage);
  const uploadQueue = createUploadQueue({
    queue,
    fileStores,
    getDrafts: () => drafts.store.getState().drafts
  });

  return {
    apiUrl,
    apiClient,
    queryClient,
    session,
    queue,
    uploadQueue,
    fileStores,
    drafts,
    connection,
    clock,
    locationSource,
    registry,
    async restoreState() {
      await Promise.all([
        session.restoreSession().then(cache.restoreEntries),
        queue.restoreWrites(),
        drafts.restoreDrafts(),
        clock.restoreOffset(),
        restoreLanguage()
      ]);
      uploadQueue.deleteAbandonedFiles().catch(console.error);
      clearFileStore(fileStores.recent, Date.now() - recentFileRetentionMs).catch(console.error);
    },
    synchronizeData() {
      queue.flushWrites();
      return refetchQueries(queryClient);
    }
  };
}
