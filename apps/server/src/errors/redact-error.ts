type RedactedError = { type: string; code?: string; frames?: string[]; cause?: RedactedError };

/**
 * Returns the parts of `error` that are safe to log. Messages are dropped, because Drizzle puts
 * query parameters in them, and MySQL and SMTP servers quote values and addresses.
 */
export function redactError(error: unknown): RedactedError {
  if (!(error instanceof Error)) return { type: typeof error };
  return {
    type: error.constructor.name,
    code: "code" in error ? String(error.code) : undefined,
    frames: error.stack?.replace(error.message, "").match(/(?<=^ {4}at ).+/gm) ?? [],
    cause: error.cause === undefined ? undefined : redactError(error.cause),
  };
}
