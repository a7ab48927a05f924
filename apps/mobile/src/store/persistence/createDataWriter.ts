import type { KeyValueStorage } from "../../platform/services";
import type { DataState } from "../data/dataState";
import { STORAGE_VERSION } from "./migrations";
import { diffRows, KEY_PREFIX, type StorageRows, toRows } from "./storageRows";

export const VERSION_KEY = `${KEY_PREFIX}version`;

/**
 * iOS keeps longer values in files and shorter ones in its manifest. A value that shrinks has its
 * file deleted before the manifest is written, so an interrupted write would lose it.
 */
const MIN_VALUE_LENGTH = 1025;

/** Android accepts a row above about 2 MB and then cannot read it. */
const MAX_VALUE_LENGTH = 1_500_000;

export type DataWriter = (data: DataState) => Promise<void>;

export async function removeKeys(storage: KeyValueStorage, keys: string[]): Promise<void> {
  if (keys.length > 0) await storage.multiRemove(keys);
}

function serializeRow(key: string, value: unknown): [string, string] {
  const text = JSON.stringify(value);
  if (text.length > MAX_VALUE_LENGTH) {
    throw new Error(
      `Value of ${key} has ${text.length} characters; the limit is ${MAX_VALUE_LENGTH}`,
    );
  }
  return [key, text.padEnd(MIN_VALUE_LENGTH)];
}

/**
 * Returns a function that writes the rows that changed since its previous call. Calls must not
 * overlap. `unsavedRows` are the rows in which storage differs from `initialData`.
 */
export function createDataWriter(
  storage: KeyValueStorage,
  initialData: DataState,
  unsavedRows: StorageRows,
): DataWriter {
  let previousData = initialData;
  let savedData = initialData;
  // Cleared only on success: on iOS a failed `multiSet` leaves each of its keys in either state.
  const pendingRows = new Map(unsavedRows);

  return async (data) => {
    for (const [key, value] of diffRows(previousData, data)) pendingRows.set(key, value);
    previousData = data;
    if (pendingRows.size === 0) return;

    const rows = [...pendingRows];
    const pairs = rows
      .filter(([, value]) => value !== undefined)
      .map(([key, value]) => serializeRow(key, value));
    const removedKeys = rows.filter(([, value]) => value === undefined).map(([key]) => key);
    try {
      // The version is a short value, which makes iOS write its manifest on every call.
      await storage.multiSet([...pairs, [VERSION_KEY, String(STORAGE_VERSION)]]);
    } catch (error) {
      // Keys that only a failed write created hold no saved data, so they are removed regardless.
      const savedRows = toRows(savedData);
      await removeKeys(
        storage,
        removedKeys.filter((key) => !savedRows.has(key)),
      );
      throw error;
    }
    await removeKeys(storage, removedKeys);
    pendingRows.clear();
    savedData = data;
  };
}
