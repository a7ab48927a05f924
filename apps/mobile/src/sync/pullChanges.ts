import type { Timestamp } from "@inchstone/domain";
import type { ApiSchemas } from "../api/apiTypes";
import type { DataState } from "../store/data/dataState";
import { mergeRecords } from "../store/data/mergeRecords";
import { reconcileGoals } from "../store/goals/reconcileGoals";
import type { RootState } from "../store/storeTypes";
import { mergeAccount, selectAccount } from "./accountState";
import { countRecords } from "./pushBatches";
import { resolveServerVersion } from "./resolvers";
import { commitInSession, reportStatus, type SyncContext } from "./syncContext";

type Page = ApiSchemas["PullResponse"];

function completePull({ data, clock }: RootState, lastPage: Page, now: Timestamp): DataState {
  // While the pull was incomplete, neither earlier pages nor local saves were granted milestones.
  const changedGoalIds = data.account.isPullIncomplete
    ? Object.keys(data.entries)
    : lastPage.entries.map((entry) => entry.goalId);
  return reconcileGoals(
    mergeAccount(data, { cursor: lastPage.cursor, lastSyncAt: now, isPullIncomplete: false }),
    { ...clock, now, changedGoalIds },
  );
}

/**
 * Pulls every page after the stored cursor. A commit is not atomic on iOS, so each page commits
 * `isPullIncomplete`, then its records, then its cursor: an interrupted page is pulled again.
 */
export async function pullChanges(context: SyncContext, token: string): Promise<void> {
  let pulledCount = 0;
  while (true) {
    const { cursor, isPullIncomplete } = selectAccount(context.store.getState());
    const page = await context.apiClient.pullChanges(token, { since: cursor ?? undefined });

    if (page.hasMore && !isPullIncomplete) {
      await commitInSession(context, ({ data }) => mergeAccount(data, { isPullIncomplete: true }));
    }
    await commitInSession(context, ({ data }) => mergeRecords(data, page, resolveServerVersion));
    pulledCount += countRecords(page);
    reportStatus(context, { pulledCount });

    if (!page.hasMore) {
      const now = new Date(context.clock.getTime()).toISOString();
      return commitInSession(context, (state) => completePull(state, page, now));
    }
    await commitInSession(context, ({ data }) => mergeAccount(data, { cursor: page.cursor }));
  }
}
