import { z } from "zod";

const UUID_PATTERN = /^[0-9a-f]{8}-[0-9a-f]{4}-[45][0-9a-f]{3}-[89ab][0-9a-f]{3}-[0-9a-f]{12}$/;

export const idSchema = z
  .string()
  .regex(UUID_PATTERN, "must be a lowercase UUID, version 4 or 5")
  .meta({ id: "Uuid", format: "uuid" });

export const localDateSchema = z.iso
  .date({ error: "must be an existing date, as YYYY-MM-DD", abort: true })
  .refine(
    (date) => date >= "2000-01-01" && date <= "2100-12-31",
    "must be from 2000-01-01 to 2100-12-31",
  )
  .meta({ id: "LocalDate", description: "A local date from 2000-01-01 to 2100-12-31." });

export const localTimeSchema = z.iso
  .time({ precision: z.TimePrecision.Minute, error: "must be a time from 00:00 to 23:59" })
  .meta({ id: "LocalTime", description: "A local time, HH:mm." });

/** The fixed width makes string order equal time order. */
export const timestampSchema = z.iso
  .datetime({
    precision: z.TimePrecision.Millisecond,
    error: "must be a UTC datetime, as YYYY-MM-DDTHH:mm:ss.sssZ",
    abort: true,
  })
  .refine((timestamp) => timestamp >= "1970", "must not be before 1970")
  .meta({ id: "Timestamp", description: "ISO 8601 UTC with milliseconds, from the epoch on." });

export const weekdaysSchema = z.array(z.int().min(0).max(6)).max(7).describe("0 is Sunday.");

/** zod counts code points, as MySQL does. An unpaired surrogate has no UTF-8 encoding. */
export function createTextSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .max(maxLength, `must have at most ${maxLength} characters`)
    .refine((text) => text.isWellFormed(), "must not contain an unpaired surrogate");
}

export function createNonBlankTextSchema(maxLength: number): z.ZodString {
  return createTextSchema(maxLength).regex(/\S/, "must not be blank");
}

export function createAmountSchema(maximum: number): z.ZodNumber {
  return z
    .number(`must be a number from 0.01 to ${maximum}`)
    .min(0.01)
    .max(maximum)
    .refine((amount) => Math.round(amount * 100) / 100 === amount, "must have at most 2 decimals")
    .describe("At most 2 decimals.");
}

/**
 * A list that reports only its first invalid item. A 5 MB body of empty objects would otherwise
 * produce millions of issues.
 */
export function createFailFastListSchema<Item>(
  itemSchema: z.ZodType<Item>,
  maxLength: number,
): z.ZodType<Item[]> {
  return z.preprocess((list) => {
    if (!Array.isArray(list)) return list;
    const invalidIndex = list.findIndex((item) => !itemSchema.safeParse(item).success);
    return invalidIndex === -1 ? list : list.slice(0, invalidIndex + 1);
  }, z.array(itemSchema).max(maxLength));
}
