import type { User } from "../auth/auth.schemas.js";

export abstract class AccountRepository {
  /** Atomically deletes `user` with their records, sessions and sign-in state. */
  abstract deleteAccount(user: User): Promise<void>;
}
