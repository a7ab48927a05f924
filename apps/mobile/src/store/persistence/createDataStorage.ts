import { createMigrate } from "redux-persist";
import { z } from "zod";
import type { KeyValueStorage } from "../../platform/services";
import { type DataState, INITIAL_DATA } from "../data/dataState";
import { createDataWriter, type DataWriter, removeKeys, VERSION_KEY } from "./createDataWriter";
import { MIGRATIONS, STORAGE_VERSION } from "./migrations";
import { diffRows, fromRows, KEY_PREFIX, type StorageRows, toRows } from "./storageRows";

export class NewerVersionError extends Error {}

export type LoadedData = { data: DataState; writeData: DataWriter };

export type DataStorage = {
  /** Rejects if the data is unreadable or newer. Nothing can be written without its result. */
  loadData(): Promise<LoadedData>;
  /** A JSON object with the stored text of each key, or null where a key is unreadable. */
  readRawData(): Promise<string>;
  eraseData(): Promise<void>;
};

function parseRow([key, text]: readonly [string, string | null]): [string, unknown] {
  if (text === null) throw new Error(`Storage lists ${key} but has no value for it`);
  return [key, JSON.parse(text)];
}

async function migrateData(data: DataState, version: number): Promise<DataState> {
  const state = { ...data, _persist: { version, rehydrated: false } };
  const { _persist, ...migratedData } = (await createMigrate(MIGRATIONS)(
    state,
    STORAGE_VERSION,
  )) as typeof state;
  return migratedData;
}

export function createDataStorage(storage: KeyValueStorage): DataStorage {
  // After a failed read, iOS omits that key from `getAllKeys` until the process restarts.
  const knownKeys = new Set<string>();

  async function listKeys(): Promise<string[]> {
    for (const key of await storage.getAllKeys()) {
      if (key.startsWith(KEY_PREFIX)) knownKeys.add(key);
    }
    return [...knownKeys];
  }

  return {
    async loadData() {
      const keys = await listKeys();
      if (keys.length === 0) {
        return {
          data: INITIAL_DATA,
          writeData: createDataWriter(storage, INITIAL_DATA, toRows(INITIAL_DATA)),
        };
      }

      const rows: StorageRows = new Map((await storage.multiGet(keys)).map(parseRow));
      const version = z.int().parse(rows.get(VERSION_KEY));
      if (version > STORAGE_VERSION) {
        throw new NewerVersionError(`Stored version ${version} is newer than ${STORAGE_VERSION}`);
      }
      const storedData = fromRows(rows);
      const data = await migrateData(storedData, version);
      return { data, writeData: createDataWriter(storage, data, diffRows(storedData, data)) };
    },

    async readRawData() {
      const textsByKey: Record<string, string | null> = {};
      for (const key of await listKeys()) {
        // One unreadable key fails its whole `multiGet`.
        const [pair] = await storage.multiGet([key]).catch(() => []);
        textsByKey[key] = pair?.[1]?.trimEnd() ?? null;
      }
      return JSON.stringify(textsByKey);
    },

    async eraseData() {
      await removeKeys(storage, await listKeys());
      knownKeys.clear();
    },
  };
}
