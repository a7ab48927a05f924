import {
  type ArgumentsHost,
  Catch,
  type ExceptionFilter,
  HttpException,
  HttpStatus,
  Logger,
} from "@nestjs/common";
import type { Response } from "express";
import { isConnectionError } from "../database/connection.js";
import { MAX_BODY_MEGABYTES } from "../http/json-body.js";
import { ApiException } from "./api.exception.js";
import { redactError } from "./redact-error.js";

/** Answers every failure with an `ApiError` body, and logs the unexpected ones. */
@Catch()
export class ApiExceptionFilter implements ExceptionFilter {
  private readonly logger = new Logger(ApiExceptionFilter.name);

  catch(error: unknown, host: ArgumentsHost): void {
    const exception = convertToApiException(error);
    if (exception.body.code === "internal_error" || isConnectionError(error)) {
      this.logger.error({ event: "request_failed", error: redactError(error) });
    }

    const response = host.switchToHttp().getResponse<Response>();
    if (exception.body.retryAfterSeconds !== undefined) {
      response.setHeader("Retry-After", exception.body.retryAfterSeconds);
    }
    response.status(exception.getStatus()).json(exception.body);
  }
}

function convertToApiException(error: unknown): ApiException {
  if (error instanceof ApiException) return error;
  if (isConnectionError(error)) {
    return new ApiException("service_unavailable", "The database is unreachable.");
  }

  // The body parser, the router and the health check throw plain HttpExceptions.
  switch (error instanceof HttpException ? error.getStatus() : undefined) {
    case HttpStatus.BAD_REQUEST:
      return new ApiException("invalid_json", "The request body is not valid UTF-8 JSON.");
    case HttpStatus.NOT_FOUND:
      return new ApiException("not_found", "No route matches this method and path.");
    case HttpStatus.PAYLOAD_TOO_LARGE:
      return new ApiException("payload_too_large", `The body exceeds ${MAX_BODY_MEGABYTES} MB.`);
    case HttpStatus.UNSUPPORTED_MEDIA_TYPE:
      return new ApiException("unsupported_encoding", "Unsupported charset or Content-Encoding.");
    case HttpStatus.SERVICE_UNAVAILABLE:
      return new ApiException(
        "service_unavailable",
        "The database is unreachable, or the server is shutting down.",
      );
    default:
      return new ApiException("internal_error", "The server failed to handle the request.");
  }
}
