import dayjs from "dayjs";
import fc from "fast-check";
import { expect, test } from "vitest";
import { contextOptionsArbitrary, dateArbitrary } from "../../test/arbitraries";
import { buildContext, buildRange } from "../../test/builders";
import { toDayIndex, toLocalDate } from "../date/dayIndex";
import { listGoalDays } from "../stats/goalDays";
import { mergeDailyTotals, sumEntriesByDay } from "./dailyTotals";
import { isGoalDueOn } from "./dueDays";
import { calculateGoalStats, createStatsCheckpoint } from "./goalStats";
import { findPeriodOn, listGoalPeriods } from "./periods";
import { planRuleChange } from "./revisions";

const FULL_RANGE = buildRange("2027-01-01", "2028-03-31");

function assertProperty(predicate) {
  fc.assert(
    fc.property(contextOptionsArbitrary, dateArbitrary, (options, date) => {
      predicate(buildContext(options), date, options.entries);
    }),
    { seed: 20270104, numRuns: 100 },
  );
}

/** An independent statement of the due-day rules, on calendar fields instead of day indexes. */
function isDueByReference({ goal, schedule }, date) {
  const isInactive = goal.inactiveRanges.some(
    (range) => range.startDate <= date && date <= range.endDate,
  );
  if (isInactive || date < goal.startDate || date > (goal.endDate ?? date)) return false;
  const rule =
    goal.revisions.find((revision) => revision.validThrough >= date)?.schedule ?? schedule;
  const [day, start] = [dayjs.utc(date), dayjs.utc(goal.startDate)];
  const matchesMonthDay = (monthDay) =>
    day.date() === Math.min(monthDay < 0 ? 31 : monthDay, day.daysInMonth());
  if (rule.kind === "weekdays") return rule.weekdays.includes(day.day());
  if (rule.kind === "monthly") return rule.monthDays.some(matchesMonthDay);
  if (rule.kind === "yearly")
    return day.month() + 1 === rule.yearMonth && matchesMonthDay(rule.yearDay);
  if (rule.kind !== "interval") return true;
  if (rule.intervalUnit !== "month")
    return day.diff(start, rule.intervalUnit, true) % rule.intervalN === 0;
  const monthCount = day.startOf("month").diff(start.startOf("month"), "month");
  return monthCount % rule.intervalN === 0 && matchesMonthDay(start.date());
}

const listFortyDays = (context, date) =>
  listGoalDays(context, { startDay: toDayIndex(date), endDay: toDayIndex(date) + 39 });

test("due days match the reference rules", () => {
  assertProperty((context, firstDate) => {
    for (const { day } of listFortyDays(context, firstDate)) {
      const date = toLocalDate(day);
      expect(isGoalDueOn({ ...context, date })).toBe(isDueByReference(context, date));
    }
  });
});

test("calendar days agree with isGoalDueOn", () => {
  assertProperty((context, firstDate) => {
    for (const { day, isDue } of listFortyDays(context, firstDate)) {
      expect(isDue).toBe(isGoalDueOn({ ...context, date: toLocalDate(day) }));
    }
  });
});

test("periods are ordered and never overlap", () => {
  assertProperty((context) => {
    const periods = listGoalPeriods(context, FULL_RANGE);
    expect(periods.slice(1).every((period, index) => period.startDay > periods[index].endDay)).toBe(
      true,
    );
  });
});

test("a period does not depend on the range that was requested", () => {
  assertProperty((context, date) => {
    const day = toDayIndex(date);
    const expected = listGoalPeriods(context, FULL_RANGE).find(
      (period) => period.startDay <= day && day <= period.endDay,
    );
    expect(findPeriodOn(context, day)).toEqual(expected ?? null);
  });
});

test("stats continued from a checkpoint over earlier entries equal stats from the start", () => {
  assertProperty((context, date, entries) => {
    const dailyTotals = sumEntriesByDay(entries.filter((entry) => entry.date < date));
    const checkpoint = createStatsCheckpoint({ ...context, dailyTotals }, toDayIndex(date));
    expect(calculateGoalStats(context, checkpoint)).toEqual(calculateGoalStats(context));
  });
});

test("merged totals equal the totals of all entries", () => {
  assertProperty((context, _date, entries) => {
    const parts = [entries.slice(0, 7), [], entries.slice(7, 50), entries.slice(50)];
    expect(mergeDailyTotals(parts.map(sumEntriesByDay))).toEqual(context.dailyTotals);
  });
});

test("a higher target never rescores a period that has ended", () => {
  assertProperty((context) => {
    const today = toDayIndex(context.today);
    const listMetDays = (goal) =>
      listGoalPeriods({ ...context, goal }, FULL_RANGE)
        .filter((period) => period.status === "met" && period.endDay < today)
        .map((period) => period.endDay);
    const { revisions } = planRuleChange(context, 500, context.schedule);
    expect(listMetDays({ ...context.goal, target: 500, revisions })).toEqual(
      listMetDays(context.goal),
    );
  });
});
