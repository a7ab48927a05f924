import { Controller, Delete, HttpCode, HttpStatus } from "@nestjs/common";
import { ApiNoContentResponse, ApiOperation } from "@nestjs/swagger";
import { Authenticated, CurrentSession } from "../auth/auth.decorators.js";
import type { Session } from "../auth/auth.repository.js";
import { ApiErrors } from "../errors/api-errors.decorator.js";
import { AccountRepository } from "./account.repository.js";

@Controller("account")
@Authenticated()
export class AccountController {
  constructor(private readonly repository: AccountRepository) {}

  @Delete()
  @HttpCode(HttpStatus.NO_CONTENT)
  @ApiOperation({ summary: "Delete the account with its records, tokens and codes" })
  @ApiNoContentResponse({ description: "Deleted" })
  @ApiErrors("unauthorized", "service_unavailable")
  deleteAccount(@CurrentSession() session: Session): Promise<void> {
    return this.repository.deleteAccount(session.user);
  }
}
