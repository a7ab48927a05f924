import { Inject, Injectable } from "@nestjs/common";
import { eq } from "drizzle-orm";
import type { AccountRepository } from "../account/account.repository.js";
import type { User } from "../auth/auth.schemas.js";
import { signInStates, users } from "./auth.tables.js";
import { DATABASE, type Database, READ_COMMITTED } from "./connection.js";

@Injectable()
export class MysqlAccountRepository implements AccountRepository {
  constructor(@Inject(DATABASE) private readonly database: Database) {}

  /** Takes its locks in the same order as a sign-in. Sessions and records cascade from the user. */
  async deleteAccount(user: User): Promise<void> {
    await this.database.transaction(async (transaction) => {
      await transaction.delete(signInStates).where(eq(signInStates.email, user.email));
      await transaction.delete(users).where(eq(users.id, user.id));
    }, READ_COMMITTED);
  }
}
