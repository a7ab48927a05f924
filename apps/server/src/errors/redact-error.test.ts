import { DrizzleQueryError } from "drizzle-orm";
import { expect, test } from "vitest";
import { redactError } from "./redact-error.js";

const cause = Object.assign(new Error("Duplicate entry 'private'"), { code: "ER_DUP_ENTRY" });
const error = new DrizzleQueryError("insert ?", ["private\n    at private (note.ts:1:1)"], cause);

test("keeps the type, the stack frames and the code of the cause", () => {
  expect(redactError(error)).toMatchObject({
    type: "DrizzleQueryError",
    frames: expect.arrayContaining([expect.stringContaining("redact-error.test.ts")]),
    cause: { code: "ER_DUP_ENTRY" },
  });
});

test("drops every message, including a line that looks like a stack frame", () => {
  expect(JSON.stringify(redactError(error))).not.toMatch(/'private'|private \(/);
});
