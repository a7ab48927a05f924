import { expect, test } from "vitest";
import { createFormatter } from "../../../format/createFormatter";
import { createBlankInput, createTaskSchema, findFirstDate } from "./taskForm";

const TODAY = "2027-01-14";
const formatter = createFormatter({ languageTag: "en-US", uses24HourClock: false }, TODAY);

function parseForm(fields, storedTask = undefined) {
  const values = { ...createBlankInput("id", TODAY), title: "Pay rent", ...fields };
  return createTaskSchema(formatter, values, findFirstDate(storedTask, values, TODAY)).safeParse(
    values,
  );
}

const listMessages = (...options) =>
  parseForm(...options).error?.issues.map(({ message }) => message) ?? [];

test("a pasted title is trimmed and joined into one line", () => {
  expect(parseForm({ title: "  Buy milk \r\n and eggs\n" }).data.title).toBe("Buy milk and eggs");
});

test.each([
  ["a blank title", { title: " \n" }, "Give your task a title"],
  ["a title of 101 characters", { title: "a".repeat(101) }, "Use 100 characters or fewer"],
  ["a weekly task without weekdays", { recurrence: "weekly" }, "Choose at least one day"],
  [
    "an end before the first occurrence",
    { recurrence: "weekly", recurWeekdays: [1], recurrenceEndDate: "2027-01-17" },
    "Choose an end date on or after Jan 18, when it is first due",
  ],
  [
    "a reminder without a date",
    { dueDate: null, reminder: { time: "09:00", enabled: true } },
    "Choose a date, or turn the reminder off",
  ],
])("refuses %s", (_name, fields, expected) => {
  expect(listMessages(fields)).toEqual([expected]);
});

test.each([
  ["a title of 100 emoji", { title: "🌱".repeat(100) }],
  ["a task without a date", { dueDate: null }],
  ["a series of one day", { recurrence: "daily", recurrenceEndDate: TODAY }],
  ["a hidden end date on a one-time task", { recurrenceEndDate: "2027-01-01" }],
])("accepts %s", (_name, fields) => {
  expect(listMessages(fields)).toEqual([]);
});

test("refuses a new rule that would start after the end of its series", () => {
  const stored = {
    dueDate: "2027-01-04",
    recurrence: "weekly",
    recurWeekdays: [1],
    recurrenceEndDate: "2027-01-11",
  };
  expect(listMessages({ ...stored, recurrence: "daily" }, stored)).toEqual([
    "Choose an end date on or after Jan 14, when it is first due",
  ]);
});
