import { gzipSync } from "node:zlib";
import { describe, expect } from "vitest";
import {
  buildChangeSet,
  buildEntry,
  buildGoal,
  buildList,
  buildSettings,
} from "../support/builders.js";
import { test } from "../support/test-server.js";

describe("a push with invalid records", () => {
  test("names each invalid record and field", async ({ device }) => {
    const goal = buildGoal({ name: " " });
    const entry = buildEntry({ date: "2027-02-30", amount: 0 });
    const settings = buildSettings({ weekStart: 2 });

    const { body } = await device
      .pushChanges({ goals: [goal], entries: [buildEntry(), entry], tasks: [null], settings })
      .expect(400);

    expect(body).toMatchObject({
      code: "invalid_records",
      message: expect.stringContaining("goals.0.name: must not be blank"),
      issues: [
        { collection: "goals", index: 0, id: goal.id, field: "name", message: "must not be blank" },
        { collection: "entries", index: 1, id: entry.id, field: "date" },
        { collection: "entries", index: 1, id: entry.id, field: "amount" },
        { collection: "tasks", index: 0, id: null, field: "" },
        { collection: "settings", index: 0, id: null, field: "weekStart" },
      ],
    });
  });

  test("lists all of 1,000 invalid records", async ({ device }) => {
    const entries = buildList(1000, () => buildEntry({ amount: 0 }));

    const { body } = await device.pushChanges({ entries }).expect(400);

    expect(body.issues.map(({ id }) => id)).toEqual(entries.map(({ id }) => id));
  });

  test("stores none of its valid records", async ({ device }) => {
    const entries = [buildEntry(), buildEntry({ amount: 0 })];

    await device.pushChanges({ goals: [buildGoal()], entries }).expect(400);

    expect(await device.pullChanges()).toMatchObject(buildChangeSet());
  });
});

describe("a push is refused", () => {
  const oversizedBody = JSON.stringify({ padding: "x".repeat(5 * 1024 * 1024) });
  const postBytes = (device, body, contentType = "application/json") =>
    device.http
      .post("/sync")
      .type(contentType)
      .serialize((bytes) => bytes)
      .send(body);

  test("with 1,001 records over all types", async ({ device }) => {
    const changes = { entries: buildList(1000, buildEntry), settings: buildSettings() };

    await device.pushChanges(changes).expect(400, {
      code: "too_many_records",
      message: "The push has 1001 records; the limit is 1000.",
    });
  });

  test("without one of the collections", async ({ device }) => {
    const { body } = await device.pushChanges({ tasks: undefined }).expect(400);

    expect(body).toEqual({ code: "invalid_request", message: expect.stringMatching(/^tasks: /) });
  });

  test("with invalid JSON", async ({ device }) => {
    const { body } = await postBytes(device, '{"goals": [').expect(400);

    expect(body.code).toBe("invalid_json");
  });

  test("with bytes that are not UTF-8", async ({ device }) => {
    const json = JSON.stringify(buildChangeSet({ entries: [buildEntry({ note: "café" })] }));

    const { body } = await postBytes(device, Buffer.from(json, "latin1")).expect(400);

    expect(body.code).toBe("invalid_json");
  });

  test("with another content type", async ({ device }) => {
    const json = JSON.stringify(buildChangeSet());

    const { body } = await postBytes(device, json, "text/plain").expect(400);

    expect(body.message).toContain("application/json");
  });

  test("with another charset", async ({ device }) => {
    const { body } = await postBytes(device, "{}", "application/json; charset=latin1").expect(415);

    expect(body.code).toBe("unsupported_encoding");
  });

  test("above 5 MB", async ({ device }) => {
    await postBytes(device, oversizedBody).expect(413, {
      code: "payload_too_large",
      message: "The body exceeds 5 MB.",
    });
  });

  test("above 5 MB after decompression", async ({ device }) => {
    await postBytes(device, gzipSync(oversizedBody)).set("Content-Encoding", "gzip").expect(413);
  });
});
