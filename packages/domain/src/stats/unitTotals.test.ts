import { expect, test } from "vitest";
import { buildContext, buildRange } from "../../test/builders";
import { listUnitTotals } from "./unitTotals";

const THIS_WEEK = buildRange("2027-01-11", "2027-01-17");

test("units that differ in letter case share one total", () => {
  const contexts = [
    buildContext({ amounts: { 11: 3 } }),
    buildContext({ goal: { unit: "Pages" }, amounts: { 12: 4 } }),
  ];
  expect(listUnitTotals(contexts, THIS_WEEK)).toEqual([{ unit: "pages", total: 700 }]);
});

test("an entry on a day that is not due adds to the total", () => {
  const context = buildContext({ rule: { kind: "weekdays", weekdays: [1] }, amounts: { 12: 4 } });
  expect(listUnitTotals([context], THIS_WEEK)).toEqual([{ unit: "pages", total: 400 }]);
});

test("entries before the week or after today add nothing", () => {
  expect(listUnitTotals([buildContext({ amounts: { 10: 4, 15: 4 } })], THIS_WEEK)).toEqual([]);
});
