import { Injectable } from "@nestjs/common";
import type {
  AuthRepository,
  Session,
  SignInState,
  SignInTransaction,
} from "../../src/auth/auth.repository.js";
import type { User } from "../../src/auth/auth.schemas.js";
import { INITIAL_CURSOR } from "../../src/sync/cursor.js";
import { deleteWhere, InMemoryStore } from "./in-memory.store.js";

@Injectable()
export class InMemoryAuthRepository implements AuthRepository, SignInTransaction {
  constructor(private readonly store: InMemoryStore) {}

  runTransaction<T>(work: (transaction: SignInTransaction) => Promise<T>): Promise<T> {
    return this.store.runTransaction(() => work(this));
  }

  async insertStateIfAbsent(state: SignInState): Promise<void> {
    if (this.store.signInStatesByEmail.has(state.email)) return;
    this.store.signInStatesByEmail.set(state.email, state);
  }

  async lockState(email: string): Promise<SignInState | undefined> {
    return this.store.signInStatesByEmail.get(email);
  }

  async updateState(email: string, changes: Partial<SignInState>): Promise<void> {
    const state = this.store.signInStatesByEmail.get(email);
    if (state) this.store.signInStatesByEmail.set(email, { ...state, ...changes });
  }

  async deleteStatesRequestedBefore(time: string): Promise<void> {
    deleteWhere(this.store.signInStatesByEmail, (state) => state.lastRequestedAt < time);
  }

  async findUser(email: string): Promise<User | undefined> {
    return [...this.store.accountsByUserId.values()].find(({ user }) => user.email === email)?.user;
  }

  async insertUser(user: User): Promise<void> {
    const account = { user, maxSyncedAt: INITIAL_CURSOR, collections: {} };
    this.store.accountsByUserId.set(user.id, account);
  }

  async insertSession(session: Session): Promise<void> {
    this.store.sessionsByTokenHash.set(session.tokenHash, session);
  }

  async findSession(tokenHash: string): Promise<Session | undefined> {
    return this.store.sessionsByTokenHash.get(tokenHash);
  }

  async setSessionLastUsedAt(tokenHash: string, lastUsedAt: string): Promise<void> {
    const session = this.store.sessionsByTokenHash.get(tokenHash);
    if (session) session.lastUsedAt = lastUsedAt;
  }

  async deleteSession(tokenHash: string): Promise<void> {
    this.store.sessionsByTokenHash.delete(tokenHash);
  }

  async deleteSessionsUsedBefore(time: string): Promise<void> {
    deleteWhere(this.store.sessionsByTokenHash, (session) => session.lastUsedAt < time);
  }
}
