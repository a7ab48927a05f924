import { describe, expect } from "vitest";
import { countConcurrentOutcomes, createDevice } from "../support/api-client.js";
import { buildEntry } from "../support/builders.js";
import { createEmail, createIncorrectCode, startTestServer, test } from "../support/test-server.js";

describe("two servers on one database", () => {
  test("share the cooldown", async ({ server, email }) => {
    const servers = [server, await startTestServer()];

    const outcomes = await countConcurrentOutcomes(20, (index) =>
      servers[index % 2].requestCode(email),
    );

    expect(outcomes).toEqual({ 204: 1, code_cooldown: 19 });
  });

  test("share the attempt limit", async ({ server, email }) => {
    const servers = [server, await startTestServer()];
    const code = createIncorrectCode(await server.receiveCode(email));

    const outcomes = await countConcurrentOutcomes(20, (index) =>
      servers[index % 2].verifyCode(email, code),
    );

    expect(outcomes).toEqual({ code_incorrect: 5, too_many_attempts: 15 });
  });

  test("share tokens and records", async ({ device }) => {
    const otherServer = await startTestServer();
    const entry = buildEntry();
    await device.pushChanges({ entries: [entry] });

    const { entries } = await createDevice(otherServer.url, device.token).pullChanges();

    expect(entries).toEqual([entry]);
  });

  test("sign in and sync 30 users at once without a deadlock", async ({ server }) => {
    const servers = [server, await startTestServer()];

    const outcomes = await countConcurrentOutcomes(30, async (index) => {
      const device = await servers[index % 2].signIn(createEmail());
      return device.pushChanges({ entries: [buildEntry()] });
    });

    expect(outcomes).toEqual({ 200: 30 });
  });
});
