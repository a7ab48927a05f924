import { applyDecorators, createParamDecorator, UseGuards } from "@nestjs/common";
import { ApiBearerAuth } from "@nestjs/swagger";
import { type AuthenticatedRequest, BearerTokenGuard } from "./bearer-token.guard.js";

/** Requires a valid Bearer token, and documents that requirement. */
export function Authenticated(): ClassDecorator & MethodDecorator {
  return applyDecorators(UseGuards(BearerTokenGuard), ApiBearerAuth());
}

/** Injects the session into a handler of an `@Authenticated()` route. */
export const CurrentSession = createParamDecorator(
  (_data, context) => context.switchToHttp().getRequest<AuthenticatedRequest>().session,
);
