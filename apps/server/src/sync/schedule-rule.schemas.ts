import { z } from "zod";
import { weekdaysSchema } from "./field.schemas.js";

const REQUIRED_FIELDS_BY_KIND = {
  daily: [],
  weeklyCount: ["timesPerWeek"],
  weekdays: ["weekdays"],
  monthly: ["monthDays"],
  yearly: ["yearMonth", "yearDay"],
  interval: ["intervalN", "intervalUnit"],
} as const;

const monthDaySchema = z
  .int()
  .min(-1)
  .max(31)
  .refine((day) => day !== 0, "must be 1 to 31, or -1 for the last day");

function existsInLeapYear(month: number, day: number): boolean {
  return new Date(Date.UTC(2000, month - 1, day)).getUTCDate() === day;
}

export const scheduleRuleSchema = z
  .object({
    kind: z.enum(["daily", "weeklyCount", "weekdays", "monthly", "yearly", "interval"]),
    timesPerWeek: z.int().min(1).max(7).nullable(),
    weekdays: weekdaysSchema,
    monthDays: z.array(monthDaySchema).max(32).describe("1 to 31, or -1 for the last day."),
    yearMonth: z.int().min(1).max(12).nullable(),
    yearDay: z.int().min(1).max(31).nullable(),
    intervalN: z.int().min(1).max(365).nullable(),
    intervalUnit: z.enum(["day", "week", "month"]).nullable(),
  })
  .superRefine((rule, context) => {
    for (const field of REQUIRED_FIELDS_BY_KIND[rule.kind]) {
      const value = rule[field];
      if (value === null || (Array.isArray(value) && value.length === 0)) {
        const message = `is required when kind is ${rule.kind}`;
        context.addIssue({ code: "custom", path: [field], message });
      }
    }
  })
  .refine(
    ({ yearMonth, yearDay }) =>
      yearMonth === null || yearDay === null || existsInLeapYear(yearMonth, yearDay),
    { path: ["yearDay"], error: "must be a day that exists in yearMonth" },
  )
  .meta({ id: "ScheduleRule" });
