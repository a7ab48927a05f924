import { type ChangeSet, type CollectionName, collectionNameSchema } from "./sync.schemas.js";

/** The fields that the sync algorithm reads. It passes all other fields through. */
export type SyncRecord = { id: string; updatedAt: string; [field: string]: unknown };

export type Change = { collection: CollectionName; record: SyncRecord };

export const COLLECTION_NAMES = collectionNameSchema.options;

/** Settings have no id on the wire. A fixed one lets them sync like any other record. */
const SETTINGS_ID = "settings";

export function getRecords(changeSet: ChangeSet, collection: CollectionName): SyncRecord[] {
  if (collection !== "settings") return changeSet[collection];
  return changeSet.settings ? [{ ...changeSet.settings, id: SETTINGS_ID }] : [];
}

/** The inverse of `getRecords`. Each record must be a valid record of its collection. */
export function createChangeSet(changes: Change[]): ChangeSet {
  const entries = COLLECTION_NAMES.map((name) => {
    const records = changes
      .filter(({ collection }) => collection === name)
      .map(({ record }) => record);
    return [name, name === "settings" ? extractSettings(records[0]) : records];
  });
  return Object.fromEntries(entries);
}

function extractSettings(record: SyncRecord | undefined): object | null {
  if (!record) return null;
  const { id: _id, ...settings } = record;
  return settings;
}
