import { expect, test } from "vitest";
import { buildGoal } from "../../test/builders";
import { findEntryDateError } from "./entryDate";

test.each([
  ["2027-01-03", "beforeStart"],
  ["2027-01-04", null],
  ["2027-01-10", null],
  ["2027-01-11", "afterEnd"],
  ["2027-01-15", "future"],
])("logging on %s for January 4 to 10 gives the error %s", (date, expected) => {
  expect(findEntryDateError(buildGoal({ endDate: "2027-01-10" }), date, "2027-01-14")).toBe(
    expected,
  );
});
