import { createStore } from "zustand/vanilla";

interface Confirmation {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  /** Defaults to true. */
  isDestructive?: boolean;
}

export const confirmationStore = createStore<{
  confirmation: (Confirmation & { resolve(isConfirmed: boolean): void }) | null;
}>(() => ({ confirmation: null }));

/** Asks before an action, on every platform. React Native's `Alert` does nothing on web. */
export function confirmAction(confirmation: Confirmation): Promise<boolean> {
  confirmationStore.getState().confirmation?.resolve(false);
  return new Promise((resolve) => confirmationStore.setState({ confirmation: { ...confirmation, resolve } }));
}
