import { Logger } from "@nestjs/common";
import { ConfigModule } from "@nestjs/config";
import type { z } from "zod";

/** Throws an error that names each invalid variable, never its value. An empty value is unset. */
export function parseConfig<Config>(
  schema: z.ZodType<Config>,
  environment: NodeJS.ProcessEnv,
): Config {
  const variables = Object.fromEntries(Object.entries(environment).filter(([, value]) => value));
  const result = schema.safeParse(variables);
  if (result.success) return result.data;

  const messages = result.error.issues.map(({ path, message }) => {
    const name = String(path[0]);
    return name in variables ? `${name} ${message}` : `${name} is required`;
  });
  throw new Error(`Invalid configuration: ${messages.join("; ")}`);
}

/** Reads the environment and `.env`. Logs the cause and exits when a variable is invalid. */
export async function loadConfigOrExit<Config>(schema: z.ZodType<Config>): Promise<Config> {
  // Copies .env into process.env.
  await ConfigModule.forRoot();
  try {
    return parseConfig(schema, process.env);
  } catch (error) {
    Logger.fatal((error as Error).message, "Config");
    process.exit(1);
  }
}
