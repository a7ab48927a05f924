import type { KeyValueStorage } from "../../src/platform/services";

const DATABASE_NAME = "inchstone-preview";
const STORE_NAME = "keyValues";

function openDatabase(): Promise<IDBDatabase> {
  return new Promise((resolve, reject) => {
    const request = indexedDB.open(DATABASE_NAME);
    request.onupgradeneeded = () => request.result.createObjectStore(STORE_NAME);
    request.onsuccess = () => resolve(request.result);
    request.onerror = () => reject(request.error);
  });
}

/** AsyncStorage's browser version uses localStorage, whose 5 MB cannot hold five years of data. */
export function createIndexedDbStorage(): KeyValueStorage {
  const database = openDatabase();

  /** Resolves with the return value of `sendRequests` once all of its requests are committed. */
  async function runTransaction<Requests>(
    mode: IDBTransactionMode,
    sendRequests: (store: IDBObjectStore) => Requests,
  ): Promise<Requests> {
    const transaction = (await database).transaction(STORE_NAME, mode);
    const requests = sendRequests(transaction.objectStore(STORE_NAME));
    return new Promise((resolve, reject) => {
      transaction.oncomplete = () => resolve(requests);
      transaction.onabort = () => reject(transaction.error);
    });
  }

  return {
    async getAllKeys(): Promise<string[]> {
      const request = await runTransaction("readonly", (store) => store.getAllKeys());
      return request.result.map(String);
    },
    async multiGet(keys): Promise<[string, string | null][]> {
      const reads = await runTransaction("readonly", (store) =>
        keys.map((key) => ({ key, request: store.get(key) })),
      );
      return reads.map(({ key, request }) => [key, request.result ?? null]);
    },
    async multiSet(pairs): Promise<void> {
      await runTransaction("readwrite", (store) =>
        pairs.map(([key, value]) => store.put(value, key)),
      );
    },
    async multiRemove(keys): Promise<void> {
      await runTransaction("readwrite", (store) => keys.map((key) => store.delete(key)));
    },
  };
}
