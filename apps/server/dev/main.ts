import { networkInterfaces } from "node:os";
import { Logger } from "@nestjs/common";
import { loadConfigOrExit } from "../src/config/load-config.js";
import { createApp } from "../src/create-app.js";
import { createDatabaseModule } from "../src/database/database.module.js";
import { SmtpMailer } from "../src/mail/smtp.mailer.js";
import { ConsoleMailer } from "./console.mailer.js";
import { devConfigSchema } from "./dev-config.js";
import { InMemoryDatabaseModule } from "./in-memory/in-memory-database.module.js";
import { prepareDatabase } from "./prepare-database.js";

function listLanAddresses(): string[] {
  return Object.values(networkInterfaces())
    .flatMap((addresses) => addresses ?? [])
    .filter(({ family, internal }) => family === "IPv4" && !internal)
    .map(({ address }) => address);
}

Logger.overrideLogger(["warn", "error", "fatal"]);

const config = await loadConfigOrExit(devConfigSchema);
const { DATABASE_URL, SMTP_URL } = config;
if (DATABASE_URL) await prepareDatabase(DATABASE_URL);

const app = await createApp({
  config,
  databaseModule: DATABASE_URL ? createDatabaseModule(DATABASE_URL) : InMemoryDatabaseModule,
  mailer: new ConsoleMailer(SMTP_URL ? new SmtpMailer(SMTP_URL, config.MAIL_FROM) : undefined),
});
await app.listen(config.PORT, config.HOST);

const { origin, port } = new URL(await app.getUrl());
console.log(`API: ${origin}`);
if (config.HOST === "0.0.0.0") {
  for (const address of listLanAddresses()) console.log(`From a phone: http://${address}:${port}`);
}
console.log(
  DATABASE_URL
    ? `Database: MySQL at ${new URL(DATABASE_URL).host}`
    : "Database: in-memory stand-in, emptied on restart (set DATABASE_URL to use MySQL)",
);
console.log(
  SMTP_URL
    ? `Mail: SMTP at ${new URL(SMTP_URL).host}; sign-in codes are also printed here`
    : "Mail: stand-in that prints sign-in codes here (set SMTP_URL to send email)",
);
