import { z } from "zod";

const commaSeparatedListSchema = z.string().transform((text) =>
  text
    .split(",")
    .map((item) => item.trim())
    .filter((item) => item !== ""),
);

const originSchema = z
  .url({ protocol: /^https?$/, error: "must list http:// or https:// origins" })
  .transform((url) => new URL(url).origin);

const proxyAddressSchema = z.union([
  z.ipv4(),
  z.ipv6(),
  z.cidrv4(),
  z.cidrv6(),
  z.enum(["loopback", "linklocal", "uniquelocal"]),
]);

/** Express also accepts `true`, which would let a client choose its own rate limit address. */
const trustProxySchema = z.union(
  [z.coerce.number().int().min(0), commaSeparatedListSchema.pipe(z.array(proxyAddressSchema))],
  { error: "must be the number of proxies, or a list of their addresses or subnets" },
);

export const configSchema = z.object({
  DATABASE_URL: z
    .url({ protocol: /^mysql$/, error: "must be a mysql:// URL", abort: true })
    .refine((url) => new URL(url).pathname.length > 1, "must end with a database name"),
  SMTP_URL: z.url({ protocol: /^smtps?$/, error: "must be an smtp:// or smtps:// URL" }),
  MAIL_FROM: z.string().includes("@", "must contain an email address"),
  AUTH_CODE_SECRET: z.string().min(32, "must have 32 characters or more"),
  PORT: z.coerce.number("must be an integer from 0 to 65535").int().min(0).max(65535).default(3000),
  HOST: z.string().default("0.0.0.0"),
  TRUST_PROXY: trustProxySchema.default(0),
  CORS_ORIGINS: commaSeparatedListSchema.pipe(z.array(originSchema)).default([]),
  AUTH_RATE_LIMIT: z.coerce.number("must be a positive integer").int().min(1).default(30),
});

type Config = z.infer<typeof configSchema>;

/** The variables that the application reads, whichever database and mailer it is given. */
export type AppConfig = Pick<Config, "AUTH_CODE_SECRET" | "AUTH_RATE_LIMIT" | "TRUST_PROXY"> & {
  CORS_ORIGINS: (string | RegExp)[];
};
