import { Injectable } from "@nestjs/common";
import { days, minutes } from "@nestjs/throttler";
import { AuthRepository, type Session } from "./auth.repository.js";
import { InvalidTokenException } from "./invalid-token.exception.js";
import { hashToken } from "./token.js";

const IDLE_TIMEOUT_MS = days(180);
/** Limits the requests of one sync to one write of `lastUsedAt`. */
const RENEWAL_INTERVAL_MS = minutes(1);

@Injectable()
export class SessionService {
  constructor(private readonly repository: AuthRepository) {}

  /** Returns the session of `token` and postpones its expiry, or throws a 401. */
  async authenticateToken(token: string): Promise<Session> {
    const session = await this.repository.findSession(hashToken(token));
    if (!session) throw new InvalidTokenException();

    const idleMs = Date.now() - Date.parse(session.lastUsedAt);
    if (idleMs >= IDLE_TIMEOUT_MS) throw new InvalidTokenException();
    if (idleMs >= RENEWAL_INTERVAL_MS) {
      await this.repository.setSessionLastUsedAt(session.tokenHash, new Date().toISOString());
    }
    return session;
  }

  async revokeSession(session: Session): Promise<void> {
    await this.repository.deleteSession(session.tokenHash);
  }

  async deleteExpiredSessions(): Promise<void> {
    const cutoffTime = new Date(Date.now() - IDLE_TIMEOUT_MS).toISOString();
    await this.repository.deleteSessionsUsedBefore(cutoffTime);
  }
}
