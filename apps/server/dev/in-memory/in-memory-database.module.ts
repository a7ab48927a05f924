import { Global, Module } from "@nestjs/common";
import { AccountRepository } from "../../src/account/account.repository.js";
import { AuthRepository } from "../../src/auth/auth.repository.js";
import { HealthRepository } from "../../src/health/health.repository.js";
import { SyncRepository } from "../../src/sync/sync.repository.js";
import { InMemoryStore } from "./in-memory.store.js";
import { InMemoryAccountRepository } from "./in-memory-account.repository.js";
import { InMemoryAuthRepository } from "./in-memory-auth.repository.js";
import { InMemorySyncRepository } from "./in-memory-sync.repository.js";

const healthRepository: HealthRepository = { pingDatabase: () => Promise.resolve() };

/** Stands in for MySQL. Its data ends with the process. */
@Global()
@Module({
  providers: [
    InMemoryStore,
    { provide: AccountRepository, useClass: InMemoryAccountRepository },
    { provide: AuthRepository, useClass: InMemoryAuthRepository },
    { provide: HealthRepository, useValue: healthRepository },
    { provide: SyncRepository, useClass: InMemorySyncRepository },
  ],
  exports: [AccountRepository, AuthRepository, HealthRepository, SyncRepository],
})
export class InMemoryDatabaseModule {}
