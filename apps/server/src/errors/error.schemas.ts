import { z } from "zod";
import { collectionNameSchema } from "../sync/sync.schemas.js";
import { type ErrorCode, STATUS_BY_ERROR_CODE } from "./error-codes.js";

const errorCodeSchema = z
  .enum(Object.keys(STATUS_BY_ERROR_CODE) as ErrorCode[])
  .meta({ id: "ErrorCode" });

const recordIssueSchema = z
  .object({
    collection: collectionNameSchema,
    index: z.int32().min(0).describe("Index in the pushed collection; 0 for settings."),
    id: z.string().nullable().describe("Null for settings and for a record without a string id."),
    field: z.string().describe("Path such as `revisions.0.target`; empty for the whole record."),
    message: z.string(),
  })
  .meta({ id: "RecordIssue" });

export const apiErrorSchema = z
  .object({
    code: errorCodeSchema,
    message: z.string().describe("The cause, in technical English."),
    retryAfterSeconds: z.int32().min(1).optional().describe("Equals the Retry-After header."),
    issues: z.array(recordIssueSchema).optional().describe("Present with `invalid_records`."),
  })
  .meta({ id: "ApiError" });

export type ApiError = z.infer<typeof apiErrorSchema>;
export type RecordIssue = z.infer<typeof recordIssueSchema>;
