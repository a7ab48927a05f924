import { expect, test } from "vitest";
import { configSchema } from "./config.schemas.js";
import { parseConfig } from "./load-config.js";

const REQUIRED_VARIABLES = {
  DATABASE_URL: "mysql://inchstone:password@127.0.0.1/inchstone",
  SMTP_URL: "smtps://smtp.example.com",
  MAIL_FROM: "Inchstone <no-reply@example.com>",
  AUTH_CODE_SECRET: "s".repeat(32),
};

const parseWith = (variables) => parseConfig(configSchema, { ...REQUIRED_VARIABLES, ...variables });

test("optional variables have defaults", () => {
  expect(parseWith({ PORT: "" })).toEqual({
    ...REQUIRED_VARIABLES,
    PORT: 3000,
    HOST: "0.0.0.0",
    TRUST_PROXY: 0,
    CORS_ORIGINS: [],
    AUTH_RATE_LIMIT: 30,
  });
});

test("the error names every missing variable", () => {
  expect(() => parseConfig(configSchema, {})).toThrow(
    "DATABASE_URL is required; SMTP_URL is required; MAIL_FROM is required; AUTH_CODE_SECRET is required",
  );
});

test.for([
  ["DATABASE_URL", "postgres://127.0.0.1/inchstone"],
  ["DATABASE_URL", "mysql://127.0.0.1"],
  ["DATABASE_URL", "inchstone"],
  ["SMTP_URL", "smtp.example.com"],
  ["MAIL_FROM", "Inchstone"],
  ["AUTH_CODE_SECRET", "s".repeat(31)],
  ["PORT", "http"],
  ["PORT", "65536"],
  ["TRUST_PROXY", "true"],
  ["CORS_ORIGINS", "*"],
  ["AUTH_RATE_LIMIT", "0"],
])("the error names %s when it is %s", ([name, value]) => {
  expect(() => parseWith({ [name]: value })).toThrow(`Invalid configuration: ${name} must`);
});

test("the error omits the invalid value", () => {
  expect(() => parseWith({ DATABASE_URL: "postgres://user:password@127.0.0.1/inchstone" })).toThrow(
    /^Invalid configuration: DATABASE_URL must be a mysql:\/\/ URL$/,
  );
});

test("CORS_ORIGINS ignores spaces and trailing slashes", () => {
  const config = parseWith({ CORS_ORIGINS: "https://a.example.com/, http://localhost:8082," });

  expect(config.CORS_ORIGINS).toEqual(["https://a.example.com", "http://localhost:8082"]);
});

test.for([
  ["2", 2],
  ["loopback, 10.0.0.0/8", ["loopback", "10.0.0.0/8"]],
])("TRUST_PROXY accepts %s", ([value, expected]) => {
  expect(parseWith({ TRUST_PROXY: value }).TRUST_PROXY).toEqual(expected);
});
