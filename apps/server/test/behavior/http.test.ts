import { describe, expect } from "vitest";
import { buildEntry, buildList } from "../support/builders.js";
import { advanceClock } from "../support/clock.js";
import { createEmail, startTestServer, test } from "../support/test-server.js";

test("the health check needs no token", async ({ server }) => {
  await server.http.get("/health").expect(200, { status: "ok" });
});

test("an unknown path gets the standard error body", async ({ server }) => {
  const { body } = await server.http.get("/missing").expect(404);

  expect(body).toEqual({ code: "not_found", message: expect.any(String) });
});

describe("a response", () => {
  test("has security headers", async ({ server }) => {
    const { headers } = await server.http.get("/health");

    expect(headers).toMatchObject({
      "strict-transport-security": expect.stringContaining("max-age="),
      "x-content-type-options": "nosniff",
    });
  });

  test("must not be cached", async ({ device }) => {
    await device.pullPage().expect("Cache-Control", "no-store");
  });

  test("is compressed", async ({ device }) => {
    await device.pushChanges({ entries: buildList(20, buildEntry) });

    await device.pullPage().set("Accept-Encoding", "gzip").expect("Content-Encoding", "gzip");
  });
});

describe("CORS", () => {
  const origin = "https://app.example.com";

  test("allows no origin by default", async ({ server }) => {
    const { headers } = await server.http.get("/health").set("Origin", origin);

    expect(headers).not.toHaveProperty("access-control-allow-origin");
  });

  test("lets a configured origin read Retry-After", async () => {
    const server = await startTestServer({ CORS_ORIGINS: [origin] });

    const { headers } = await server.http.get("/health").set("Origin", origin);

    expect(headers).toMatchObject({
      "access-control-allow-origin": origin,
      "access-control-expose-headers": "Retry-After",
    });
  });
});

describe("the IP rate limit", () => {
  const verifyCodeFromAddress = (server, address) =>
    server.verifyCode(createEmail(), "000000").set("X-Forwarded-For", address);

  test("counts code requests and verifications together", async ({ email }) => {
    const server = await startTestServer({ AUTH_RATE_LIMIT: 2 });
    await server.signIn();

    const { body } = await server.requestCode(email).expect(429).expect("Retry-After", "60");

    expect(body).toMatchObject({ code: "rate_limited", retryAfterSeconds: 60 });
  });

  test("ends after a minute", async ({ email }) => {
    const server = await startTestServer({ AUTH_RATE_LIMIT: 2 });
    await server.signIn();
    await server.requestCode(email).expect(429);
    advanceClock({ minutes: 1 });

    await server.requestCode(email).expect(204);
  });

  test("does not apply to sync", async () => {
    const server = await startTestServer({ AUTH_RATE_LIMIT: 2 });
    const device = await server.signIn();

    await device.pullPage().expect(200);
  });

  test("ignores X-Forwarded-For by default", async () => {
    const server = await startTestServer({ AUTH_RATE_LIMIT: 1 });
    await verifyCodeFromAddress(server, "203.0.113.1").expect(400);

    await verifyCodeFromAddress(server, "203.0.113.2").expect(429);
  });

  test("counts each client of a trusted proxy separately", async () => {
    const server = await startTestServer({ AUTH_RATE_LIMIT: 1, TRUST_PROXY: 1 });
    await verifyCodeFromAddress(server, "203.0.113.1").expect(400);

    await verifyCodeFromAddress(server, "203.0.113.2").expect(400);
    await verifyCodeFromAddress(server, "203.0.113.1").expect(429);
  });
});
