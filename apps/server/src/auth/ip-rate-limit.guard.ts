import { type ExecutionContext, Injectable } from "@nestjs/common";
import { ThrottlerGuard, type ThrottlerLimitDetail } from "@nestjs/throttler";
import { ApiException } from "../errors/api.exception.js";

@Injectable()
export class IpRateLimitGuard extends ThrottlerGuard {
  /** All guarded routes share one counter per IP address. */
  protected override generateKey(_context: ExecutionContext, ipAddress: string): string {
    return ipAddress;
  }

  protected override async throwThrottlingException(
    _context: ExecutionContext,
    { limit, timeToBlockExpire }: ThrottlerLimitDetail,
  ): Promise<void> {
    const message = `This IP address sent more than ${limit} sign-in requests in one minute.`;
    throw new ApiException("rate_limited", message, { retryAfterSeconds: timeToBlockExpire });
  }
}
