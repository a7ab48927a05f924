import { constants } from "node:zlib";
import type { DynamicModule, Type } from "@nestjs/common";
import { ConfigModule } from "@nestjs/config";
import { NestFactory } from "@nestjs/core";
import type { NestExpressApplication } from "@nestjs/platform-express";
import compression from "compression";
import { AppModule } from "./app.module.js";
import type { AppConfig } from "./config/config.schemas.js";
import { ApiExceptionFilter } from "./errors/api-exception.filter.js";
import { JSON_BODY_OPTIONS } from "./http/json-body.js";
import { disableCaching, logRequest } from "./http/middleware.js";
import { createMailModule } from "./mail/mail.module.js";
import type { Mailer } from "./mail/mailer.js";

type AppDependencies = {
  config: AppConfig;
  /** A global module that exports every repository. */
  databaseModule: DynamicModule | Type;
  mailer: Mailer;
};

export async function createApp({
  config,
  databaseModule,
  mailer,
}: AppDependencies): Promise<NestExpressApplication> {
  const configModule = ConfigModule.forRoot({
    isGlobal: true,
    ignoreEnvFile: true,
    skipProcessEnv: true,
    load: [() => config],
  });
  const app = await NestFactory.create<NestExpressApplication>(
    { module: AppModule, imports: [configModule, databaseModule, createMailModule(mailer)] },
    { bodyParser: false },
  );

  app.set("trust proxy", config.TRUST_PROXY);
  app.disable("etag");
  app.useSecurityHeaders();
  app.enableCors({ origin: config.CORS_ORIGINS, exposedHeaders: ["Retry-After"] });
  app.use(logRequest, disableCaching, compression({ level: constants.Z_BEST_SPEED }));
  app.useBodyParser("json", JSON_BODY_OPTIONS);
  app.useGlobalFilters(new ApiExceptionFilter());
  return app;
}
