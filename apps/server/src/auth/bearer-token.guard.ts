import { type CanActivate, type ExecutionContext, Injectable } from "@nestjs/common";
import type { Request } from "express";
import type { Session } from "./auth.repository.js";
import { InvalidTokenException } from "./invalid-token.exception.js";
import { SessionService } from "./session.service.js";

export type AuthenticatedRequest = Request & { session: Session };

@Injectable()
export class BearerTokenGuard implements CanActivate {
  constructor(private readonly sessionService: SessionService) {}

  async canActivate(context: ExecutionContext): Promise<boolean> {
    const request = context.switchToHttp().getRequest<AuthenticatedRequest>();
    const token = request.headers.authorization?.match(/^Bearer +(\S+)$/i)?.[1];
    if (!token) throw new InvalidTokenException();

    request.session = await this.sessionService.authenticateToken(token);
    return true;
  }
}
