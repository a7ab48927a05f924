import {
  getWeekday,
  LAST_DAY_OF_MONTH,
  type LocalDate,
  MAX_INTERVAL,
  type ScheduleRule,
  toDayIndex,
} from "@inchstone/domain";

/** Fills in the fields of every kind, so each kind is valid when selected and keeps its edits. */
export function createScheduleDraft(rule: ScheduleRule, startDate: LocalDate): ScheduleRule {
  return {
    kind: rule.kind,
    timesPerWeek: rule.timesPerWeek ?? 3,
    weekdays: rule.weekdays.length > 0 ? rule.weekdays : [getWeekday(toDayIndex(startDate))],
    monthDays: rule.monthDays.length > 0 ? rule.monthDays : [LAST_DAY_OF_MONTH],
    yearMonth: rule.yearMonth ?? 12,
    yearDay: rule.yearDay ?? 31,
    intervalN: rule.intervalN ?? 2,
    intervalUnit: rule.intervalUnit ?? "day",
  };
}

export function findScheduleError({
  kind,
  weekdays,
  monthDays,
  intervalN,
}: ScheduleRule): string | undefined {
  const hasNoDay =
    (kind === "weekdays" && weekdays.length === 0) ||
    (kind === "monthly" && monthDays.length === 0);
  if (hasNoDay) return "Choose at least one day";
  return kind === "interval" && intervalN === null
    ? `Enter a whole number from 1 to ${MAX_INTERVAL}`
    : undefined;
}
