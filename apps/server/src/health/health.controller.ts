import { Controller, Get } from "@nestjs/common";
import { ApiOkResponse, ApiOperation } from "@nestjs/swagger";
import { HealthCheckService, HealthIndicatorService } from "@nestjs/terminus";
import { z } from "zod";
import { ApiErrors } from "../errors/api-errors.decorator.js";
import { HealthRepository } from "./health.repository.js";

const PING_TIMEOUT_MS = 3000;

const healthSchema = z.object({ status: z.literal("ok") }).meta({ id: "Health" });

@Controller("health")
export class HealthController {
  constructor(
    private readonly health: HealthCheckService,
    private readonly indicators: HealthIndicatorService,
    private readonly repository: HealthRepository,
  ) {}

  @Get()
  @ApiOperation({ summary: "Check that the server can reach its database" })
  @ApiOkResponse({ description: "Ready", standardSchema: healthSchema })
  @ApiErrors("service_unavailable")
  async checkHealth(): Promise<{ status: string }> {
    const databaseCheck = this.indicators
      .check("database")
      .attempt(() => this.repository.pingDatabase())
      .withTimeout(PING_TIMEOUT_MS);
    const { status } = await this.health.check([() => databaseCheck]);
    return { status };
  }
}
