import type { Timestamp } from "@inchstone/domain";
import type { Services } from "../platform/services";
import { commitChange } from "../store/data/commitChange";
import type { DataState } from "../store/data/dataState";
import type { AppStore, RootState } from "../store/storeTypes";
import { type StatusStore, type SyncStatus, updateStatus } from "./syncStatus";

export type SyncServices = Pick<
  Services,
  "apiClient" | "tokenStore" | "clock" | "networkMonitor" | "appLifecycle"
>;

/** What the syncs of one signed-in session share. `signal` aborts when that session stops. */
export type SyncContext = SyncServices & {
  store: AppStore;
  statusStore: StatusStore;
  signal: AbortSignal;
};

export function assertSessionActive({ signal }: SyncContext): void {
  if (signal.aborted) throw new Error("The sync session has stopped");
}

/** Rejects if the session has stopped by the time the commit runs, which discards late responses. */
export function commitInSession(
  context: SyncContext,
  updateData: (state: RootState, now: Timestamp) => DataState,
): Promise<void> {
  return context.store.dispatch(
    commitChange((state, now) => {
      assertSessionActive(context);
      return updateData(state, now);
    }),
  );
}

export function reportStatus(context: SyncContext, changes: Partial<SyncStatus>): void {
  if (!context.signal.aborted) context.statusStore.dispatch(updateStatus(changes));
}
