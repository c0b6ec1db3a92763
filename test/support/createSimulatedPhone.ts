import { createApiClient } from "@crewpost/mobile/src/shared/api/createApiClient";
import { createWriteQueue } from "@crewpost/mobile/src/shared/offline/createWriteQueue";
import axios from "axios";

/**
 * The app's real queue and API client on in-memory storage. Set `interceptRequest` to alter the network: it gets the
 * axios config and a function that performs the real request.
 */
export function createSimulatedPhone(baseUrl: string, { token, userId, orgId }, definitions) {
  const values = new Map<string, string>();
  const storage = {
    getAllKeys: async () => [...values.keys()],
    getItem: async (key) => values.get(key) ?? null,
    removeItem: async (key) => void values.delete(key),
    async setItem(key, value) {
      if (phone.isStorageFull) throw new Error("storage quota exceeded");
      values.set(key, value);
    }
  };
  const apiClient = createApiClient({
    baseUrl,
    getSession: () => ({ token: phone.token, orgId }),
    adapter: (config) =>
      phone.interceptRequest(config, () => axios.getAdapter("http")({ ...config, proxy: false }))
  });

  const phone = {
    token,
    queue: null,
    isStorageFull: false,
    interceptRequest: (_config, sendRequest) => sendRequest(),
    listWrites: () => phone.queue.store.getState().writes,
    enqueueWrite: (definition, input, options) =>
      phone.queue.enqueueWrite(definition, input, { userId, orgId, ...options }),
    /** Starts the app, or restarts it with only what is in storage. */
    async startApp() {
      phone.stopApp();
      phone.queue = createWriteQueue({
        storage,
        apiClient,
        definitions,
        backoffLimits: { baseMs: 5, maxMs: 40 }
      });
      await phone.queue.restoreWrites();
      phone.queue.setSender({ userId, orgIds: [orgId] });
    },
    stopApp: () => phone.queue?.setSender(null)
  };
  return phone;
}
