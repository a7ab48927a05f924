import { expect, test } from "vitest";
import { createTextSchema } from "./fieldSchemas";

test.each([
  ["\u200b Read\u00a0\u200b", "Read"],
  ["\u200b", ""],
  ["👨‍👩‍👧", "👨‍👩‍👧"],
])("%j is stored as %j", (input, expected) => {
  expect(createTextSchema(10).parse(input)).toBe(expected);
});

test("half of an emoji is refused", () => {
  expect(createTextSchema(10).safeParse("a\ud83d").success).toBe(false);
});
