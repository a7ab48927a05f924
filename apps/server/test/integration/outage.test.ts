import { describe, expect, test, vi } from "vitest";
import { buildChangeSet, buildFullChangeSet } from "../support/builders.js";
import { startDatabaseProxy } from "../support/database-proxy.js";
import { createEmail, startTestServer } from "../support/test-server.js";

async function startServerBehindProxy() {
  const proxy = await startDatabaseProxy();
  const server = await startTestServer({ databaseUrl: proxy.databaseUrl });
  return { proxy, server, device: await server.signIn() };
}

describe("while MySQL is unreachable", () => {
  test("the health check is a 503", async () => {
    const { proxy, server } = await startServerBehindProxy();
    proxy.stop();

    const { body } = await server.http.get("/health").expect(503);

    expect(body.code).toBe("service_unavailable");
  });

  test("a valid token gets a 503 rather than a 401", async () => {
    const { proxy, device } = await startServerBehindProxy();
    proxy.stop();

    await device
      .pullPage()
      .expect(503, { code: "service_unavailable", message: "The database is unreachable." });
  });
});

describe("the server recovers", () => {
  test("when MySQL comes back", async () => {
    const { proxy, device } = await startServerBehindProxy();
    proxy.stop();
    await device.pullPage().expect(503);

    await proxy.restart();

    await device.pushChanges(buildFullChangeSet()).expect(200);
  });

  test("when it started before MySQL", async () => {
    const proxy = await startDatabaseProxy();
    proxy.stop();
    const server = await startTestServer({ databaseUrl: proxy.databaseUrl });

    await proxy.restart();

    await server.http.get("/health").expect(200);
  });

  test("after losing more connections than its pool holds", async () => {
    const { proxy, server, device } = await startServerBehindProxy();
    proxy.disconnectOnQuery("set transaction");
    for (let count = 0; count < 12; count++) await device.pullPage().expect(503);

    await server.http.get("/health").expect(200);
  });
});

test("a push that loses its connection stores nothing", async () => {
  const { proxy, device } = await startServerBehindProxy();
  proxy.disconnectOnQuery("INSERT INTO `milestones`");
  const changes = buildFullChangeSet();

  await device.pushChanges(changes).expect(503);

  // A stored goal would win the tie and be returned.
  await device.pushChanges({ goals: changes.goals }).expect(200, buildChangeSet());
});

test("a shutdown lets a request in progress finish", async () => {
  const server = await startTestServer();
  let shutdown: Promise<void> | undefined;
  server.inbox.beforeAccept = async () => {
    shutdown = server.app.close();
    await vi.waitUntil(() => !server.app.getHttpServer().listening);
  };

  await server.requestCode(createEmail()).expect(204);

  await shutdown;
});
