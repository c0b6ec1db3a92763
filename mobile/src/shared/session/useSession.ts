import { useStore } from "zustand";
import { useServices } from "../services";
import type { SessionState } from "./createSession";

export function useSession(): SessionState {
  return useStore(useServices().session.store);
}
