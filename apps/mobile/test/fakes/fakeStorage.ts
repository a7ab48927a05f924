import type { KeyValueStorage } from "../../src/platform/services";

export type FakeStorage = KeyValueStorage & {
  values: Map<string, string>;
  /** The pairs of each `multiSet` call. */
  writes: [string, string][][];
  /** Writing a key that matches fails. */
  failingWrites: RegExp | null;
  /** Reading a key that matches fails. */
  failingReads: RegExp | null;
};

/**
 * AsyncStorage as each platform implements it. On Android `multiSet` is atomic. On iOS it writes
 * the keys that it can, and a key that failed to read is no longer listed.
 */
export function createFakeStorage(platform = "android"): FakeStorage {
  const unlistedKeys = new Set<string>();
  const storage: FakeStorage = {
    values: new Map(),
    writes: [],
    failingWrites: null,
    failingReads: null,
    getAllKeys: async () => [...storage.values.keys()].filter((key) => !unlistedKeys.has(key)),
    async multiGet(keys) {
      const failedKey = keys.find((key) => storage.failingReads?.test(key));
      if (failedKey && platform === "ios") unlistedKeys.add(failedKey);
      if (failedKey) throw new Error(`Simulated failure to read ${failedKey}`);
      return keys.map((key) => [key, storage.values.get(key) ?? null]);
    },
    async multiSet(pairs) {
      if (pairs.length === 0) throw new Error("multiSet requires at least one pair");
      const writablePairs = pairs.filter(([key]) => !storage.failingWrites?.test(key));
      const hasFailure = writablePairs.length < pairs.length;
      storage.writes.push(pairs);
      if (platform === "ios" || !hasFailure) {
        for (const [key, value] of writablePairs) storage.values.set(key, value);
      }
      if (hasFailure) throw new Error("Simulated write failure");
    },
    async multiRemove(keys) {
      for (const key of keys) storage.values.delete(key);
    },
  };
  return storage;
}
