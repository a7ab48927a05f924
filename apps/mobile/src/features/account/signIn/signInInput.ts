import { normalizeDigits } from "@inchstone/domain";
import { z } from "zod";
import { INVALID_EMAIL_MESSAGE } from "../errorText";

export const CODE_LENGTH = 6;

/** Checks the outline of an address only. The server decides which addresses are valid. */
export const emailFormSchema = z.object({
  email: z
    .string()
    // Keyboards add a space after a suggestion or a full stop.
    .overwrite((text) => normalizeDigits(text).replace(/\s/g, ""))
    .toLowerCase()
    .regex(/^[^@]+@[^@]+\.[^@.]+$/, INVALID_EMAIL_MESSAGE),
});

function extractDigits(text: string): string {
  return normalizeDigits(text).replace(/\D/g, "").slice(0, CODE_LENGTH);
}

/**
 * The code after the field's text changed from `previousCode` to `text`. A whole code pasted after
 * some digits replaces them, and a digit typed after a whole code starts a new one.
 */
export function parseCodeInput(text: string, previousCode: string): string {
  const appended = text.startsWith(previousCode)
    ? extractDigits(text.slice(previousCode.length))
    : "";
  return previousCode.length + appended.length > CODE_LENGTH ? appended : extractDigits(text);
}
