import { describe, expect, test } from "vitest";
import { buildContext, buildEntry, buildRange, buildRule } from "../../test/builders";
import { toDayIndex } from "../date/dayIndex";
import { findPeriodOn, listRecentPeriods } from "./periods";

function findPeriod(date, options) {
  return findPeriodOn(buildContext({ today: date, ...options }), toDayIndex(date));
}

const buildWeeklyOptions = (timesPerWeek, target, amounts) => ({
  rule: { kind: "weeklyCount", timesPerWeek },
  goal: { target },
  amounts,
});

describe("a day", () => {
  test("ten entries of 0.1 meet a target of 1", () => {
    const entries = Array.from({ length: 10 }, () => buildEntry({ amount: 0.1 }));
    expect(findPeriod("2027-01-04", { goal: { target: 1 }, entries }).status).toBe("met");
  });

  test("0.7 and 0.1 meet a target of 0.8", () => {
    const entries = [buildEntry({ amount: 0.7 }), buildEntry({ amount: 0.1 })];
    expect(findPeriod("2027-01-04", { goal: { target: 0.8 }, entries }).status).toBe("met");
  });

  test("a deleted entry does not count", () => {
    const entries = [buildEntry({ deletedAt: "2027-01-04T09:00:00.000Z" })];
    expect(findPeriod("2027-01-04", { entries }).total).toBe(0);
  });

  test("the total is not capped at the target", () => {
    expect(findPeriod("2027-01-04", { amounts: { 4: 13 } }).total).toBe(1300);
  });

  test("an entry dated after today does not count yet", () => {
    expect(findPeriod("2027-01-05", { today: "2027-01-04", amounts: { 5: 10 } }).status).toBe(
      "upcoming",
    );
  });

  test("a day that is not due belongs to no period", () => {
    expect(findPeriod("2027-01-05", { rule: { kind: "weekdays", weekdays: [1] } })).toBeNull();
  });

  test("a met day inside an inactive range stays met", () => {
    const goal = { inactiveRanges: [{ startDate: "2027-01-04", endDate: null }] };
    expect(findPeriod("2027-01-04", { goal, amounts: { 4: 10 } }).status).toBe("met");
  });
});

describe("a week", () => {
  test("3.33 on three days does not meet 10 over 3 days", () => {
    expect(
      findPeriod("2027-01-10", buildWeeklyOptions(3, 10, { 4: 3.33, 5: 3.33, 6: 3.33 })).status,
    ).toBe("open");
  });

  test("3.34 on three days meets 10 over 3 days", () => {
    expect(
      findPeriod("2027-01-10", buildWeeklyOptions(3, 10, { 4: 3.34, 5: 3.34, 6: 3.34 })).status,
    ).toBe("met");
  });

  test("a further, smaller day does no harm", () => {
    expect(
      findPeriod("2027-01-10", buildWeeklyOptions(3, 10, { 4: 3.34, 5: 3.34, 6: 3.34, 7: 1 }))
        .status,
    ).toBe("met");
  });

  test("1.1 on two days meets 2.2 over 2 days", () => {
    expect(findPeriod("2027-01-10", buildWeeklyOptions(2, 2.2, { 4: 1.1, 5: 1.1 })).status).toBe(
      "met",
    );
  });

  test("the whole target on one day counts as one day", () => {
    expect(findPeriod("2027-01-10", buildWeeklyOptions(2, 6, { 4: 6 }))).toMatchObject({
      total: 600,
      qualifyingDayCount: 1,
      status: "open",
    });
  });

  test.each([
    [1, "met"],
    [0, "open"],
  ])("with week start %i, Saturday and Sunday leave the week %s", (weekStart, expected) => {
    const options = { ...buildWeeklyOptions(2, 2, { 9: 1, 10: 1 }), weekStart };
    expect(findPeriod("2027-01-10", options).status).toBe(expected);
  });

  test("a partial week uses only its own days", () => {
    const options = {
      ...buildWeeklyOptions(2, 2, { 5: 1, 9: 1 }),
      goal: { target: 2, startDate: "2027-01-09" },
    };
    expect(findPeriod("2027-01-10", options).qualifyingDayCount).toBe(1);
  });

  test("an unmet week cut by the end date is exempt", () => {
    const options = {
      ...buildWeeklyOptions(3, 3, {}),
      goal: { endDate: "2027-01-06" },
      today: "2027-01-07",
    };
    expect(findPeriod("2027-01-05", options).status).toBe("exempt");
  });

  test("an unmet week cut by a revision is exempt", () => {
    const schedule = buildRule({ kind: "weeklyCount", timesPerWeek: 3 });
    const goal = { revisions: [{ validThrough: "2027-01-06", target: 3, schedule }] };
    expect(findPeriod("2027-01-05", { goal, today: "2027-01-07" }).status).toBe("exempt");
  });
});

describe("a month", () => {
  const options = {
    rule: { kind: "monthly", monthDays: [-1] },
    goal: { target: 2 },
    amounts: { 9: 1, 22: 1 },
  };

  test("it is met before its due day", () => {
    expect(findPeriod("2027-01-22", options).status).toBe("met");
  });

  test("the next one starts at zero after the due day", () => {
    expect(findPeriod("2027-02-01", options)).toMatchObject({
      ...buildRange("2027-02-01", "2027-02-28"),
      total: 0,
    });
  });

  test("the first one begins on the start date", () => {
    expect(findPeriod("2027-01-22", options)).toMatchObject(buildRange("2027-01-04", "2027-01-31"));
  });

  test("days with no due day before the end date belong to no period", () => {
    expect(findPeriod("2027-02-10", { ...options, goal: { endDate: "2027-02-20" } })).toBeNull();
  });
});

test("a yearly period begins the day after the previous due day", () => {
  const rule = { kind: "yearly", yearMonth: 2, yearDay: 29 };
  expect(findPeriod("2028-02-29", { rule })).toMatchObject(buildRange("2027-03-01", "2028-02-29"));
});

test("recent periods reach back as far as a sparse schedule needs", () => {
  const context = buildContext({ rule: { kind: "monthly", monthDays: [1] }, today: "2029-01-01" });
  expect(listRecentPeriods(context, 7)[0].endDay).toBe(toDayIndex("2028-07-01"));
});

test("a new goal has fewer recent periods than requested", () => {
  expect(listRecentPeriods(buildContext({ today: "2027-01-05" }), 7)).toHaveLength(2);
});
