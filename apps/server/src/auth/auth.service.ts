import { createHmac, randomInt, randomUUID, timingSafeEqual } from "node:crypto";
import { Injectable } from "@nestjs/common";
import { ConfigService } from "@nestjs/config";
import { minutes } from "@nestjs/throttler";
import type { AppConfig } from "../config/config.schemas.js";
import { ApiException } from "../errors/api.exception.js";
import { Mailer } from "../mail/mailer.js";
import { AuthRepository, type SignInTransaction } from "./auth.repository.js";
import type { VerifyResponse } from "./auth.schemas.js";
import { CodeRequestLimiter } from "./code-request.limiter.js";
import { generateToken, hashToken } from "./token.js";

const CODE_LIFETIME_MINUTES = 10;
const MAX_ATTEMPT_COUNT = 5;

@Injectable()
export class AuthService {
  constructor(
    private readonly repository: AuthRepository,
    private readonly limiter: CodeRequestLimiter,
    private readonly mailer: Mailer,
    private readonly config: ConfigService<AppConfig, true>,
  ) {}

  /**
   * The code is stored only after it is sent. A mail failure therefore keeps the previous code
   * valid and grants no further attempts, and no lock is held during the SMTP exchange.
   */
  async requestCode(email: string): Promise<void> {
    const requestTime = await this.limiter.reserveRequest(email);
    const code = String(randomInt(1_000_000)).padStart(6, "0");
    try {
      await this.mailer.sendSignInCode({ email, code, lifetimeMinutes: CODE_LIFETIME_MINUTES });
    } catch (error) {
      await this.limiter.releaseRequest(email, requestTime);
      throw error;
    }

    await this.repository.runTransaction((transaction) =>
      transaction.updateState(email, {
        codeHash: this.hashCode(email, code),
        codeExpiresAt: new Date(Date.now() + minutes(CODE_LIFETIME_MINUTES)).toISOString(),
        failedAttemptCount: 0,
      }),
    );
  }

  async verifyCode(email: string, code: string): Promise<VerifyResponse> {
    const response = await this.repository.runTransaction(async (transaction) => {
      const state = await transaction.lockState(email);
      if (!state?.codeHash || Date.parse(state.codeExpiresAt) <= Date.now()) {
        throw new ApiException("code_expired", "The code has expired, was used or was never sent.");
      }
      if (state.failedAttemptCount >= MAX_ATTEMPT_COUNT) {
        const message = `The code is locked after ${MAX_ATTEMPT_COUNT} incorrect attempts.`;
        throw new ApiException("too_many_attempts", message);
      }

      if (!timingSafeEqual(Buffer.from(state.codeHash), Buffer.from(this.hashCode(email, code)))) {
        await transaction.updateState(email, { failedAttemptCount: state.failedAttemptCount + 1 });
        // Throwing here would roll the count back.
        return null;
      }
      await transaction.updateState(email, { codeHash: null });
      return createSession(transaction, email);
    });

    if (!response) throw new ApiException("code_incorrect", "The code is incorrect.");
    return response;
  }

  /** Keyed, because an unkeyed hash of six digits is reversed by trying all of them. */
  private hashCode(email: string, code: string): string {
    const secret = this.config.get("AUTH_CODE_SECRET", { infer: true });
    return createHmac("sha256", secret).update(`${email}:${code}`).digest("hex");
  }
}

/** Creates the account on the first sign-in of `email`. */
async function createSession(
  transaction: SignInTransaction,
  email: string,
): Promise<VerifyResponse> {
  let user = await transaction.findUser(email);
  if (!user) {
    user = { id: randomUUID(), email };
    await transaction.insertUser(user);
  }

  const token = generateToken();
  const lastUsedAt = new Date().toISOString();
  await transaction.insertSession({ tokenHash: hashToken(token), user, lastUsedAt });
  return { token, user };
}
