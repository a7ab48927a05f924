import type { ScheduleRule } from "../records";

export const DAILY_RULE: ScheduleRule = {
  kind: "daily",
  timesPerWeek: null,
  weekdays: [],
  monthDays: [],
  yearMonth: null,
  yearDay: null,
  intervalN: null,
  intervalUnit: null,
};

export const MAX_INTERVAL = 365;

function sortNumbers(numbers: number[]): number[] {
  return [...numbers].sort((first, second) => first - second);
}

/** Keeps only the fields that `rule.kind` uses, with lists in ascending order. */
export function normalizeRule(rule: ScheduleRule): ScheduleRule {
  const { kind, timesPerWeek, yearMonth, yearDay, intervalN, intervalUnit } = rule;
  switch (kind) {
    case "daily":
      return DAILY_RULE;
    case "weeklyCount":
      return { ...DAILY_RULE, kind, timesPerWeek };
    case "weekdays":
      return { ...DAILY_RULE, kind, weekdays: sortNumbers(rule.weekdays) };
    case "monthly":
      return { ...DAILY_RULE, kind, monthDays: sortNumbers(rule.monthDays) };
    case "yearly":
      return { ...DAILY_RULE, kind, yearMonth, yearDay };
    case "interval":
      return { ...DAILY_RULE, kind, intervalN, intervalUnit };
  }
}

export function isSameRule(first: ScheduleRule, second: ScheduleRule): boolean {
  return JSON.stringify(normalizeRule(first)) === JSON.stringify(normalizeRule(second));
}

/** True if progress accumulates from one due day to the next. */
export function isCumulativeRule({ kind }: ScheduleRule): boolean {
  return kind === "monthly" || kind === "yearly";
}

/** How many days of one period must reach the daily target. */
export function getRequiredDayCount({ timesPerWeek }: ScheduleRule): number {
  return timesPerWeek ?? 1;
}
