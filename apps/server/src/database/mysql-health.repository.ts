import { Inject, Injectable } from "@nestjs/common";
import type { HealthRepository } from "../health/health.repository.js";
import { DATABASE, type Database } from "./connection.js";

@Injectable()
export class MysqlHealthRepository implements HealthRepository {
  constructor(@Inject(DATABASE) private readonly database: Database) {}

  async pingDatabase(): Promise<void> {
    await this.database.$client.query("SELECT 1");
  }
}
