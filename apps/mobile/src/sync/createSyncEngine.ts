import { hasErrorCode } from "../api/ApiError";
import type { ApiSchemas } from "../api/apiTypes";
import type { Unsubscribe } from "../platform/services";
import { createSerialQueue } from "../store/createSerialQueue";
import type { AppStore } from "../store/storeTypes";
import { selectAccount, selectHasRecords, selectIsSignedIn } from "./accountState";
import { type LocalDataChoice, saveSignIn, saveSignOut, unlinkAccount } from "./accountThunks";
import { requireToken } from "./requireToken";
import { type SyncSession, startSyncSession } from "./startSyncSession";
import type { SyncServices } from "./syncContext";
import { createStatusStore, type StatusStore } from "./syncStatus";

export type SyncEngine = {
  statusStore: StatusStore;
  /** Resumes the stored session, if there is one, until the returned function is called. */
  startEngine(): Unsubscribe;
  /** Never rejects: a failure goes to `statusStore`. */
  requestSync(): Promise<void>;
  /**
   * Calls `requestChoice` if the phone holds another account's records, and resolves with false if
   * that is cancelled.
   */
  signIn(
    credentials: ApiSchemas["VerifyResponse"],
    requestChoice: () => Promise<LocalDataChoice | undefined>,
  ): Promise<boolean>;
  /** Rejects, and stays signed in, if the token could not be revoked. */
  signOut(): Promise<void>;
  signOutLocally(): Promise<void>;
  deleteAccount(choice: LocalDataChoice): Promise<void>;
};

export function createSyncEngine(store: AppStore, services: SyncServices): SyncEngine {
  const { apiClient, tokenStore } = services;
  const statusStore = createStatusStore();
  const enqueueAccountChange = createSerialQueue();
  let session: SyncSession | null = null;

  function stopSession(): void {
    session?.stopSession();
    session = null;
  }

  /** Makes the session and the keychain agree with the stored account. */
  async function applyStoredAccount(): Promise<void> {
    stopSession();
    if (selectIsSignedIn(store.getState())) {
      session = startSyncSession({ ...services, store, statusStore }, expireSession);
    } else {
      // A token that cannot be cleared now is never sent, and is cleared at the next start.
      await Promise.allSettled([tokenStore.clearToken()]);
    }
  }

  async function expireSession(): Promise<void> {
    await store.dispatch(saveSignOut("expired"));
    await applyStoredAccount();
  }

  /** Runs `operation` with no sync in progress, and resumes syncing if it leaves a user signed in. */
  function changeAccount(operation: () => Promise<void>): Promise<void> {
    return enqueueAccountChange(() => {
      stopSession();
      return operation().finally(applyStoredAccount);
    });
  }

  return {
    statusStore,

    startEngine() {
      void applyStoredAccount();
      return stopSession;
    },

    requestSync: async () => session?.requestSync(),

    async signIn({ token, user }, requestChoice) {
      const { userId } = selectAccount(store.getState());
      let choice: LocalDataChoice | undefined = "keep";
      if (userId !== null && userId !== user.id) {
        choice = selectHasRecords(store.getState()) ? await requestChoice() : "erase";
      }
      if (!choice) {
        void Promise.allSettled([apiClient.signOut(token)]);
        return false;
      }
      await changeAccount(async () => {
        await tokenStore.setToken(token);
        if (userId !== user.id) await store.dispatch(unlinkAccount(choice));
        await store.dispatch(saveSignIn(user));
      });
      return true;
    },

    signOut: () =>
      changeAccount(async () => {
        try {
          await apiClient.signOut(await requireToken(tokenStore));
        } catch (error) {
          if (!hasErrorCode(error, "unauthorized")) throw error;
        }
        await store.dispatch(saveSignOut("requested"));
      }),

    signOutLocally: () => changeAccount(() => store.dispatch(saveSignOut("requested"))),

    deleteAccount: (choice) =>
      changeAccount(async () => {
        try {
          await apiClient.deleteAccount(await requireToken(tokenStore));
        } catch (error) {
          if (hasErrorCode(error, "unauthorized")) await expireSession();
          throw error;
        }
        await store.dispatch(unlinkAccount(choice));
      }),
  };
}
