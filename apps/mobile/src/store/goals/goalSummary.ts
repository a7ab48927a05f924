import {
  calculateGoalStats,
  compareStrings,
  createStatsCheckpoint,
  type DailyTotals,
  type DayIndex,
  deriveGoalStatus,
  findPeriodOn,
  type Goal,
  type GoalContext,
  type GoalPeriod,
  type GoalStats,
  type GoalStatus,
  isGoalDueOn,
  type LocalDate,
  type ProgressEntry,
  type Schedule,
  type StatsCheckpoint,
  toDayIndex,
  type WeekStart,
} from "@inchstone/domain";
import { weakMapMemoize } from "@reduxjs/toolkit";
import type { DataState, Partition, Partitions } from "../data/dataState";
import { sumGoalEntries } from "../entries/entryTotals";

export type ScheduledGoal = { goal: Goal; schedule: Schedule };

/** A goal with everything derived from it. It keeps its reference until one of its inputs changes. */
export type GoalSummary = GoalContext &
  ScheduledGoal & {
    status: GoalStatus;
    stats: GoalStats;
    currentPeriod: GoalPeriod | null;
    isDueToday: boolean;
  };

/** Oldest first. Omits deleted goals and goals whose schedule has not been pulled yet. */
const joinSchedules = weakMapMemoize(
  (goals: Partition<Goal>, schedules: Partition<Schedule>): ScheduledGoal[] => {
    const schedulesById = new Map(schedules.map((schedule) => [schedule.id, schedule]));
    return goals
      .filter((goal) => !goal.deletedAt)
      .sort((first, second) =>
        compareStrings(first.createdAt + first.id, second.createdAt + second.id),
      )
      .flatMap((goal) => {
        const schedule = schedulesById.get(goal.scheduleId);
        return schedule ? [{ goal, schedule }] : [];
      });
  },
);

const getCheckpoint = weakMapMemoize(
  (
    goal: Goal,
    schedule: Schedule,
    dailyTotals: DailyTotals,
    today: LocalDate,
    weekStart: WeekStart,
    day: DayIndex,
  ): StatsCheckpoint =>
    createStatsCheckpoint({ goal, schedule, dailyTotals, today, weekStart }, day),
);

const summarizeGoal = weakMapMemoize(
  (
    goal: Goal,
    schedule: Schedule,
    partitions: Partitions<ProgressEntry> | undefined,
    today: LocalDate,
    weekStart: WeekStart,
  ): GoalSummary => {
    const { older, latest, combined } = sumGoalEntries(partitions);
    const context = { goal, schedule, dailyTotals: combined, today, weekStart };
    // Periods before the latest partition's first date depend on older entries only, so a new
    // entry reuses their stats and costs the same at any length of history.
    const checkpointDay = Math.min(latest.startDay, toDayIndex(today));
    const checkpoint = getCheckpoint(goal, schedule, older, today, weekStart, checkpointDay);
    return {
      ...context,
      status: deriveGoalStatus(goal, today),
      stats: calculateGoalStats(context, checkpoint),
      currentPeriod: findPeriodOn(context, toDayIndex(today)),
      isDueToday: isGoalDueOn({ goal, schedule, date: today }),
    };
  },
);

export const listGoalSummaries = weakMapMemoize(
  (core: DataState["core"], entries: DataState["entries"], today: LocalDate): GoalSummary[] =>
    joinSchedules(core.goals, core.schedules).map(({ goal, schedule }) =>
      summarizeGoal(goal, schedule, entries[goal.id], today, core.settings.weekStart),
    ),
);
