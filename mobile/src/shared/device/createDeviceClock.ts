import { correctDeviceTime, type CorrectedTime } from "@crewpost/core/clock/clockOffset";
import { createStore, type StoreApi } from "zustand/vanilla";
import type { KeyValueStorage } from "../storage/keyValueStorage";

const storageKey = "crewpost.clockOffsetSeconds";

/** A slower response says too little about when the server read its clock. */
const maxRoundTripMs = 8000;
const minOffsetChangeSeconds = 3;

export interface DeviceClock {
  /** `offsetSeconds` is the server's clock minus the phone's, as last observed. */
  store: StoreApi<{ offsetSeconds: number }>;
  restoreOffset(): Promise<void>;
  observeServerTime(serverTime: string, roundTripMs: number): void;
  getTime(): CorrectedTime;
}

export function createDeviceClock(storage: KeyValueStorage): DeviceClock {
  const store = createStore(() => ({ offsetSeconds: 0 }));
  return {
    store,
    async restoreOffset() {
      store.setState({ offsetSeconds: Number(await storage.getItem(storageKey)) || 0 });
    },
    observeServerTime(serverTime, roundTripMs) {
      const offsetSeconds = Math.round((Date.parse(serverTime) + roundTripMs / 2 - Date.now()) / 1000);
      const isReliable = roundTripMs >= 0 && roundTripMs <= maxRoundTripMs;
      if (
        !isReliable ||
        !(Math.abs(offsetSeconds - store.getState().offsetSeconds) >= minOffsetChangeSeconds)
      )
        return;
      store.setState({ offsetSeconds });
      // If storage is full, the offset is learned again after the next start.
      storage.setItem(storageKey, String(offsetSeconds)).catch(() => undefined);
    },
    getTime: () => correctDeviceTime(Date.now(), store.getState().offsetSeconds)
  };
}
