import { prepareDatabase } from "../../apps/server/dev/prepare-database.js";

await prepareDatabase(process.env.DATABASE_URL);
