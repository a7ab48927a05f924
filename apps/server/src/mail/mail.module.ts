import { type DynamicModule, Global, Module } from "@nestjs/common";
import { Mailer } from "./mailer.js";

@Global()
@Module({})
class MailModule {}

export function createMailModule(mailer: Mailer): DynamicModule {
  return {
    module: MailModule,
    providers: [{ provide: Mailer, useValue: mailer }],
    exports: [Mailer],
  };
}
