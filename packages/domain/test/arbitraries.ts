import fc from "fast-check";
import { buildEntry, buildRule, toJanuaryDate } from "./builders";

const buildInteger = (min, max) => fc.integer({ min, max });
const buildKind = (kind, fields = {}) => fc.record({ kind: fc.constant(kind), ...fields });

/** Covers the leap day of 2028. */
export const dateArbitrary = buildInteger(1, 450).map(toJanuaryDate);

const datePairArbitrary = fc.tuple(dateArbitrary, dateArbitrary).map((dates) => dates.sort());

const ruleArbitrary = fc
  .oneof(
    buildKind("daily"),
    buildKind("weeklyCount", { timesPerWeek: buildInteger(1, 7) }),
    buildKind("weekdays", { weekdays: fc.subarray([0, 1, 2, 3, 4, 5, 6], { minLength: 1 }) }),
    buildKind("monthly", { monthDays: fc.subarray([-1, 1, 15, 28, 29, 30, 31], { minLength: 1 }) }),
    buildKind("yearly", { yearMonth: buildInteger(1, 12), yearDay: buildInteger(1, 29) }),
    buildKind("interval", {
      intervalN: buildInteger(1, 5),
      intervalUnit: fc.constantFrom("day", "week", "month"),
    }),
  )
  .map(buildRule);

const goalArbitrary = fc.record({
  target: buildInteger(1, 6),
  startDate: buildInteger(1, 60).map(toJanuaryDate),
  endDate: fc.option(buildInteger(60, 450).map(toJanuaryDate), { freq: 2 }),
  revisions: fc
    .array(
      fc.record({
        validThrough: dateArbitrary,
        target: buildInteger(1, 6),
        schedule: ruleArbitrary,
      }),
      { maxLength: 2 },
    )
    .map((revisions) =>
      revisions.sort((first, second) => first.validThrough.localeCompare(second.validThrough)),
    ),
  inactiveRanges: fc.array(
    datePairArbitrary.map(([startDate, endDate]) => ({ startDate, endDate })),
    { maxLength: 1 },
  ),
});

/** Options for `buildContext`. */
export const contextOptionsArbitrary = fc.record({
  goal: goalArbitrary,
  rule: ruleArbitrary,
  entries: fc.array(
    fc.record({ date: dateArbitrary, amount: buildInteger(1, 8) }).map(buildEntry),
    { maxLength: 500, size: "max" },
  ),
  today: dateArbitrary,
  weekStart: fc.constantFrom(0, 1),
});
