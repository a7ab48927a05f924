import { expect, test } from "vitest";
import { emailFormSchema, parseCodeInput } from "./signInInput";

test.each([" First@Example.COM ", "first @example. com", "ｆｉｒｓｔ＠ｅｘａｍｐｌｅ。ｃｏｍ"])(
  "%j is read as first@example.com",
  (email) => {
    expect(emailFormSchema.parse({ email })).toEqual({ email: "first@example.com" });
  },
);

test.each(["", "first", "first@example", "first@example.", "@example.com", "a@b.com c@d.com"])(
  "%j is not an email address",
  (email) => {
    expect(emailFormSchema.safeParse({ email }).success).toBe(false);
  },
);

test.each([
  "123 456",
  " 123-456\n",
  "１２３４５６",
  "١٢٣٤٥٦",
  "Code: 123456. Expires in 10 minutes",
])("a pasted %j is read as 123456", (text) => {
  expect(parseCodeInput(text, "")).toBe("123456");
});

test.each([
  ["a typed digit is appended", "40", "407", "407"],
  ["backspace removes a digit", "407215", "40721", "40721"],
  ["a letter is ignored", "407215", "407215a", "407215"],
  ["a whole code pasted after some digits replaces them", "40", "40123 456", "123456"],
  ["a digit after a whole code starts a new one", "407215", "4072159", "9"],
])("%s", (_name, previousCode, text, expectedCode) => {
  expect(parseCodeInput(text, previousCode)).toBe(expectedCode);
});
