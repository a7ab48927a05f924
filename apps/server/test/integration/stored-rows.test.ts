import { createHash } from "node:crypto";
import { describe, expect } from "vitest";
import { countConcurrentOutcomes } from "../support/api-client.js";
import { buildFullChangeSet } from "../support/builders.js";
import { advanceClock } from "../support/clock.js";
import { findRowsOfUser } from "../support/database.js";
import { startTestServer, test } from "../support/test-server.js";

describe("MySQL stores", () => {
  test("no code in plain text", async ({ server, device, email }) => {
    advanceClock({ minutes: 1 });
    const code = await server.receiveCode(email);

    const rowsByTable = await findRowsOfUser(device.user);

    expect(rowsByTable.sign_in_states[0].code_hash).toMatch(/^[0-9a-f]{64}$/);
    expect(JSON.stringify(rowsByTable)).not.toMatch(new RegExp(`\\b${code}\\b`));
  });

  test("a code hash that is useless without AUTH_CODE_SECRET", async ({ server, email }) => {
    const otherServer = await startTestServer({ AUTH_CODE_SECRET: "x".repeat(32) });

    const { body } = await otherServer.verifyCode(email, await server.receiveCode(email));

    expect(body.code).toBe("code_incorrect");
  });

  test("a token only as its SHA-256", async ({ device }) => {
    const expectedHash = createHash("sha256").update(device.token).digest("hex");

    const rowsByTable = await findRowsOfUser(device.user);

    expect(rowsByTable.sessions).toMatchObject([{ token_hash: expectedHash }]);
    expect(JSON.stringify(rowsByTable)).not.toContain(device.token);
  });
});

describe("account deletion leaves no row of the user", () => {
  const countRowsPerTable = async (user) =>
    new Set(Object.values(await findRowsOfUser(user)).map((rows) => rows.length));

  test("in any table", async ({ device }) => {
    await device.pushChanges(buildFullChangeSet());
    expect(await countRowsPerTable(device.user)).toEqual(new Set([1]));

    await device.deleteAccount().expect(204);

    expect(await countRowsPerTable(device.user)).toEqual(new Set([0]));
  });

  test("when pushes run at the same time", async ({ device }) => {
    const outcomes = await countConcurrentOutcomes(20, (index) =>
      index === 5 ? device.deleteAccount() : device.pushChanges(buildFullChangeSet()),
    );

    expect(["200", "204", "unauthorized"]).toEqual(expect.arrayContaining(Object.keys(outcomes)));
    expect(await countRowsPerTable(device.user)).toEqual(new Set([0]));
  });
});
