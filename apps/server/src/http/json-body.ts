import { isUtf8 } from "node:buffer";
import { BadRequestException } from "@nestjs/common";

export const MAX_BODY_MEGABYTES = 5;

export const JSON_BODY_OPTIONS = {
  limit: `${MAX_BODY_MEGABYTES}mb`,
  /** Without this check the parser would replace invalid bytes with U+FFFD. */
  verify(_request: unknown, _response: unknown, body: Buffer): void {
    if (!isUtf8(body)) throw new BadRequestException("The request body is not valid UTF-8.");
  },
};

export const BODY_TYPE_MESSAGE = "The body must be a JSON object, sent as application/json.";
