import type { AccountState, DataState } from "../store/data/dataState";
import { listPartitions } from "../store/data/listStoredRecords";
import type { RootState } from "../store/storeTypes";

export const selectAccount = (state: RootState): AccountState => state.data.account;

export const selectIsSignedIn = (state: RootState): boolean => state.data.account.email !== null;

/** Tombstones count, because they would be uploaded too. */
export function selectHasRecords(state: RootState): boolean {
  return Object.values(listPartitions(state.data))
    .flat()
    .some((partition) => partition.length > 0);
}

export function mergeAccount(data: DataState, changes: Partial<AccountState>): DataState {
  return { ...data, account: { ...data.account, ...changes } };
}
