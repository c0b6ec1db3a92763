import { create } from "zustand";

/** `activateRelease` is set once a newer web build is downloaded. Calling it reloads the page. */
export const useWaitingRelease = create<{ activateRelease: (() => void) | null }>(() => ({
  activateRelease: null
}));
