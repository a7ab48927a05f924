import { expect, test } from "vitest";
import { devConfigSchema } from "./dev-config.js";

const [loopbackPattern] = devConfigSchema.parse({}).CORS_ORIGINS;

test.for(["http://localhost:8082", "http://127.0.0.1:4173"])("allows the origin %s", (origin) => {
  expect(origin).toMatch(loopbackPattern);
});

test("does not allow a host that only starts with localhost", () => {
  expect("http://localhost.example.com").not.toMatch(loopbackPattern);
});

test("also allows CORS_ORIGINS", () => {
  const { CORS_ORIGINS } = devConfigSchema.parse({ CORS_ORIGINS: "https://app.example.com" });

  expect(CORS_ORIGINS).toEqual(["https://app.example.com", loopbackPattern]);
});
