import { z } from "zod";
import { BODY_TYPE_MESSAGE } from "../http/json-body.js";
import {
  goalSchema,
  milestoneSchema,
  progressEntrySchema,
  reminderSchema,
  scheduleSchema,
  settingsSchema,
  taskCompletionSchema,
  taskSchema,
} from "./record.schemas.js";

/** The limit of one push and of one page of a pull, over all collections. */
export const MAX_RECORD_COUNT = 1000;

export const changeSetSchema = z
  .object(
    {
      goals: z.array(goalSchema),
      schedules: z.array(scheduleSchema),
      entries: z.array(progressEntrySchema),
      reminders: z.array(reminderSchema),
      tasks: z.array(taskSchema),
      completions: z.array(taskCompletionSchema),
      milestones: z.array(milestoneSchema),
      settings: settingsSchema.nullable(),
    },
    BODY_TYPE_MESSAGE,
  )
  .meta({ id: "ChangeSet", description: `At most ${MAX_RECORD_COUNT} records in total.` });

export const collectionNameSchema = changeSetSchema.keyof().meta({ id: "CollectionName" });

export const pullQuerySchema = z.object({
  since: z.iso
    .datetime({ error: "must be an ISO 8601 UTC datetime", abort: true })
    .refine((since) => since >= "1970", "must not be before 1970")
    .optional()
    .describe("The `cursor` of the previous page. Omit it to pull from the beginning."),
});

export const pullResponseSchema = changeSetSchema
  .extend({
    cursor: z.string().describe("ISO 8601 UTC with microseconds. Send it as the next `since`."),
    hasMore: z.boolean(),
  })
  .meta({ id: "PullResponse" });

export type ChangeSet = z.infer<typeof changeSetSchema>;
export type CollectionName = z.infer<typeof collectionNameSchema>;
export type PullQuery = z.infer<typeof pullQuerySchema>;
export type PullResponse = z.infer<typeof pullResponseSchema>;
