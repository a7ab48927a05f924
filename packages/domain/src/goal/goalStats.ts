import { type DayIndex, type DayRange, toDayIndex } from "../date/dayIndex";
import type { GoalContext, GoalPlan } from "./goalContext";
import { type GoalPeriod, listGoalPeriods } from "./periods";
import { listRuleSegments } from "./ruleSegments";

/** The start and end days of a streak are meaningful only while its length is above 0. */
export type GoalStats = {
  currentStreak: number;
  currentStreakStartDay: DayIndex;
  bestStreak: number;
  bestStreakStartDay: DayIndex;
  bestStreakEndDay: DayIndex;
  metCount: number;
  missedCount: number;
};

/** The stats of the periods that end before `day`. */
export type StatsCheckpoint = { day: DayIndex; stats: GoalStats };

export type StreakUnit = "day" | "week" | "period";

const INITIAL_CHECKPOINT: StatsCheckpoint = {
  day: 0,
  stats: {
    currentStreak: 0,
    currentStreakStartDay: 0,
    bestStreak: 0,
    bestStreakStartDay: 0,
    bestStreakEndDay: 0,
    metCount: 0,
    missedCount: 0,
  },
};

function accumulateStats(initialStats: GoalStats, periods: GoalPeriod[]): GoalStats {
  const stats = { ...initialStats };
  for (const period of periods) {
    if (period.status === "met") {
      if (stats.currentStreak === 0) stats.currentStreakStartDay = period.startDay;
      stats.currentStreak++;
      stats.metCount++;
      if (stats.currentStreak >= stats.bestStreak) {
        stats.bestStreak = stats.currentStreak;
        stats.bestStreakStartDay = stats.currentStreakStartDay;
        stats.bestStreakEndDay = period.endDay;
      }
    } else if (period.status === "missed") {
      stats.currentStreak = 0;
      stats.missedCount++;
    }
  }
  return stats;
}

/** Stays valid until the goal, the week start or an entry dated before `day` changes. */
export function createStatsCheckpoint(context: GoalContext, day: DayIndex): StatsCheckpoint {
  const checkpointDay = Math.min(day, toDayIndex(context.today));
  const periods = listGoalPeriods(context, { startDay: 0, endDay: checkpointDay - 1 });
  const lastPeriod = periods.at(-1);
  if (lastPeriod && lastPeriod.endDay >= checkpointDay) periods.pop();
  return { day: checkpointDay, stats: accumulateStats(INITIAL_CHECKPOINT.stats, periods) };
}

/** With a `checkpoint`, the result is the same and only the periods after it are read. */
export function calculateGoalStats(
  context: GoalContext,
  checkpoint: StatsCheckpoint = INITIAL_CHECKPOINT,
): GoalStats {
  const range = { startDay: checkpoint.day, endDay: toDayIndex(context.today) };
  return accumulateStats(checkpoint.stats, listGoalPeriods(context, range));
}

/** The days in which a streak first reached `length`, or null if none in the history does. */
export function findFirstStreak(context: GoalContext, length: number): DayRange | null {
  let stats = INITIAL_CHECKPOINT.stats;
  for (const period of listGoalPeriods(context, {
    startDay: 0,
    endDay: toDayIndex(context.today),
  })) {
    stats = accumulateStats(stats, [period]);
    if (stats.currentStreak === length)
      return { startDay: stats.currentStreakStartDay, endDay: period.endDay };
  }
  return null;
}

/** What a streak over `range` counts: days or weeks if the schedule kind says so throughout. */
export function getStreakUnit(plan: GoalPlan, range: DayRange): StreakUnit {
  const kinds = listRuleSegments(plan)
    .filter((segment) => segment.startDay <= range.endDay && segment.endDay >= range.startDay)
    .map((segment) => segment.rule.kind);
  if (kinds.every((kind) => kind === "daily")) return "day";
  return kinds.every((kind) => kind === "weeklyCount") ? "week" : "period";
}
