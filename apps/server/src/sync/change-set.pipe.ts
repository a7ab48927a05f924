import type { PipeTransform } from "@nestjs/common";
import { z } from "zod";
import { ApiException } from "../errors/api.exception.js";
import type { RecordIssue } from "../errors/error.schemas.js";
import { COLLECTION_NAMES } from "./change-set.js";
import {
  type ChangeSet,
  type CollectionName,
  changeSetSchema,
  MAX_RECORD_COUNT,
} from "./sync.schemas.js";

type UnvalidatedBody = Partial<Record<CollectionName, unknown>> | undefined;

/** Validates a push. It reports every invalid record, so the client can resend the others. */
export class ChangeSetPipe implements PipeTransform<UnvalidatedBody, ChangeSet> {
  transform(body: UnvalidatedBody): ChangeSet {
    const recordCount = countRecords(body);
    if (recordCount > MAX_RECORD_COUNT) {
      throw new ApiException(
        "too_many_records",
        `The push has ${recordCount} records; the limit is ${MAX_RECORD_COUNT}.`,
      );
    }

    const result = changeSetSchema.safeParse(body);
    if (result.success) return result.data;

    const { issues } = result.error;
    const structureIssues = issues.filter((issue) => !isRecordIssue(issue));
    if (structureIssues.length > 0) {
      throw new ApiException("invalid_request", summarizeIssues(structureIssues));
    }
    throw new ApiException("invalid_records", summarizeIssues(issues), {
      issues: issues.map((issue) => createRecordIssue(issue, body)),
    });
  }
}

function countRecords(body: UnvalidatedBody): number {
  let recordCount = 0;
  for (const collection of COLLECTION_NAMES) {
    const value = body?.[collection];
    if (value) recordCount += Array.isArray(value) ? value.length : 1;
  }
  return recordCount;
}

function isRecordIssue({ path }: z.core.$ZodIssue): boolean {
  return path.length > 1;
}

function summarizeIssues(issues: z.core.$ZodIssue[]): string {
  const messages = issues
    .slice(0, 3)
    .map(({ path, message }) => (path.length > 0 ? `${path.join(".")}: ${message}` : message));
  const omittedCount = issues.length - messages.length;
  return messages.join("; ") + (omittedCount > 0 ? `; and ${omittedCount} more` : "");
}

function createRecordIssue(
  { path, message }: z.core.$ZodIssue,
  body: UnvalidatedBody,
): RecordIssue {
  const collection = path[0] as CollectionName;
  const records = body?.[collection];
  if (!Array.isArray(records)) {
    return { collection, index: 0, id: null, field: path.slice(1).join("."), message };
  }

  const index = Number(path[1]);
  const id = typeof records[index]?.id === "string" ? records[index].id : null;
  return { collection, index, id, field: path.slice(2).join("."), message };
}
