import type { MailLink } from "@crewpost/core/accounts/links";
import { createStore, type StoreApi } from "zustand/vanilla";
import type { KeyValueStorage } from "../storage/keyValueStorage";
import { secureStorage } from "../storage/secureStorage";
import { generateId } from "../utils/generateId";

export const credentialsKey = "crewpost.credentials";
const organisationKey = "crewpost.orgId";

interface Credentials {
  token: string;
  userId: string;
  /** Identifies this installation to the PushGateway. */
  installationId: string;
}

export type SignOutReason = "licence_inactive" | "unauthenticated";

export interface SessionState {
  credentials: Credentials | null;
  orgId: string | null;
  signOutReason: SignOutReason | null;
  /** A mailed link that was opened and awaits a tap. */
  mailLink: MailLink | null;
  isPasswordPromptPending: boolean;
}

export interface Session {
  store: StoreApi<SessionState>;
  /** Rejects if the keychain cannot be read, as on a locked phone. That is not a sign-out. */
  restoreSession(): Promise<void>;
  startSession(
    authToken: Pick<Credentials, "token" | "userId">,
    options?: { promptsForPassword: boolean }
  ): Promise<void>;
  /** Forgets the token and the cached data. Queued writes stay for the user's next sign-in. */
  endSession(reason: SignOutReason | null): Promise<void>;
  /** Null returns to the organisation picker. */
  selectOrganisation(orgId: string | null): void;
}

export function createSession(storage: KeyValueStorage, clearUserData: () => Promise<unknown>): Session {
  const signedOutState = { credentials: null, orgId: null, isPasswordPromptPending: false };
  const store = createStore<SessionState>(() => ({ ...signedOutState, signOutReason: null, mailLink: null }));

  async function endSession(signOutReason: SignOutReason | null): Promise<void> {
    store.setState({ ...signedOutState, signOutReason });
    await Promise.all([
      clearUserData(),
      secureStorage.removeItem(credentialsKey),
      storage.removeItem(organisationKey)
    ]);
  }

  return {
    store,
    endSession,
    async restoreSession() {
      // The iOS keychain outlives the app, so a new installation would be signed in as the previous user.
      if ((await storage.getAllKeys()).length === 0) return secureStorage.removeItem(credentialsKey);
      const [credentialsJson, orgId] = await Promise.all([
        secureStorage.getItem(credentialsKey),
        storage.getItem(organisationKey)
      ]);
      if (credentialsJson) store.setState({ credentials: JSON.parse(credentialsJson), orgId: orgId || null });
    },
    async startSession({ token, userId }, options) {
      if (store.getState().credentials) await endSession(null);
      const credentials = { token, userId, installationId: generateId() };
      await secureStorage.setItem(credentialsKey, JSON.stringify(credentials));
      store.setState({
        credentials,
        signOutReason: null,
        mailLink: null,
        isPasswordPromptPending: options?.promptsForPassword ?? false
      });
    },
    selectOrganisation(orgId) {
      store.setState({ orgId });
      // If storage is full, the picker appears again after the next start.
      storage.setItem(organisationKey, orgId ?? "").catch(() => undefined);
    }
  };
}
