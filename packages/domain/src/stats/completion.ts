import { type DayIndex, type DayRange, listDays, toDayIndex } from "../date/dayIndex";
import type { GoalContext } from "../goal/goalContext";
import type { GoalStats } from "../goal/goalStats";
import { listGoalPeriods, type PeriodStatus } from "../goal/periods";
import { listGoalDays } from "./goalDays";

export type Completion = {
  metCount: number;
  totalCount: number;
  /** From 0 to 1. Null when `totalCount` is 0. */
  rate: number | null;
};

export type DayCompletion = Completion & { day: DayIndex };

function createCompletion(metCount: number, totalCount: number): Completion {
  return { metCount, totalCount, rate: totalCount === 0 ? null : metCount / totalCount };
}

/** Met ÷ (met + missed + open). */
function countStatuses(statuses: (PeriodStatus | null | undefined)[]): Completion {
  const metCount = statuses.filter((status) => status === "met").length;
  const unmetCount = statuses.filter((status) => status === "missed" || status === "open").length;
  return createCompletion(metCount, metCount + unmetCount);
}

/** Met ÷ (met + missed) over the goal's whole history. */
export function calculateLifetimeCompletion({ metCount, missedCount }: GoalStats): Completion {
  return createCompletion(metCount, metCount + missedCount);
}

/** Met ÷ (met + missed) over the periods that overlap the last `dayCount` days. */
export function calculateRecentCompletion(context: GoalContext, dayCount: number): Completion {
  const endDay = toDayIndex(context.today);
  const periods = listGoalPeriods(context, { startDay: endDay - dayCount + 1, endDay });
  return countStatuses(
    periods.map((period) => period.status).filter((status) => status !== "open"),
  );
}

/** Counts the periods of all goals that have begun and end in `week`. */
export function calculateWeekCompletion(contexts: GoalContext[], week: DayRange): Completion {
  const periods = contexts.flatMap((context) => listGoalPeriods(context, week));
  return countStatuses(
    periods.filter((period) => period.endDay <= week.endDay).map((period) => period.status),
  );
}

export function listDayCompletions(contexts: GoalContext[], range: DayRange): DayCompletion[] {
  const daysByGoal = contexts.map((context) => listGoalDays(context, range));
  return listDays(range).map((day, index) => ({
    day,
    ...countStatuses(daysByGoal.map((goalDays) => goalDays[index]?.status)),
  }));
}
