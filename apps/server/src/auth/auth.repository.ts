import type { User } from "./auth.schemas.js";

/** The current code and the recent code requests of one email. Times are ISO 8601 UTC. */
export type SignInState = {
  email: string;
  /** Null until a code is sent, and after it is used. */
  codeHash: string | null;
  codeExpiresAt: string;
  failedAttemptCount: number;
  /** Oldest first. */
  requestTimes: string[];
  lastRequestedAt: string;
};

export type Session = { tokenHash: string; user: User; lastUsedAt: string };

export interface SignInTransaction {
  insertStateIfAbsent(state: SignInState): Promise<void>;
  /** Blocks other transactions for `email` until this one ends. */
  lockState(email: string): Promise<SignInState | undefined>;
  updateState(email: string, changes: Partial<SignInState>): Promise<void>;
  findUser(email: string): Promise<User | undefined>;
  insertUser(user: User): Promise<void>;
  insertSession(session: Session): Promise<void>;
}

export abstract class AuthRepository {
  abstract runTransaction<T>(work: (transaction: SignInTransaction) => Promise<T>): Promise<T>;
  abstract findSession(tokenHash: string): Promise<Session | undefined>;
  abstract setSessionLastUsedAt(tokenHash: string, lastUsedAt: string): Promise<void>;
  abstract deleteSession(tokenHash: string): Promise<void>;
  abstract deleteSessionsUsedBefore(time: string): Promise<void>;
  abstract deleteStatesRequestedBefore(time: string): Promise<void>;
}
