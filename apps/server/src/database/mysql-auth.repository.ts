import { Inject, Injectable } from "@nestjs/common";
import { eq, lt } from "drizzle-orm";
import type {
  AuthRepository,
  Session,
  SignInState,
  SignInTransaction,
} from "../auth/auth.repository.js";
import type { User } from "../auth/auth.schemas.js";
import { INITIAL_CURSOR } from "../sync/cursor.js";
import { sessions, signInStates, users } from "./auth.tables.js";
import { DATABASE, type Database, READ_COMMITTED, type Transaction } from "./connection.js";

const userColumns = { id: users.id, email: users.email };

@Injectable()
export class MysqlAuthRepository implements AuthRepository {
  constructor(@Inject(DATABASE) private readonly database: Database) {}

  runTransaction<T>(work: (transaction: SignInTransaction) => Promise<T>): Promise<T> {
    return this.database.transaction(
      (transaction) => work(new MysqlSignInTransaction(transaction)),
      READ_COMMITTED,
    );
  }

  async findSession(tokenHash: string): Promise<Session | undefined> {
    const [session] = await this.database
      .select({ tokenHash: sessions.tokenHash, lastUsedAt: sessions.lastUsedAt, user: userColumns })
      .from(sessions)
      .innerJoin(users, eq(users.id, sessions.userId))
      .where(eq(sessions.tokenHash, tokenHash));
    return session;
  }

  async setSessionLastUsedAt(tokenHash: string, lastUsedAt: string): Promise<void> {
    await this.database
      .update(sessions)
      .set({ lastUsedAt })
      .where(eq(sessions.tokenHash, tokenHash));
  }

  async deleteSession(tokenHash: string): Promise<void> {
    await this.database.delete(sessions).where(eq(sessions.tokenHash, tokenHash));
  }

  async deleteSessionsUsedBefore(time: string): Promise<void> {
    await this.database.transaction(
      (transaction) => transaction.delete(sessions).where(lt(sessions.lastUsedAt, time)),
      READ_COMMITTED,
    );
  }

  async deleteStatesRequestedBefore(time: string): Promise<void> {
    await this.database.transaction(
      (transaction) =>
        transaction.delete(signInStates).where(lt(signInStates.lastRequestedAt, time)),
      READ_COMMITTED,
    );
  }
}

class MysqlSignInTransaction implements SignInTransaction {
  constructor(private readonly transaction: Transaction) {}

  /** INSERT IGNORE would take a shared lock, and two requests that upgrade it deadlock. */
  async insertStateIfAbsent(state: SignInState): Promise<void> {
    await this.transaction
      .insert(signInStates)
      .values(state)
      .onDuplicateKeyUpdate({ set: { email: state.email } });
  }

  async lockState(email: string): Promise<SignInState | undefined> {
    const [state] = await this.transaction
      .select()
      .from(signInStates)
      .where(eq(signInStates.email, email))
      .for("update");
    return state;
  }

  async updateState(email: string, changes: Partial<SignInState>): Promise<void> {
    await this.transaction.update(signInStates).set(changes).where(eq(signInStates.email, email));
  }

  async findUser(email: string): Promise<User | undefined> {
    const [user] = await this.transaction
      .select(userColumns)
      .from(users)
      .where(eq(users.email, email));
    return user;
  }

  async insertUser(user: User): Promise<void> {
    await this.transaction
      .insert(users)
      .values({ ...user, maxSyncedAt: INITIAL_CURSOR, createdAt: new Date().toISOString() });
  }

  async insertSession({ tokenHash, user, lastUsedAt }: Session): Promise<void> {
    await this.transaction.insert(sessions).values({ tokenHash, userId: user.id, lastUsedAt });
  }
}
