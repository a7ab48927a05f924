import { ApiError, type ApiErrorCode } from "../../api/ApiError";
import { formatCount } from "../../format/units";
import { FAILURE_MESSAGES } from "../failureMessages";

export const INVALID_EMAIL_MESSAGE = "Enter an email address, such as name@example.com";

function formatWait(seconds: number): string {
  if (seconds < 60) return formatCount(seconds, "second");
  if (seconds < 3600) return formatCount(Math.ceil(seconds / 60), "minute");
  return formatCount(Math.ceil(seconds / 3600), "hour");
}

/** An error that is not an `ApiError` came from the phone's storage or keychain. */
export function describeError(error: unknown): string {
  if (!(error instanceof ApiError)) return FAILURE_MESSAGES.storage;
  const retryAdvice = `Try again in ${formatWait(error.retryAfterSeconds)}.`;
  const messages: Partial<Record<ApiErrorCode, string>> = {
    invalid_request: INVALID_EMAIL_MESSAGE,
    code_incorrect: "That code isn't right. Check the latest email and try again.",
    code_expired: "That code has expired or was already used. Send a new one.",
    too_many_attempts: "Too many wrong codes. Send a new one.",
    code_cooldown: `A code was sent a moment ago. ${retryAdvice}`,
    daily_code_limit: `Too many codes were sent to this address. ${retryAdvice}`,
    rate_limited: `Too many attempts from this network. ${retryAdvice}`,
    mail_failed: "Couldn't send the email. Check the address and try again.",
    unauthorized: "You were signed out. Sign in and try again.",
    not_configured: "This copy of Inchstone was built without a server, so it can't sign in.",
  };
  return messages[error.code] ?? FAILURE_MESSAGES.request;
}
