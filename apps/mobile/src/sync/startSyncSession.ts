import { ApiError, hasErrorCode } from "../api/ApiError";
import { createSerialQueue } from "../store/createSerialQueue";
import { pullChanges } from "./pullChanges";
import { pushChanges } from "./pushChanges";
import { requireToken } from "./requireToken";
import { assertSessionActive, reportStatus, type SyncContext } from "./syncContext";
import { INITIAL_SYNC_STATUS } from "./syncStatus";
import { watchLocalChanges } from "./watchLocalChanges";

const INITIAL_RETRY_DELAYS_MS = [5000, 30_000];
const MAX_RETRY_DELAY_MS = 300_000;

export type SyncSession = {
  /** Resolves when a sync that began after the call has ended. A failure goes to the status. */
  requestSync(): Promise<void>;
  stopSession(): void;
};

async function runSync(context: SyncContext): Promise<void> {
  reportStatus(context, { phase: "pushing", pushTotal: 0, pushedCount: 0, pulledCount: 0 });
  const token = await requireToken(context.tokenStore);
  assertSessionActive(context);
  await pushChanges(context, token);
  reportStatus(context, { phase: "pulling" });
  await pullChanges(context, token);
}

/**
 * Syncs now, on foreground, on reconnect, after a local change and after a failure, one sync at a
 * time. `onUnauthorized` is called when the token is no longer valid.
 */
export function startSyncSession(
  dependencies: Omit<SyncContext, "signal">,
  onUnauthorized: () => Promise<void>,
): SyncSession {
  const abortController = new AbortController();
  const context: SyncContext = { ...dependencies, signal: abortController.signal };
  const enqueueSync = createSerialQueue();
  let queuedSync: Promise<void> | null = null;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;

  async function attemptSync(): Promise<void> {
    queuedSync = null;
    clearTimeout(retryTimer);
    try {
      await runSync(context);
      failureCount = 0;
      reportStatus(context, { phase: "idle", failure: null });
    } catch (error) {
      if (context.signal.aborted) return;
      const failure = error instanceof ApiError ? "request" : "storage";
      reportStatus(context, { phase: "idle", failure });
      retryTimer = setTimeout(
        syncIfOnline,
        INITIAL_RETRY_DELAYS_MS[failureCount] ?? MAX_RETRY_DELAY_MS,
      );
      failureCount++;
      // If storage refuses the sign-out, the retry meets the same error and tries again.
      if (hasErrorCode(error, "unauthorized")) await Promise.allSettled([onUnauthorized()]);
    }
  }

  function requestSync(): Promise<void> {
    queuedSync ??= enqueueSync(attemptSync);
    return queuedSync;
  }

  function syncIfOnline(): void {
    if (context.statusStore.getState().isOnline) void requestSync();
  }

  function handleConnectivity(isOnline: boolean): void {
    if (isOnline === context.statusStore.getState().isOnline) return;
    reportStatus(context, { isOnline });
    failureCount = 0;
    syncIfOnline();
  }

  reportStatus(context, INITIAL_SYNC_STATUS);
  const subscriptions = [
    context.networkMonitor.subscribeToConnectivity(handleConnectivity),
    context.appLifecycle.subscribeToForeground(syncIfOnline),
    watchLocalChanges(context.store, syncIfOnline),
  ];
  // Also while offline, because this is what finds a missing token.
  void requestSync();

  return {
    requestSync,
    stopSession() {
      abortController.abort();
      clearTimeout(retryTimer);
      for (const unsubscribe of subscriptions) unsubscribe();
    },
  };
}
