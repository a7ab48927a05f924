import { Injectable, Logger } from "@nestjs/common";
import { Interval } from "@nestjs/schedule";
import { hours } from "@nestjs/throttler";
import { redactError } from "../errors/redact-error.js";
import { CodeRequestLimiter } from "./code-request.limiter.js";
import { SessionService } from "./session.service.js";

@Injectable()
export class AuthCleanupService {
  private readonly logger = new Logger(AuthCleanupService.name);

  constructor(
    private readonly sessionService: SessionService,
    private readonly limiter: CodeRequestLimiter,
  ) {}

  @Interval(hours(1))
  async deleteExpiredRows(): Promise<void> {
    try {
      await this.sessionService.deleteExpiredSessions();
      await this.limiter.deleteExpiredStates();
    } catch (error) {
      this.logger.error({ event: "cleanup_failed", error: redactError(error) });
    }
  }
}
