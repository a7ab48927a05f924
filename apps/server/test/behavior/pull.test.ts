import { describe, expect } from "vitest";
import {
  buildChangeSet,
  buildEntry,
  buildGoal,
  buildList,
  buildMilestone,
  EPOCH,
} from "../support/builders.js";
import { advanceClock } from "../support/clock.js";
import { test } from "../support/test-server.js";

describe("the cursor", () => {
  test("of a new account is the epoch, with microseconds", async ({ device }) => {
    expect(await device.pullChanges()).toEqual(
      buildChangeSet({ cursor: "1970-01-01T00:00:00.000000Z", hasMore: false }),
    );
  });

  test("stays the same while nothing changes", async ({ device }) => {
    await device.pushChanges({ entries: [buildEntry()] }).expect(200);
    const { cursor } = await device.pullChanges();

    expect(await device.pullChanges(cursor)).toEqual(buildChangeSet({ cursor, hasMore: false }));
  });

  test("does not hide a late upload with an old updatedAt", async ({ device }) => {
    await device.pushChanges({ entries: [buildEntry()] });
    const { cursor } = await device.pullChanges();
    const lateEntry = buildEntry({ updatedAt: EPOCH });

    await device.pushChanges({ entries: [lateEntry] });

    expect((await device.pullChanges(cursor)).entries).toEqual([lateEntry]);
  });

  test("does not hide a push made after the server clock moved back", async ({ device }) => {
    await device.pushChanges({ entries: [buildEntry()] });
    const { cursor } = await device.pullChanges();
    advanceClock({ minutes: -30 });
    const entry = buildEntry();

    await device.pushChanges({ entries: [entry] });

    expect((await device.pullChanges(cursor)).entries).toEqual([entry]);
  });

  test("can be a datetime with milliseconds", async ({ device }) => {
    await device.pushChanges({ entries: [buildEntry()] }).expect(200);
    advanceClock({ minutes: 1 });
    const entry = buildEntry();
    await device.pushChanges({ entries: [entry] });

    expect((await device.pullChanges(new Date().toISOString())).entries).toEqual([entry]);
  });

  test.for(["yesterday", "2027-02-30T00:00:00Z", "0000-01-01T00:00:00Z", ""])(
    "is refused when it is '%s'",
    async (since, { device }) => {
      const { body } = await device.pullPage(since).expect(400);

      expect(body).toEqual({ code: "invalid_request", message: expect.stringMatching(/^since: /) });
    },
  );
});

describe("paging", () => {
  test("returns exactly 1,000 records as one page", async ({ device }) => {
    const entries = buildList(1000, buildEntry);
    await device.pushChanges({ entries });

    expect(await device.pullChanges()).toMatchObject({ entries, hasMore: false });
  });

  test("splits at 1,000 records over all types, in the order of the pushes", async ({ device }) => {
    const entries = buildList(600, buildEntry);
    const goals = buildList(401, buildGoal);
    await device.pushChanges({ entries });
    await device.pushChanges({ goals });

    const firstPage = await device.pullChanges();
    const secondPage = await device.pullChanges(firstPage.cursor);

    expect(firstPage).toMatchObject({ entries, goals: goals.slice(0, 400), hasMore: true });
    expect(secondPage).toMatchObject({ entries: [], goals: goals.slice(400), hasMore: false });
  });

  test("gives 3 pullers every record once while 8 devices push", async ({ device }) => {
    // Goals are read first and milestones last, so a pull without a snapshot would miss goals.
    const listIds = ({ goals, milestones }) => [...goals, ...milestones].map(({ id }) => id);
    const pushedIds = [];
    async function pushBatches(batchCount, length) {
      for (let count = 0; count < batchCount; count++) {
        const goals = buildList(length, buildGoal);
        const milestones = buildList(length, buildMilestone);
        await device.pushChanges({ goals, milestones }).expect(200);
        pushedIds.push(...listIds({ goals, milestones }));
      }
    }
    let isPushing = true;
    async function pullUntilPushesEnd() {
      const pulledIds = [];
      for (let cursor: string | undefined, isComplete = false; !isComplete;) {
        const wasPushing = isPushing;
        const page = await device.pullChanges(cursor);
        pulledIds.push(...listIds(page));
        cursor = page.cursor;
        isComplete = !wasPushing && !page.hasMore;
      }
      return pulledIds.sort();
    }
    await pushBatches(2, 300);

    const pulls = Promise.all(buildList(3, pullUntilPushesEnd));
    await Promise.all(buildList(8, () => pushBatches(20, 3)));
    isPushing = false;

    expect(await pulls).toEqual(buildList(3, () => pushedIds.sort()));
  });
});
