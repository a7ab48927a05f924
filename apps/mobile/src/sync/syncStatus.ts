import { configureStore, createSlice, type PayloadAction, type Store } from "@reduxjs/toolkit";

export type SyncStatus = {
  phase: "idle" | "pushing" | "pulling";
  isOnline: boolean;
  /** Where the latest sync failed: in a request, or in the phone's storage or keychain. */
  failure: "request" | "storage" | null;
  /** Records that the current push set out to send, and how many of them have been answered. */
  pushTotal: number;
  pushedCount: number;
  /** Records that the current pull has received. The server reports no total. */
  pulledCount: number;
  /** Records that the server refused in the latest push. They stay dirty. */
  refusedCount: number;
};

export const INITIAL_SYNC_STATUS: SyncStatus = {
  phase: "idle",
  isOnline: true,
  failure: null,
  pushTotal: 0,
  pushedCount: 0,
  pulledCount: 0,
  refusedCount: 0,
};

const statusSlice = createSlice({
  name: "syncStatus",
  initialState: INITIAL_SYNC_STATUS,
  reducers: {
    updateStatus: (status, { payload }: PayloadAction<Partial<SyncStatus>>) => ({
      ...status,
      ...payload,
    }),
  },
});

export const { updateStatus } = statusSlice.actions;

export type StatusStore = Store<SyncStatus>;

/** Separate from the app's store, so a status change runs no selector of any other screen. */
export function createStatusStore(): StatusStore {
  return configureStore({ reducer: statusSlice.reducer });
}
