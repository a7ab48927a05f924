import { z } from "zod";
import { BODY_TYPE_MESSAGE } from "../http/json-body.js";

/** One unquoted address, in any script. Excludes every character that separates addresses. */
const EMAIL_PATTERN =
  /^[\p{L}\p{M}\p{N}#$&'*+/=?^_`{|}~-]+(\.[\p{L}\p{M}\p{N}#$&'*+/=?^_`{|}~-]+)*@([\p{L}\p{M}\p{N}-]+\.)+\p{L}[\p{L}\p{M}\p{N}-]+$/u;

/** Removes the invisible characters of pasted text, and converts full-width characters. */
const typedTextSchema = z
  .string()
  .max(1000, { error: "is too long", abort: true })
  .overwrite((text) => text.replace(/\p{Default_Ignorable_Code_Point}/gu, ""))
  .normalize("NFKC")
  .trim();

const emailSchema = typedTextSchema
  .toLowerCase()
  .max(254, { error: "must have at most 254 characters", abort: true })
  .refine((email) => EMAIL_PATTERN.test(email), "must be an email address")
  .describe("Trimmed and lowercased by the server.");

const codeSchema = typedTextSchema
  .overwrite((code) => code.replace(/[\s-]/g, ""))
  .refine((code) => /^\d{6}$/.test(code), "must have 6 digits")
  .describe("Six digits. Spaces and hyphens are ignored.");

export const codeRequestSchema = z
  .object({ email: emailSchema }, BODY_TYPE_MESSAGE)
  .meta({ id: "CodeRequest" });

export const verifyRequestSchema = z
  .object({ email: emailSchema, code: codeSchema }, BODY_TYPE_MESSAGE)
  .meta({ id: "VerifyRequest" });

const userSchema = z.object({ id: z.string(), email: z.string() }).meta({ id: "User" });

export const verifyResponseSchema = z
  .object({ token: z.string().describe("Send it as a Bearer token."), user: userSchema })
  .meta({ id: "VerifyResponse" });

export type CodeRequest = z.infer<typeof codeRequestSchema>;
export type VerifyRequest = z.infer<typeof verifyRequestSchema>;
export type VerifyResponse = z.infer<typeof verifyResponseSchema>;
export type User = z.infer<typeof userSchema>;
