import { readFile, writeFile } from "node:fs/promises";
import { Logger } from "@nestjs/common";
import { DocumentBuilder, SwaggerModule } from "@nestjs/swagger";
import { createApp } from "../src/create-app.js";
import { ConsoleMailer } from "./console.mailer.js";
import { devConfigSchema } from "./dev-config.js";
import { InMemoryDatabaseModule } from "./in-memory/in-memory-database.module.js";

const OUTPUT_PATH = "openapi.json";

async function generateDocument(): Promise<string> {
  const app = await createApp({
    config: devConfigSchema.parse({}),
    databaseModule: InMemoryDatabaseModule,
    mailer: new ConsoleMailer(),
  });
  const baseDocument = new DocumentBuilder()
    .setTitle("Inchstone API")
    .setDescription("Accounts and sync for the Inchstone app.")
    .setVersion("1")
    .addBearerAuth({ type: "http", bearerFormat: "opaque" })
    .build();
  const document = SwaggerModule.createDocument(app, baseDocument, {
    operationIdFactory: (_controllerName, methodName) => methodName,
  });
  await app.close();
  return `${JSON.stringify(document, null, 2)}\n`;
}

Logger.overrideLogger(["warn", "error", "fatal"]);
const document = await generateDocument();

if (!process.argv.includes("--check")) {
  await writeFile(OUTPUT_PATH, document);
} else if (document !== (await readFile(OUTPUT_PATH, "utf8"))) {
  console.error(`${OUTPUT_PATH} is stale. Run "npm run openapi:generate" in apps/server.`);
  process.exitCode = 1;
}
