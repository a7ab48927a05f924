import {
  buildCompletion,
  buildEntry,
  buildMilestone,
  buildReminder,
  buildTask,
} from "@inchstone/domain/test/builders";
import { expect, test, vi } from "vitest";
import { buildGoalRecords } from "../../test/goalRecords";
import { INITIAL_DATA } from "../store/data/dataState";
import { listStoredRecords } from "../store/data/listStoredRecords";
import { mergeRecords } from "../store/data/mergeRecords";
import { selectDirtyCount } from "./dirtyRecords";
import { resolveAsDirty } from "./resolvers";

test("the dirty count covers all eight record types", () => {
  const changes = {
    ...buildGoalRecords({ amounts: { 4: 10 } }),
    reminders: [buildReminder()],
    tasks: [buildTask()],
    completions: [buildCompletion()],
    milestones: [buildMilestone()],
    settings: INITIAL_DATA.core.settings,
  };
  expect(selectDirtyCount({ data: mergeRecords(INITIAL_DATA, changes, resolveAsDirty) })).toBe(8);
});

test("counting after a save reads no record of another partition", () => {
  const oldEntry = buildEntry({ createdAt: "2026-06-01T08:00:00.000Z" });
  const data = mergeRecords(INITIAL_DATA, { entries: [oldEntry] }, resolveAsDirty);
  selectDirtyCount({ data });
  const readDirtyFlag = vi.spyOn(listStoredRecords(data).entries[0], "isDirty", "get");

  const nextData = mergeRecords(data, { entries: [buildEntry()] }, resolveAsDirty);

  expect(selectDirtyCount({ data: nextData })).toBe(2);
  expect(readDirtyFlag).not.toHaveBeenCalled();
});
