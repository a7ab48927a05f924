import { hasErrorCode } from "../api/ApiError";
import { mergeRecords } from "../store/data/mergeRecords";
import { listDirtyRecords } from "./dirtyRecords";
import {
  combineGroups,
  countRecords,
  isGroupRefused,
  type RecordGroup,
  splitIntoBatches,
} from "./pushBatches";
import { resolveServerVersion } from "./resolvers";
import { commitInSession, reportStatus, type SyncContext } from "./syncContext";

/** Sends `batch`, and again without the groups that the server refuses. Returns the accepted count. */
async function pushBatch(
  context: SyncContext,
  token: string,
  batch: RecordGroup[],
): Promise<number> {
  if (batch.length === 0) return 0;
  const sent = combineGroups(batch);
  try {
    const winners = await context.apiClient.pushChanges(token, sent);
    // `winners` go first, because the server wins a tie. An edit made since is newer and stays dirty.
    await commitInSession(context, ({ data }) =>
      mergeRecords(mergeRecords(data, winners, resolveServerVersion), sent, resolveServerVersion),
    );
    return countRecords(sent);
  } catch (error) {
    if (!hasErrorCode(error, "invalid_records")) throw error;
    const remaining = batch.filter((group) => !isGroupRefused(group, error.issues));
    if (remaining.length === batch.length) throw error;
    return pushBatch(context, token, remaining);
  }
}

/** Pushes the records that are dirty now. Later edits wait for the next sync. */
export async function pushChanges(context: SyncContext, token: string): Promise<void> {
  const changes = listDirtyRecords(context.store.getState().data);
  let pushedCount = 0;
  let acceptedCount = 0;
  reportStatus(context, { pushTotal: countRecords(changes) });
  for (const batch of splitIntoBatches(changes)) {
    acceptedCount += await pushBatch(context, token, batch);
    pushedCount += countRecords(combineGroups(batch));
    reportStatus(context, { pushedCount });
  }
  reportStatus(context, { refusedCount: pushedCount - acceptedCount });
}
