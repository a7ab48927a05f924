import type { ApiSchemas } from "./apiTypes";

/**
 * `unreachable` stands for every failure that the API did not describe: no response, a timeout, or
 * an answer from a proxy or a Wi-Fi login page. `not_configured` means that the build has no URL.
 */
export type ApiErrorCode = ApiSchemas["ErrorCode"] | "unreachable" | "not_configured";

type ApiErrorDetails = Omit<ApiSchemas["ApiError"], "code"> & { code: ApiErrorCode };

export class ApiError extends Error {
  readonly code: ApiErrorCode;
  readonly retryAfterSeconds: number;
  readonly issues: ApiSchemas["RecordIssue"][];

  constructor({ code, message, retryAfterSeconds = 0, issues = [] }: ApiErrorDetails) {
    super(message);
    this.code = code;
    this.retryAfterSeconds = retryAfterSeconds;
    this.issues = issues;
  }
}

export function hasErrorCode(error: unknown, code: ApiErrorCode): error is ApiError {
  return error instanceof ApiError && error.code === code;
}
