import { configSchema } from "./config/config.schemas.js";
import { loadConfigOrExit } from "./config/load-config.js";
import { applyMigrations } from "./database/apply-migrations.js";

const { DATABASE_URL } = await loadConfigOrExit(configSchema.pick({ DATABASE_URL: true }));
await applyMigrations(DATABASE_URL);
console.log("The database schema is up to date.");
