import { Module } from "@nestjs/common";
import { ScheduleModule } from "@nestjs/schedule";
import { AccountModule } from "./account/account.module.js";
import { AuthModule } from "./auth/auth.module.js";
import { HealthModule } from "./health/health.module.js";
import { SyncModule } from "./sync/sync.module.js";

/** The features. `createApp` adds the configuration, the repositories and the mailer. */
@Module({
  imports: [ScheduleModule.forRoot(), AuthModule, AccountModule, SyncModule, HealthModule],
})
export class AppModule {}
