import type { Timestamp } from "@inchstone/domain";
import type { AccountState, DataState } from "../store/data/dataState";
import { reconcileGoals } from "../store/goals/reconcileGoals";
import type { RootState } from "../store/storeTypes";
import { mergeAccount } from "./accountState";

/** Applies `accountChanges`, clears `isPullIncomplete` and grants the milestones that are due. */
export function endPull(
  { data, clock }: RootState,
  now: Timestamp,
  accountChanges: Partial<AccountState>,
  lastPageGoalIds: string[] = [],
): DataState {
  // While the pull was incomplete, neither earlier pages nor local saves were granted milestones.
  const changedGoalIds = data.account.isPullIncomplete
    ? Object.keys(data.entries)
    : lastPageGoalIds;
  const nextData = mergeAccount(data, { ...accountChanges, isPullIncomplete: false });
  return reconcileGoals(nextData, { ...clock, now, changedGoalIds });
}
