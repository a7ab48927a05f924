import { configSchema } from "../src/config/config.schemas.js";

const LOOPBACK_ORIGIN_PATTERN = /^https?:\/\/(localhost|127\.0\.0\.1)(:\d+)?$/;

const { shape } = configSchema;

/** The production variables, with none required and with every loopback origin allowed. */
export const devConfigSchema = configSchema.extend({
  DATABASE_URL: shape.DATABASE_URL.optional(),
  SMTP_URL: shape.SMTP_URL.optional(),
  MAIL_FROM: shape.MAIL_FROM.default("Inchstone <no-reply@example.com>"),
  AUTH_CODE_SECRET: shape.AUTH_CODE_SECRET.default("development-only-sign-in-code-secret"),
  CORS_ORIGINS: shape.CORS_ORIGINS.transform((origins) => [...origins, LOOPBACK_ORIGIN_PATTERN]),
});
