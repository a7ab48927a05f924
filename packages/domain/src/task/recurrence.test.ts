import dayjs from "dayjs";
import fc from "fast-check";
import { expect, test } from "vitest";
import { dateArbitrary } from "../../test/arbitraries";
import { buildRange, buildTask } from "../../test/builders";
import { listDays, toLocalDate } from "../date/dayIndex";
import { isTaskDueOn, listTaskDueDays } from "./recurrence";

const listDueDates = (fields, startDate, endDate) =>
  listTaskDueDays(buildTask(fields), buildRange(startDate, endDate)).map(toLocalDate);

test("a one-time task is due on its date only", () => {
  expect(listDueDates({ dueDate: "2027-01-09" }, "2027-01-01", "2027-12-31")).toEqual([
    "2027-01-09",
  ]);
});

test("a task without a date is never due", () => {
  expect(listDueDates({ dueDate: null }, "2027-01-01", "2027-12-31")).toEqual([]);
});

test("a daily task is due from dueDate through recurrenceEndDate", () => {
  const fields = { recurrence: "daily", recurrenceEndDate: "2027-01-06" };
  expect(listDueDates(fields, "2027-01-01", "2027-01-31")).toEqual([
    "2027-01-04",
    "2027-01-05",
    "2027-01-06",
  ]);
});

test("a weekly task is not due on a dueDate outside its weekdays", () => {
  const fields = { recurrence: "weekly", recurWeekdays: [0, 3] };
  expect(listDueDates(fields, "2027-01-01", "2027-01-13")).toEqual([
    "2027-01-06",
    "2027-01-10",
    "2027-01-13",
  ]);
});

test("a monthly task from Jan 31 falls on Feb 28, then on Mar 31", () => {
  const fields = { recurrence: "monthly", dueDate: "2027-01-31" };
  expect(listDueDates(fields, "2027-01-01", "2027-03-31")).toEqual([
    "2027-01-31",
    "2027-02-28",
    "2027-03-31",
  ]);
});

test("a yearly task from Feb 29 falls on Feb 28 until the next leap year", () => {
  const fields = { recurrence: "yearly", dueDate: "2024-02-29" };
  expect(listDueDates(fields, "2027-01-01", "2028-12-31")).toEqual(["2027-02-28", "2028-02-29"]);
});

test("a recurring task is not due after the last valid date", () => {
  expect(listDueDates({ recurrence: "daily" }, "2100-12-31", "2101-01-31")).toEqual(["2100-12-31"]);
});

/** An independent statement of the recurrence rules, on calendar fields instead of day indexes. */
function isDueByReference(task, date) {
  if (date < task.dueDate || date > (task.recurrenceEndDate ?? date)) return false;
  const [first, current] = [dayjs(task.dueDate), dayjs(date)];
  const isSameMonthDay = current.date() === Math.min(first.date(), current.daysInMonth());
  return {
    daily: true,
    weekly: task.recurWeekdays.includes(current.day()),
    monthly: isSameMonthDay,
    yearly: isSameMonthDay && current.month() === first.month(),
  }[task.recurrence];
}

const recurringTaskArbitrary = fc
  .record({
    dueDate: dateArbitrary,
    recurrence: fc.constantFrom("daily", "weekly", "monthly", "yearly"),
    recurWeekdays: fc.subarray([0, 1, 2, 3, 4, 5, 6], { minLength: 1 }),
    recurrenceEndDate: fc.option(dateArbitrary, { freq: 2 }),
  })
  .map(buildTask);

test("listTaskDueDays and isTaskDueOn agree with the reference rules", () => {
  const range = buildRange("2027-01-01", "2028-03-31");
  const dates = listDays(range).map(toLocalDate);
  fc.assert(
    fc.property(recurringTaskArbitrary, (task) => {
      const expected = dates.filter((date) => isDueByReference(task, date));
      expect(listTaskDueDays(task, range).map(toLocalDate)).toEqual(expected);
      expect(dates.filter((date) => isTaskDueOn({ task, date }))).toEqual(expected);
    }),
    { seed: 20270104, numRuns: 60 },
  );
});
