import { randomUUID } from "node:crypto";
import { createRequire } from "node:module";
import path from "node:path";
import { baseConfig } from "./baseConfig";

export const API_PORT = 3092;
export const SMTP_PORT = 2592;

const SERVER_DIRECTORY = path.join(__dirname, "../../apps/server");

function getDatabaseUrl() {
  const url = new URL(
    process.env.TEST_DATABASE_URL || "mysql://root@127.0.0.1:3306/inchstone_test",
  );
  url.pathname += "_e2e";
  return url.href;
}

/** The server's production build, with a port and a database that `npm run dev` does not use. */
export const syncServerConfig = {
  command: `npx tsx "${require.resolve("./prepareDatabase.mts")}" && npm run build && npm run start:prod`,
  cwd: SERVER_DIRECTORY,
  env: {
    HOST: "127.0.0.1",
    PORT: String(API_PORT),
    DATABASE_URL: getDatabaseUrl(),
    SMTP_URL: `smtp://127.0.0.1:${SMTP_PORT}`,
    MAIL_FROM: "no-reply@example.com",
    AUTH_CODE_SECRET: randomUUID(),
    AUTH_RATE_LIMIT: "1000",
    CORS_ORIGINS: new URL(baseConfig.use.baseURL).origin,
  },
  url: `http://127.0.0.1:${API_PORT}/health`,
  timeout: 300_000,
};

/** Lets `email` request another code without waiting out the 60 s cooldown. */
export async function resetCodeCooldown(email: string) {
  const mysql = createRequire(path.join(SERVER_DIRECTORY, "package.json"))("mysql2/promise");
  const connection = await mysql.createConnection(getDatabaseUrl());
  await connection.execute("DELETE FROM sign_in_states WHERE email = ?", [email]);
  await connection.end();
}
