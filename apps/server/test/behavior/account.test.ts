import { randomUUID } from "node:crypto";
import { describe, expect } from "vitest";
import { buildChangeSet, buildFullChangeSet, EARLIER, LATER } from "../support/builders.js";
import { advanceClock } from "../support/clock.js";
import { test } from "../support/test-server.js";

describe("another account", () => {
  test("pulls none of the user's records", async ({ server, device }) => {
    const otherDevice = await server.signIn();
    const otherChanges = buildFullChangeSet();
    await device.pushChanges(buildFullChangeSet({}, { weekStart: 0 })).expect(200);
    await otherDevice.pushChanges(otherChanges);

    expect(await otherDevice.pullChanges()).toMatchObject(otherChanges);
  });

  test("cannot overwrite the user's records through their ids", async ({ server, device }) => {
    const id = randomUUID();
    const changes = buildFullChangeSet({ id });
    await device.pushChanges(changes);
    const otherDevice = await server.signIn();

    const tombstone = { id, updatedAt: LATER, deletedAt: LATER };
    await otherDevice.pushChanges(buildFullChangeSet(tombstone, { updatedAt: LATER })).expect(200);

    expect(await device.pullChanges()).toMatchObject(changes);
  });

  test("cannot read the user's records by pushing older versions", async ({ server, device }) => {
    const id = randomUUID();
    await device.pushChanges(buildFullChangeSet({ id })).expect(200);
    const otherDevice = await server.signIn();

    const { body } = await otherDevice.pushChanges(buildFullChangeSet({ id, updatedAt: EARLIER }));

    expect(body).toEqual(buildChangeSet());
  });
});

describe("deleting the account", () => {
  test("revokes the tokens of all its devices", async ({ server, device }) => {
    advanceClock({ minutes: 1 });
    const otherDevice = await server.signIn(device.user.email);

    await device.deleteAccount().expect(204);

    await device.signOut().expect(401);
    await otherDevice.signOut().expect(401);
  });

  test("invalidates an unused code", async ({ server, device, email }) => {
    advanceClock({ minutes: 1 });
    const code = await server.receiveCode(email);

    await device.deleteAccount().expect(204);

    await server.verifyCode(email, code).expect(400);
  });

  test("gives the same email an empty account afterwards", async ({ server, device, email }) => {
    await device.pushChanges(buildFullChangeSet()).expect(200);
    await device.deleteAccount().expect(204);

    const newDevice = await server.signIn(email);

    expect(newDevice.user.id).not.toBe(device.user.id);
    expect(await newDevice.pullChanges()).toMatchObject(buildChangeSet());
  });

  test("keeps the records of other accounts", async ({ server, device }) => {
    const otherDevice = await server.signIn();
    const changes = buildFullChangeSet();
    await device.pushChanges(changes);
    await otherDevice.pushChanges(changes);

    await device.deleteAccount().expect(204);

    expect(await otherDevice.pullChanges()).toMatchObject(changes);
  });
});
