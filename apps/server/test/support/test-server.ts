import { randomUUID } from "node:crypto";
import supertest from "supertest";
import { test as baseTest, inject, onTestFinished } from "vitest";
import { InMemoryDatabaseModule } from "../../dev/in-memory/in-memory-database.module.js";
import type { AppConfig } from "../../src/config/config.schemas.js";
import { createApp } from "../../src/create-app.js";
import { createDatabaseModule } from "../../src/database/database.module.js";
import { SmtpMailer } from "../../src/mail/smtp.mailer.js";
import { createDevice } from "./api-client.js";
import { TEST_DATABASE_URL } from "./database.js";
import { startSmtpInbox } from "./smtp-inbox.js";

const DEFAULT_CONFIG: AppConfig = {
  AUTH_CODE_SECRET: "test-secret-of-at-least-32-characters",
  AUTH_RATE_LIMIT: 1000,
  CORS_ORIGINS: [],
  TRUST_PROXY: 0,
};

export function createEmail(localPart: string = randomUUID()) {
  return `${localPart}@${inject("emailDomain")}`;
}

export function createIncorrectCode(code: string) {
  return code === "000000" ? "000001" : "000000";
}

/** Starts the server and an SMTP inbox on loopback, until the current test ends. */
export async function startTestServer({
  databaseUrl = TEST_DATABASE_URL,
  ...config
}: Partial<AppConfig> & { databaseUrl?: string } = {}) {
  const inbox = await startSmtpInbox();
  const app = await createApp({
    config: { ...DEFAULT_CONFIG, ...config },
    databaseModule:
      inject("storage") === "mysql" ? createDatabaseModule(databaseUrl) : InMemoryDatabaseModule,
    mailer: new SmtpMailer(inbox.url, "Inchstone <no-reply@example.com>"),
  });
  await app.listen(0, "127.0.0.1");
  onTestFinished(async () => {
    if (app.getHttpServer().listening) await app.close();
    await inbox.close();
  });

  const url = await app.getUrl();
  const http = supertest(url);
  const requestCode = (email: unknown) => http.post("/auth/request-code").send({ email });
  const verifyCode = (email: string, code: unknown) =>
    http.post("/auth/verify").send({ email, code });

  async function receiveCode(email: string) {
    await requestCode(email).expect(204);
    return inbox.getLatestCode(email);
  }

  async function signIn(email = createEmail()) {
    const { body } = await verifyCode(email, await receiveCode(email)).expect(200);
    return { ...createDevice(url, body.token), user: body.user };
  }

  return { app, url, http, inbox, requestCode, verifyCode, receiveCode, signIn };
}

type TestServer = Awaited<ReturnType<typeof startTestServer>>;
type Fixtures = {
  server: TestServer;
  email: string;
  /** Signed in to `server` as `email`. */
  device: Awaited<ReturnType<TestServer["signIn"]>>;
};

export const test = baseTest.extend<Fixtures>({
  server: async ({ task: _task }, use) => use(await startTestServer()),
  email: ({ task: _task }, use) => use(createEmail()),
  device: async ({ server, email }, use) => use(await server.signIn(email)),
});
