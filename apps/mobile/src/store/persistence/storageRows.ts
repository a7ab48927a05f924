import { z } from "zod";
import type { DataState } from "../data/dataState";

/** Values by storage key. An unchanged value keeps its reference. */
export type StorageRows = Map<string, unknown>;

export const KEY_PREFIX = "inchstone/";

const objectSchema = z.looseObject({});
const partitionSchema = z.custom<unknown[]>(Array.isArray);

const coreSchema = z.looseObject({
  goals: partitionSchema,
  schedules: partitionSchema,
  reminders: partitionSchema,
  milestones: partitionSchema,
  settings: objectSchema,
});

type RowGroup = Readonly<Record<string, unknown>>;

/** The rows of `data`, grouped by the prefix that their keys share. */
function listRowGroups(data: DataState): Map<string, RowGroup> {
  const { core, account, device, tasks, completions, entries } = data;
  const groups = new Map<string, RowGroup>([
    [`${KEY_PREFIX}tasks/`, tasks],
    [`${KEY_PREFIX}completions/`, completions],
  ]);
  for (const [goalId, partitions] of Object.entries(entries)) {
    groups.set(`${KEY_PREFIX}entries/${goalId}/`, partitions);
  }
  // iOS writes keys in order: milestones and the sync cursor follow the records they describe.
  return groups.set(KEY_PREFIX, { core, account, device });
}

export function toRows(data: DataState): StorageRows {
  const rows: StorageRows = new Map();
  for (const [prefix, group] of listRowGroups(data)) {
    for (const [name, value] of Object.entries(group)) rows.set(prefix + name, value);
  }
  return rows;
}

/** The rows whose reference differs. The value of a row that `next` lacks is undefined. */
export function diffRows(previous: DataState, next: DataState): StorageRows {
  const previousGroups = listRowGroups(previous);
  const nextGroups = listRowGroups(next);
  const rows: StorageRows = new Map();
  for (const prefix of new Set([...nextGroups.keys(), ...previousGroups.keys()])) {
    const previousGroup = previousGroups.get(prefix);
    const nextGroup = nextGroups.get(prefix);
    if (previousGroup === nextGroup) continue;
    for (const name of Object.keys({ ...nextGroup, ...previousGroup })) {
      if (previousGroup?.[name] !== nextGroup?.[name]) rows.set(prefix + name, nextGroup?.[name]);
    }
  }
  return rows;
}

/** Throws if a required row is missing or a row has the wrong shape. Records are not inspected. */
export function fromRows(rows: StorageRows): DataState {
  const entries: Record<string, Record<string, unknown>> = {};
  const tasks: Record<string, unknown> = {};
  const completions: Record<string, unknown> = {};
  for (const [key, value] of rows) {
    const [, collection, name = "", partitionKey = ""] = key.split("/");
    if (collection === "tasks") tasks[name] = partitionSchema.parse(value);
    if (collection === "completions") completions[name] = partitionSchema.parse(value);
    if (collection === "entries") {
      entries[name] ??= {};
      entries[name][partitionKey] = partitionSchema.parse(value);
    }
  }
  const core = coreSchema.parse(rows.get(`${KEY_PREFIX}core`));
  const account = objectSchema.parse(rows.get(`${KEY_PREFIX}account`));
  const device = objectSchema.parse(rows.get(`${KEY_PREFIX}device`));
  return { core, entries, tasks, completions, account, device } as unknown as DataState;
}
