import { ConsoleLogger, Logger } from "@nestjs/common";
import { configSchema } from "./config/config.schemas.js";
import { loadConfigOrExit } from "./config/load-config.js";
import { createApp } from "./create-app.js";
import { createDatabaseModule } from "./database/database.module.js";
import { SmtpMailer } from "./mail/smtp.mailer.js";

Logger.overrideLogger(new ConsoleLogger({ json: true }));

const config = await loadConfigOrExit(configSchema);
const app = await createApp({
  config,
  databaseModule: createDatabaseModule(config.DATABASE_URL),
  mailer: new SmtpMailer(config.SMTP_URL, config.MAIL_FROM),
});
app.enableShutdownHooks();
await app.listen(config.PORT, config.HOST);
Logger.log(`Listening on ${await app.getUrl()}`, "Server");
