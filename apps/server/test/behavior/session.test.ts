import { describe, expect } from "vitest";
import { AuthRepository } from "../../src/auth/auth.repository.js";
import { AuthCleanupService } from "../../src/auth/auth-cleanup.service.js";
import { hashToken } from "../../src/auth/token.js";
import { createDevice } from "../support/api-client.js";
import { advanceClock } from "../support/clock.js";
import { test } from "../support/test-server.js";

describe("a token", () => {
  test.for([
    ["get", "/sync"],
    ["post", "/sync"],
    ["post", "/auth/signout"],
    ["delete", "/account"],
  ])("is required by %s %s", async ([method, path], { server }) => {
    const { body } = await server.http[method](path).expect(401);

    expect(body.code).toBe("unauthorized");
  });

  test("cannot be replaced by its stored hash", async ({ server, device }) => {
    await createDevice(server.url, hashToken(device.token)).pullPage().expect(401);
  });

  test("expires after 180 days without use", async ({ device }) => {
    advanceClock({ days: 180 });

    await device.pullPage().expect(401);
  });

  test("is renewed by use", async ({ device }) => {
    advanceClock({ days: 179 });
    await device.pullPage().expect(200);
    advanceClock({ days: 179 });

    await device.pullPage().expect(200);
  });
});

describe("signing out", () => {
  test("revokes the token", async ({ device }) => {
    await device.signOut().expect(204);

    await device.pullPage().expect(401);
  });

  test("keeps the user's other devices signed in", async ({ server, device }) => {
    advanceClock({ minutes: 1 });
    const otherDevice = await server.signIn(device.user.email);

    await device.signOut().expect(204);

    await otherDevice.pullPage().expect(200);
  });
});

// The cleanup affects the whole database, so these tests never run it at a future time.
describe("the hourly cleanup", () => {
  async function signInAndCleanUp(server, ageInDays) {
    advanceClock({ days: -ageInDays });
    const { token, user } = await server.signIn();
    advanceClock({ days: ageInDays });
    await server.app.get(AuthCleanupService).deleteExpiredRows();

    const repository = server.app.get(AuthRepository);
    return {
      session: await repository.findSession(hashToken(token)),
      state: await repository.runTransaction((transaction) => transaction.lockState(user.email)),
    };
  }

  test("deletes an expired session", async ({ server }) => {
    expect((await signInAndCleanUp(server, 181)).session).toBeUndefined();
  });

  test("keeps a valid session", async ({ server }) => {
    expect((await signInAndCleanUp(server, 179)).session).toBeDefined();
  });

  test("deletes sign-in state that is older than a day", async ({ server }) => {
    expect((await signInAndCleanUp(server, 2)).state).toBeUndefined();
  });

  test("keeps sign-in state that counts toward the daily limit", async ({ server }) => {
    expect((await signInAndCleanUp(server, 0.5)).state).toBeDefined();
  });
});
