export abstract class HealthRepository {
  /** Rejects when the database cannot run a query. */
  abstract pingDatabase(): Promise<void>;
}
