import { createStore } from "zustand/vanilla";

/** Carries the typed address between the sign-in screens without putting it in the URL. */
export const signInDraft = createStore(() => ({ email: "" }));
