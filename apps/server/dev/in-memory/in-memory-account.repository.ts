import { Injectable } from "@nestjs/common";
import type { AccountRepository } from "../../src/account/account.repository.js";
import type { User } from "../../src/auth/auth.schemas.js";
import { deleteWhere, InMemoryStore } from "./in-memory.store.js";

@Injectable()
export class InMemoryAccountRepository implements AccountRepository {
  constructor(private readonly store: InMemoryStore) {}

  deleteAccount(user: User): Promise<void> {
    return this.store.runTransaction(async () => {
      this.store.accountsByUserId.delete(user.id);
      this.store.signInStatesByEmail.delete(user.email);
      deleteWhere(this.store.sessionsByTokenHash, (session) => session.user.id === user.id);
    });
  }
}
