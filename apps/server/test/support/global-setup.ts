import { randomUUID } from "node:crypto";
import { like } from "drizzle-orm";
import type { TestProject } from "vitest/node";
import { prepareDatabase } from "../../dev/prepare-database.js";
import { signInStates, users } from "../../src/database/auth.tables.js";
import { createDatabase, READ_COMMITTED } from "../../src/database/connection.js";
import { TEST_DATABASE_URL } from "./database.js";

declare module "vitest" {
  interface ProvidedContext {
    storage: "mysql" | "in-memory";
    emailDomain: string;
  }
}

/** Each run has its own email domain and deletes only its own accounts, so runs can overlap. */
export default async function setUpDatabase(project: TestProject) {
  await prepareDatabase(TEST_DATABASE_URL);
  const emailDomain = `${randomUUID()}.example.com`;
  project.provide("emailDomain", emailDomain);

  return async () => {
    const database = createDatabase(TEST_DATABASE_URL);
    await database.transaction(async (transaction) => {
      await transaction.delete(signInStates).where(like(signInStates.email, `%@${emailDomain}`));
      await transaction.delete(users).where(like(users.email, `%@${emailDomain}`));
    }, READ_COMMITTED);
    await database.$client.end();
  };
}
