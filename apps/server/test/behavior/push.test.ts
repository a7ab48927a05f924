import { randomUUID } from "node:crypto";
import { describe, expect } from "vitest";
import { countConcurrentOutcomes } from "../support/api-client.js";
import {
  buildChangeSet,
  buildEntry,
  buildFullChangeSet,
  buildGoal,
  buildMilestone,
  EARLIER,
  LATER,
} from "../support/builders.js";
import { advanceClock } from "../support/clock.js";
import { test } from "../support/test-server.js";

describe("a conflict", () => {
  const id = randomUUID();
  const older = buildFullChangeSet({ id, updatedAt: EARLIER }, { updatedAt: EARLIER });
  const newer = buildFullChangeSet({ id, updatedAt: LATER }, { updatedAt: LATER, weekStart: 0 });

  test("is won by a newer pushed record of any type", async ({ device }) => {
    await device.pushChanges(older).expect(200);

    await device.pushChanges(newer).expect(200, buildChangeSet());

    expect(await device.pullChanges()).toMatchObject(newer);
  });

  test("is lost by an older pushed record of any type", async ({ device }) => {
    await device.pushChanges(newer);

    await device.pushChanges(older).expect(200);

    expect(await device.pullChanges()).toMatchObject(newer);
  });

  test("returns the stored records that won", async ({ device }) => {
    await device.pushChanges(newer);

    await device.pushChanges(older).expect(200, newer);
  });

  test("is won by the stored record on a tie", async ({ device }) => {
    const goal = buildGoal({ name: "Stored" });
    await device.pushChanges({ goals: [goal] });

    const { body } = await device.pushChanges({ goals: [{ ...goal, name: "Pushed" }] });

    expect(body.goals).toEqual([goal]);
    expect((await device.pullChanges()).goals).toEqual([goal]);
  });

  test("does not block the other records of the push", async ({ device }) => {
    const [storedEntry, newEntry] = [buildEntry(), buildEntry()];
    await device.pushChanges({ entries: [storedEntry] });

    await device.pushChanges({ entries: [{ ...storedEntry, updatedAt: EARLIER }, newEntry] });

    expect((await device.pullChanges()).entries).toEqual([storedEntry, newEntry]);
  });

  test("within one push is won by the newest version", async ({ device }) => {
    const newest = buildEntry({ id, updatedAt: LATER });
    const entries = [buildEntry({ id }), newest, buildEntry({ id, updatedAt: EARLIER })];

    await device.pushChanges({ entries });

    expect((await device.pullChanges()).entries).toEqual([newest]);
  });

  test("among 20 concurrent pushes is won by the newest version", async ({ device }) => {
    const buildVersion = (index) =>
      buildEntry({ id, amount: index + 1, updatedAt: new Date(1000 - index).toISOString() });
    // Opens the pool's connections, so that the pushes start together.
    await countConcurrentOutcomes(20, () => device.pullPage());

    const outcomes = await countConcurrentOutcomes(20, (index) =>
      device.pushChanges({ entries: [buildVersion(index)] }),
    );

    expect(outcomes).toEqual({ 200: 20 });
    expect((await device.pullChanges()).entries).toEqual([buildVersion(0)]);
  });
});

describe("a tombstone", () => {
  const goal = buildGoal({ updatedAt: EARLIER });
  const tombstone = buildGoal({ id: goal.id, deletedAt: EARLIER });

  test("reaches a device that pulled the record", async ({ device }) => {
    await device.pushChanges({ goals: [goal] });
    const { cursor } = await device.pullChanges();

    await device.pushChanges({ goals: [tombstone] });

    expect((await device.pullChanges(cursor)).goals).toEqual([tombstone]);
  });

  test("wins over an older edit", async ({ device }) => {
    await device.pushChanges({ goals: [tombstone] });

    await device.pushChanges({ goals: [goal] }).expect(200);

    expect((await device.pullChanges()).goals).toEqual([tombstone]);
  });

  test("loses to a newer edit", async ({ device }) => {
    const editedGoal = { ...goal, updatedAt: LATER };
    await device.pushChanges({ goals: [tombstone] }).expect(200);

    await device.pushChanges({ goals: [editedGoal] });

    expect((await device.pullChanges()).goals).toEqual([editedGoal]);
  });
});

test("a repeated push changes nothing", async ({ device }) => {
  const changes = buildFullChangeSet();
  await device.pushChanges(changes).expect(200);
  const firstPull = await device.pullChanges();
  advanceClock({ minutes: 5 });

  await device.pushChanges(changes).expect(200);

  expect(await device.pullChanges()).toEqual(firstPull);
});

test("a newer milestone without totals removes the stored totals", async ({ device }) => {
  const milestone = buildMilestone({ updatedAt: LATER });
  const olderVersion = { ...milestone, updatedAt: EARLIER, totalAmount: 100, totalUnit: "pages" };
  await device.pushChanges({ milestones: [olderVersion] }).expect(200);

  await device.pushChanges({ milestones: [milestone] });

  expect((await device.pullChanges()).milestones).toStrictEqual([milestone]);
});
