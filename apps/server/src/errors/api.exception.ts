import { HttpException } from "@nestjs/common";
import type { ApiError } from "./error.schemas.js";
import { type ErrorCode, STATUS_BY_ERROR_CODE } from "./error-codes.js";

/** An expected failure. `body` is sent to the client unchanged. */
export class ApiException extends HttpException {
  readonly body: ApiError;

  constructor(code: ErrorCode, message: string, details: Omit<ApiError, "code" | "message"> = {}) {
    super(message, STATUS_BY_ERROR_CODE[code]);
    this.body = { code, message, ...details };
  }
}
