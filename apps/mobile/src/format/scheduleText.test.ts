import { buildRule } from "@inchstone/domain/test/builders";
import { expect, test } from "vitest";
import { createFormatter } from "./createFormatter";
import { describeSchedule } from "./scheduleText";

const formatter = createFormatter({ languageTag: "en-US", uses24HourClock: false }, "2027-01-14");

test.each([
  [{ kind: "weeklyCount", timesPerWeek: 1 }, "once a week"],
  [{ kind: "weeklyCount", timesPerWeek: 3 }, "over 3 days a week"],
  [{ kind: "weekdays", weekdays: [0, 1, 3] }, "on Mon, Wed, Sun"],
  [{ kind: "monthly", monthDays: [-1, 22] }, "by the 22nd and last day of each month"],
  [{ kind: "yearly", yearMonth: 2, yearDay: 29 }, "by Feb 29 each year"],
  [{ kind: "interval", intervalN: 1, intervalUnit: "month" }, "every month"],
  [{ kind: "interval", intervalN: 2, intervalUnit: "week" }, "every 2 weeks"],
])("%j reads %j", (rule, expected) => {
  expect(describeSchedule(formatter, buildRule(rule), 1).phrase).toBe(expected);
});
