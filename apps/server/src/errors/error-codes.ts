export const STATUS_BY_ERROR_CODE = {
  invalid_json: 400,
  invalid_request: 400,
  invalid_records: 400,
  too_many_records: 400,
  code_incorrect: 400,
  code_expired: 400,
  unauthorized: 401,
  not_found: 404,
  payload_too_large: 413,
  unsupported_encoding: 415,
  too_many_attempts: 429,
  code_cooldown: 429,
  daily_code_limit: 429,
  rate_limited: 429,
  internal_error: 500,
  mail_failed: 503,
  service_unavailable: 503,
} as const;

export type ErrorCode = keyof typeof STATUS_BY_ERROR_CODE;
