import { applyDecorators, HttpStatus } from "@nestjs/common";
import { ApiResponse } from "@nestjs/swagger";
import { apiErrorSchema } from "./error.schemas.js";
import { type ErrorCode, STATUS_BY_ERROR_CODE } from "./error-codes.js";

const RETRY_HEADERS = {
  "Retry-After": {
    description: "Seconds to wait. Absent with `too_many_attempts`, which needs a new code.",
    schema: { type: "integer" },
  },
} as const;

/** Documents the error responses of a route, one for each status that `codes` map to. */
export function ApiErrors(...codes: ErrorCode[]): MethodDecorator {
  const statuses = new Set<HttpStatus>(codes.map((code) => STATUS_BY_ERROR_CODE[code]));
  const decorators = [...statuses].map((status) =>
    ApiResponse({
      status,
      description: codes.filter((code) => STATUS_BY_ERROR_CODE[code] === status).join(", "),
      headers: status === HttpStatus.TOO_MANY_REQUESTS ? RETRY_HEADERS : undefined,
      standardSchema: apiErrorSchema,
    }),
  );
  return applyDecorators(...decorators);
}
