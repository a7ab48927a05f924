import { mergeRecords } from "../store/data/mergeRecords";
import { mergeAccount, selectAccount } from "./accountState";
import { endPull } from "./endPull";
import { countRecords } from "./pushBatches";
import { resolveServerVersion } from "./resolvers";
import { commitInSession, reportStatus, type SyncContext } from "./syncContext";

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
      const goalIds = page.entries.map((entry) => entry.goalId);
      return commitInSession(context, (state, now) =>
        endPull(state, now, { cursor: page.cursor, lastSyncAt: now }, goalIds),
      );
    }
    await commitInSession(context, ({ data }) => mergeAccount(data, { cursor: page.cursor }));
  }
}
