import type { LocalDate } from "@inchstone/domain";
import type { Store, ThunkAction, ThunkDispatch, UnknownAction } from "@reduxjs/toolkit";
import type { Clock, PermissionStatus } from "../platform/services";
import type { SerialQueue } from "./createSerialQueue";
import type { DataState } from "./data/dataState";

export type ClockState = { today: LocalDate; timeZone: string };

export type RootState = {
  /** Data that storage has accepted. */
  data: DataState;
  clock: ClockState;
  /** Null until the system has answered. */
  notificationPermission: PermissionStatus | null;
};

export type ThunkDependencies = {
  clock: Clock;
  generateId(): string;
  enqueueCommit: SerialQueue;
  /** Writes the staged data. Rejects if storage refuses it. */
  flushStorage(): Promise<void>;
};

export type AppThunk<Result = void> = ThunkAction<
  Result,
  RootState,
  ThunkDependencies,
  UnknownAction
>;
export type AppDispatch = ThunkDispatch<RootState, ThunkDependencies, UnknownAction>;
export type AppStore = Store<RootState> & { dispatch: AppDispatch };
