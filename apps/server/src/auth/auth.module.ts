import { Module } from "@nestjs/common";
import { ConfigService } from "@nestjs/config";
import { minutes, ThrottlerModule } from "@nestjs/throttler";
import type { AppConfig } from "../config/config.schemas.js";
import { AuthController } from "./auth.controller.js";
import { AuthService } from "./auth.service.js";
import { AuthCleanupService } from "./auth-cleanup.service.js";
import { CodeRequestLimiter } from "./code-request.limiter.js";
import { SessionService } from "./session.service.js";

@Module({
  imports: [
    ThrottlerModule.forRootAsync({
      inject: [ConfigService],
      useFactory: (config: ConfigService<AppConfig, true>) => [
        { ttl: minutes(1), limit: config.get("AUTH_RATE_LIMIT", { infer: true }) },
      ],
    }),
  ],
  controllers: [AuthController],
  providers: [AuthService, AuthCleanupService, CodeRequestLimiter, SessionService],
  exports: [SessionService],
})
export class AuthModule {}
