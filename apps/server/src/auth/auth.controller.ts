import { Body, Controller, HttpCode, HttpStatus, Post, UseGuards, UsePipes } from "@nestjs/common";
import { ApiNoContentResponse, ApiOkResponse, ApiOperation } from "@nestjs/swagger";
import { ApiErrors } from "../errors/api-errors.decorator.js";
import { RequestValidationPipe } from "../http/request-validation.pipe.js";
import { Authenticated, CurrentSession } from "./auth.decorators.js";
import type { Session } from "./auth.repository.js";
import {
  type CodeRequest,
  codeRequestSchema,
  type VerifyRequest,
  type VerifyResponse,
  verifyRequestSchema,
  verifyResponseSchema,
} from "./auth.schemas.js";
import { AuthService } from "./auth.service.js";
import { IpRateLimitGuard } from "./ip-rate-limit.guard.js";
import { SessionService } from "./session.service.js";

@Controller("auth")
@UsePipes(RequestValidationPipe)
export class AuthController {
  constructor(
    private readonly authService: AuthService,
    private readonly sessionService: SessionService,
  ) {}

  @Post("request-code")
  @HttpCode(HttpStatus.NO_CONTENT)
  @UseGuards(IpRateLimitGuard)
  @ApiOperation({ summary: "Email a six-digit sign-in code" })
  @ApiNoContentResponse({ description: "Sent, whether or not the account exists" })
  @ApiErrors(
    "invalid_json",
    "invalid_request",
    "code_cooldown",
    "daily_code_limit",
    "rate_limited",
    "mail_failed",
    "service_unavailable",
  )
  requestCode(@Body({ schema: codeRequestSchema }) body: CodeRequest): Promise<void> {
    return this.authService.requestCode(body.email);
  }

  @Post("verify")
  @HttpCode(HttpStatus.OK)
  @UseGuards(IpRateLimitGuard)
  @ApiOperation({ summary: "Exchange a code for a token; the first use creates the account" })
  @ApiOkResponse({ description: "Signed in", standardSchema: verifyResponseSchema })
  @ApiErrors(
    "invalid_json",
    "invalid_request",
    "code_incorrect",
    "code_expired",
    "too_many_attempts",
    "rate_limited",
    "service_unavailable",
  )
  verifyCode(@Body({ schema: verifyRequestSchema }) body: VerifyRequest): Promise<VerifyResponse> {
    return this.authService.verifyCode(body.email, body.code);
  }

  @Post("signout")
  @HttpCode(HttpStatus.NO_CONTENT)
  @Authenticated()
  @ApiOperation({ summary: "Revoke this token" })
  @ApiNoContentResponse({ description: "Signed out" })
  @ApiErrors("unauthorized", "service_unavailable")
  signOut(@CurrentSession() session: Session): Promise<void> {
    return this.sessionService.revokeSession(session);
  }
}
