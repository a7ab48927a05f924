import {
  type DynamicModule,
  Global,
  Inject,
  Module,
  type OnApplicationShutdown,
} from "@nestjs/common";
import { AccountRepository } from "../account/account.repository.js";
import { AuthRepository } from "../auth/auth.repository.js";
import { HealthRepository } from "../health/health.repository.js";
import { SyncRepository } from "../sync/sync.repository.js";
import { createDatabase, DATABASE, type Database } from "./connection.js";
import { MysqlAccountRepository } from "./mysql-account.repository.js";
import { MysqlAuthRepository } from "./mysql-auth.repository.js";
import { MysqlHealthRepository } from "./mysql-health.repository.js";
import { MysqlSyncRepository } from "./mysql-sync.repository.js";

const repositories = [
  { provide: AccountRepository, useClass: MysqlAccountRepository },
  { provide: AuthRepository, useClass: MysqlAuthRepository },
  { provide: HealthRepository, useClass: MysqlHealthRepository },
  { provide: SyncRepository, useClass: MysqlSyncRepository },
];

@Global()
@Module({ providers: repositories, exports: repositories })
class DatabaseModule implements OnApplicationShutdown {
  constructor(@Inject(DATABASE) private readonly database: Database) {}

  /** Nest calls this hook after the requests in progress have finished. */
  async onApplicationShutdown(): Promise<void> {
    await this.database.$client.end();
  }
}

/** Provides every repository, backed by the MySQL database at `url`. */
export function createDatabaseModule(url: string): DynamicModule {
  return {
    module: DatabaseModule,
    providers: [{ provide: DATABASE, useFactory: () => createDatabase(url) }],
  };
}
