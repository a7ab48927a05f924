import { Injectable } from "@nestjs/common";
import { days, seconds } from "@nestjs/throttler";
import { ApiException } from "../errors/api.exception.js";
import { AuthRepository } from "./auth.repository.js";

const COOLDOWN_SECONDS = 60;
const DAILY_REQUEST_LIMIT = 10;
const DAILY_WINDOW_MS = days(1);

/** Limits code requests per email. The count is stored, so it holds across server processes. */
@Injectable()
export class CodeRequestLimiter {
  constructor(private readonly repository: AuthRepository) {}

  /** Counts a request and returns its time, or throws a 429. */
  async reserveRequest(email: string): Promise<string> {
    return this.repository.runTransaction(async (transaction) => {
      const requestTime = new Date().toISOString();
      await transaction.insertStateIfAbsent({
        email,
        codeHash: null,
        codeExpiresAt: requestTime,
        failedAttemptCount: 0,
        requestTimes: [],
        lastRequestedAt: requestTime,
      });
      const previousTimes = (await transaction.lockState(email))?.requestTimes ?? [];
      enforceLimits(previousTimes);

      const requestTimes = [...previousTimes, requestTime].slice(-DAILY_REQUEST_LIMIT);
      await transaction.updateState(email, { requestTimes, lastRequestedAt: requestTime });
      return requestTime;
    });
  }

  /** Undoes `reserveRequest`, so that a request that sent no email counts toward no limit. */
  async releaseRequest(email: string, requestTime: string): Promise<void> {
    await this.repository.runTransaction(async (transaction) => {
      const state = await transaction.lockState(email);
      if (!state) return;
      const requestTimes = state.requestTimes.filter((time) => time !== requestTime);
      await transaction.updateState(email, { requestTimes });
    });
  }

  /** Deletes the sign-in state, and with it the address, of emails that no limit applies to. */
  async deleteExpiredStates(): Promise<void> {
    const windowStart = new Date(Date.now() - DAILY_WINDOW_MS).toISOString();
    await this.repository.deleteStatesRequestedBefore(windowStart);
  }
}

function enforceLimits(requestTimes: string[]): void {
  const cooldownWait = getSecondsRemaining(requestTimes.at(-1), seconds(COOLDOWN_SECONDS));
  const dailyWait = getSecondsRemaining(requestTimes.at(-DAILY_REQUEST_LIMIT), DAILY_WINDOW_MS);

  if (dailyWait > cooldownWait) {
    const message = `This email has requested ${DAILY_REQUEST_LIMIT} codes in 24 hours.`;
    throw new ApiException("daily_code_limit", message, { retryAfterSeconds: dailyWait });
  }
  if (cooldownWait > 0) {
    const message = `This email requested a code less than ${COOLDOWN_SECONDS} seconds ago.`;
    throw new ApiException("code_cooldown", message, { retryAfterSeconds: cooldownWait });
  }
}

function getSecondsRemaining(startTime: string | undefined, durationMs: number): number {
  if (startTime === undefined) return 0;
  return Math.max(0, Math.ceil((Date.parse(startTime) + durationMs - Date.now()) / 1000));
}
