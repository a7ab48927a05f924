import { EPOCH } from "@inchstone/domain";
import type { ApiSchemas } from "../api/apiTypes";
import { commitChange } from "../store/data/commitChange";
import { type AccountState, type DataState, INITIAL_DATA } from "../store/data/dataState";
import { listStoredRecords } from "../store/data/listStoredRecords";
import { mergeRecords } from "../store/data/mergeRecords";
import type { AppThunk, RootState } from "../store/storeTypes";
import { mergeAccount } from "./accountState";
import { endPull } from "./endPull";
import { resolveAsDirty } from "./resolvers";

/** Newer than a phone's default settings, and never newer than the settings of an account. */
const UNLINKED_SETTINGS_UPDATED_AT = "1970-01-01T00:00:00.001Z";

/** What becomes of the phone's records when they stop belonging to an account. */
export type LocalDataChoice = "keep" | "erase";

function commitAccount(changes: Partial<AccountState>): AppThunk<Promise<void>> {
  return commitChange(({ data }) => mergeAccount(data, changes));
}

function markAllDirty({ data }: RootState): DataState {
  const { settings, ...records } = listStoredRecords(data);
  const dirtyData = mergeRecords(data, records, resolveAsDirty);
  if (settings.updatedAt === EPOCH) return dirtyData;
  const dirtySettings = { ...settings, updatedAt: UNLINKED_SETTINGS_UPDATED_AT, isDirty: true };
  return { ...dirtyData, core: { ...dirtyData.core, settings: dirtySettings } };
}

function eraseRecords({ data }: RootState): DataState {
  return { ...INITIAL_DATA, account: data.account, device: data.device };
}

/**
 * Leaves the phone with no `userId`. The `userId` is the last to go: if the app is killed earlier,
 * whatever remains still belongs to that account, and no other account receives it unasked.
 */
export function unlinkAccount(choice: LocalDataChoice): AppThunk<Promise<void>> {
  return async (dispatch) => {
    await dispatch(commitAccount({ email: null, cursor: null, isPullIncomplete: false }));
    await dispatch(commitChange(choice === "keep" ? markAllDirty : eraseRecords));
    await dispatch(commitAccount(INITIAL_DATA.account));
  };
}

/** Milestones wait for the first pull, which may bring them already seen. */
export function saveSignIn({ id, email }: ApiSchemas["User"]): AppThunk<Promise<void>> {
  return commitAccount({ userId: id, email, expiredEmail: null, isPullIncomplete: true });
}

/** Keeps the records, `userId` and cursor. No page can follow, so milestones stop waiting. */
export function saveSignOut(cause: "requested" | "expired"): AppThunk<Promise<void>> {
  return commitChange((state, now) => {
    const { account } = state.data;
    const expiredEmail = cause === "expired" ? (account.email ?? account.expiredEmail) : null;
    return endPull(state, now, { email: null, expiredEmail });
  });
}
