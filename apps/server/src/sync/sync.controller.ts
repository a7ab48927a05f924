import { Body, Controller, Get, HttpCode, HttpStatus, Post, Query } from "@nestjs/common";
import { ApiOkResponse, ApiOperation } from "@nestjs/swagger";
import { Authenticated, CurrentSession } from "../auth/auth.decorators.js";
import type { Session } from "../auth/auth.repository.js";
import { ApiErrors } from "../errors/api-errors.decorator.js";
import { RequestValidationPipe } from "../http/request-validation.pipe.js";
import { ChangeSetPipe } from "./change-set.pipe.js";
import {
  type ChangeSet,
  changeSetSchema,
  type PullQuery,
  type PullResponse,
  pullQuerySchema,
  pullResponseSchema,
} from "./sync.schemas.js";
import { SyncService } from "./sync.service.js";

@Controller("sync")
@Authenticated()
export class SyncController {
  constructor(private readonly syncService: SyncService) {}

  @Get()
  @ApiOperation({ summary: "Pull the records stored after a cursor, tombstones included" })
  @ApiOkResponse({ description: "One page of changes", standardSchema: pullResponseSchema })
  @ApiErrors("invalid_request", "unauthorized", "service_unavailable")
  pullChanges(
    @CurrentSession() session: Session,
    @Query({ schema: pullQuerySchema, pipes: [RequestValidationPipe] }) query: PullQuery,
  ): Promise<PullResponse> {
    return this.syncService.pullChanges(session.user.id, query.since);
  }

  @Post()
  @HttpCode(HttpStatus.OK)
  @ApiOperation({ summary: "Push changed records; the newer updatedAt wins" })
  @ApiOkResponse({
    description: "The stored records that won over pushed ones, ties included",
    standardSchema: changeSetSchema,
  })
  @ApiErrors(
    "invalid_json",
    "invalid_request",
    "invalid_records",
    "too_many_records",
    "unauthorized",
    "payload_too_large",
    "service_unavailable",
  )
  pushChanges(
    @CurrentSession() session: Session,
    @Body({ schema: changeSetSchema, pipes: [ChangeSetPipe] }) changeSet: ChangeSet,
  ): Promise<ChangeSet> {
    return this.syncService.pushChanges(session.user.id, changeSet);
  }
}
