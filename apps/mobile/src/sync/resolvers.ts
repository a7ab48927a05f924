import type { RecordResolver } from "../store/data/partitions";

/**
 * A version that the server holds replaces the local record unless that is newer. A clean record
 * with the same `updatedAt` already is that version, so it is not written again.
 */
export const resolveServerVersion: RecordResolver = (incoming, stored) => {
  if (stored && stored.updatedAt > incoming.updatedAt) return stored;
  if (stored?.updatedAt === incoming.updatedAt && !stored.isDirty) return stored;
  return { ...incoming, isDirty: false };
};

export const resolveAsDirty: RecordResolver = (incoming, stored) =>
  stored?.isDirty ? stored : { ...incoming, isDirty: true };
