import { ConsoleLogger, Logger } from "@nestjs/common";
import { expect, onTestFinished, vi } from "vitest";
import { SyncService } from "../../src/sync/sync.service.js";
import { buildEntry } from "../support/builders.js";
import { startDatabaseProxy } from "../support/database-proxy.js";
import { startTestServer, test } from "../support/test-server.js";

const PRIVATE_TEXT = "private note";

/** Installs the production logger and returns a function that reads its output. */
function captureLogs() {
  const lines: string[] = [];
  for (const method of ["log", "error"] as const) {
    const spy = vi.spyOn(console, method).mockImplementation((line) => lines.push(line));
    onTestFinished(() => spy.mockRestore());
  }
  Logger.overrideLogger(new ConsoleLogger({ json: true, forceConsole: true }));
  return () => lines.join("\n");
}

test("a request is logged as one JSON line", async ({ server }) => {
  const readLogs = captureLogs();

  await server.http.get("/health");

  expect(JSON.parse(readLogs()).message).toEqual({
    method: "GET",
    route: "/health",
    status: 200,
    durationMs: expect.any(Number),
  });
});

test("sign-in and sync log no email, code, token or record", async ({ server, email }) => {
  const readLogs = captureLogs();

  const device = await server.signIn(email);
  await device.pushChanges({ entries: [buildEntry({ note: PRIVATE_TEXT })] });
  await server.http.get(`/${email}`);

  const secrets = [email, `\\b${server.inbox.getLatestCode(email)}\\b`, device.token, PRIVATE_TEXT];
  expect(readLogs()).toContain("/auth/verify");
  expect(readLogs()).not.toMatch(new RegExp(secrets.join("|")));
});

test("a failed query is logged without its parameters", async () => {
  const proxy = await startDatabaseProxy();
  const device = await (await startTestServer({ databaseUrl: proxy.databaseUrl })).signIn();
  proxy.disconnectOnQuery(PRIVATE_TEXT);
  const readLogs = captureLogs();

  const noteLikeStackFrame = `\n    at ${PRIVATE_TEXT}`;
  await device.pushChanges({ entries: [buildEntry({ note: noteLikeStackFrame })] }).expect(503);

  expect(readLogs()).toContain("request_failed");
  expect(readLogs()).not.toContain(PRIVATE_TEXT);
});

test("a rejected email is logged without its address", async ({ server, email }) => {
  server.inbox.beforeAccept = () => Promise.reject(new Error(`Unknown mailbox ${email}`));
  const readLogs = captureLogs();

  await server.requestCode(email).expect(503);

  expect(readLogs()).toContain("mail_failed");
  expect(readLogs()).not.toContain(email);
});

test("an unexpected error's message reaches neither log nor client", async ({ server, device }) => {
  vi.spyOn(server.app.get(SyncService), "pullChanges").mockRejectedValue(new Error(PRIVATE_TEXT));
  const readLogs = captureLogs();

  const { body, text } = await device.pullPage().expect(500);

  expect(body.code).toBe("internal_error");
  expect(readLogs()).toContain("request_failed");
  expect(readLogs() + text).not.toContain(PRIVATE_TEXT);
});
